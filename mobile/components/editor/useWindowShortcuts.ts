import type { ShortcutId } from '@text-editor/pages/shared/shortcuts';
import type { EditorHandle } from './editorHandle';

/** Hears shortcuts pressed outside the text. A phone gives hardware keys to the editor page alone. */
export const useWindowShortcuts: (
    editor: EditorHandle | null,
    onShortcut: (id: ShortcutId) => Promise<unknown>,
) => void = () => {};
