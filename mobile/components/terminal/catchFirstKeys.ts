import type { TerminalService } from '@text-editor/core/terminal/terminalService';
import { typedText } from '@text-editor/pages/shared/shortcuts';
import { Platform } from 'react-native';
import { useServers } from '@/hooks/useServers';
import { useTerminalPane } from './paneState';

const CONTROL_KEYS: Record<string, string> = { Enter: '\r', Backspace: '\x7f' };

/** Keys that the browser has already sent here still arrive after the focus has gone. */
const IN_FLIGHT_MS = 300;

/** In a browser, an answered question keeps the focus for a moment. Keys pressed meanwhile are the new terminal's. */
export function catchFirstKeys(terminals: TerminalService, promptId: string): void {
    const { chosenId, placement, composing } = useTerminalPane.getState();
    const now = useServers.getState();
    const terminal = now.terminals.find(({ id, starting }) => id === chosenId && starting);
    if (Platform.OS !== 'web' || !terminal || placement !== 'full' || composing || now.prompts.length > 1) return;

    const listening = new AbortController();
    const options = { capture: true, signal: listening.signal };
    const stop = (): void => {
        listening.abort();
        unsubscribe();
    };
    const unsubscribe = useServers.subscribe(({ prompts }) => prompts.some(({ id }) => id !== promptId) && stop());
    const pass = (event: KeyboardEvent): void => {
        const text = CONTROL_KEYS[event.key] ?? typedText(event);
        if (!text) return;
        event.preventDefault();
        event.stopPropagation();
        void terminals.send(terminal.id, text);
    };
    window.addEventListener('keydown', pass, options);
    window.addEventListener('pointerdown', stop, options);
    window.addEventListener('blur', () => setTimeout(stop, IN_FLIGHT_MS), { signal: listening.signal });
}
