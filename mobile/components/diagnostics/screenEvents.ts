import type { DiagnosticsService } from '@text-editor/core/diagnostics/diagnosticsService';
import { crashOf, type ScreenEvent } from '@text-editor/core/diagnostics/entries';
import { Platform } from 'react-native';
import { APP_VERSION } from '@/constants/version';
import { onUncaught } from '@/platform/onUncaught';

// Not in a context, since crashes and the worker's pages happen outside the screens.
let diagnostics: DiagnosticsService | undefined;

/** Never rejects, even once the desktop host has gone. */
export async function noteEvent(event: ScreenEvent): Promise<void> {
    await diagnostics?.note(event).catch(() => {});
}

export function startNoting(service: DiagnosticsService): void {
    if (!diagnostics) onUncaught((error, fatal) => noteEvent(crashOf(error, fatal)));
    diagnostics = service;
    const system = Platform.OS === 'ios' || Platform.OS === 'android' ? Platform.OS : 'desktop';
    void noteEvent({ kind: 'start', version: APP_VERSION, system });
}
