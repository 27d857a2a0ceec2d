import { shortcutOf } from '../shared/shortcuts';
import type { Controls } from './controls';
import type { Send } from './messages';

const APPLE = /Mac|iPhone|iPad/.test(navigator.platform);

/** Runs the shortcuts that edit, and passes the others to the app. */
export function listenForShortcuts(controls: Controls, send: Send): void {
    let escaped = false;

    function handle(event: KeyboardEvent): void {
        const { key, code, ctrlKey, metaKey, altKey, shiftKey } = event;
        // Escape and then Tab leaves the text, for those who cannot tap or click.
        const leaving = escaped && key === 'Tab' && !ctrlKey;
        if (key !== 'Shift') escaped = key === 'Escape';
        // Android composes every word, so Ctrl+S must work in the middle of one.
        const isComposing = event.isComposing && !ctrlKey && !metaKey;
        const shortcut = shortcutOf({ key, code, ctrlKey, metaKey, altKey, shiftKey, isComposing }, APPLE);
        if (!shortcut || (shortcut.command && !controls.hasText)) return;
        event.stopPropagation();
        if (leaving) return;
        event.preventDefault();
        if (shortcut.command) controls.run(shortcut.command);
        else send({ type: 'shortcut', id: shortcut.id });
    }

    window.addEventListener('keydown', handle, true);
}
