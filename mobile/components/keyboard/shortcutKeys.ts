import { keyCaps, shortcutById, type ShortcutId } from '@text-editor/pages/shared/shortcuts';
import { Platform } from 'react-native';

export const APPLE_KEYBOARD =
    Platform.OS === 'web' ? /Mac|iPhone|iPad/.test(navigator.platform) : Platform.OS === 'ios';

/** A shortcut as a menu prints it. */
export function shortcutText(id: ShortcutId): string {
    return keyCaps(shortcutById(id), APPLE_KEYBOARD).join(APPLE_KEYBOARD ? '' : '+');
}
