import { shortcutOf } from '@text-editor/pages/shared/shortcuts';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { covered } from '@/components/editor/keyRelay';
import { APPLE_KEYBOARD } from '@/components/keyboard/shortcutKeys';
import { useTerminalPane } from './paneState';
import { useSides } from './useSides';

/** Ctrl+` where neither the pages nor the editor's screen hear it, as on the compose line or in Files. */
export function useSwitchKey(enabled: boolean): void {
    const { showEditor, showTerminal } = useSides();
    useEffect(() => {
        if (Platform.OS !== 'web' || !enabled) return;
        const listener = (event: KeyboardEvent): void => {
            if (covered() || shortcutOf(event, APPLE_KEYBOARD)?.id !== 'switchToTerminal') return;
            event.preventDefault();
            if (useTerminalPane.getState().side === 'terminal') showEditor();
            else showTerminal();
        };
        // The editor listens on the window, and so comes first.
        document.addEventListener('keydown', listener, true);
        return () => document.removeEventListener('keydown', listener, true);
    }, [enabled, showEditor, showTerminal]);
}
