import type { ShortcutId } from '@text-editor/pages/shared/shortcuts';

/** Hears shortcuts pressed outside the text. A phone gives hardware keys to the editor page alone. */
export const useWindowShortcuts: (onShortcut: (id: ShortcutId) => void) => void = () => {};
