import { useNavigation } from '@react-navigation/native';
import { type ShortcutId, shortcutOf } from '@text-editor/pages/shared/shortcuts';
import { useEffect, useEffectEvent } from 'react';
import { useOverlays } from '@/components/ui/overlayStack';
import { APPLE_KEYBOARD } from './shortcutKeys';

export function useWindowShortcuts(onShortcut: (id: ShortcutId) => void): void {
    const navigation = useNavigation();
    const hear = useEffectEvent((event: KeyboardEvent) => {
        const shortcut = shortcutOf(event, APPLE_KEYBOARD);
        // Undo, Tab and the like keep their own meaning in a field or on a button.
        if (!shortcut || shortcut.group === 'Editing') return;
        if (!navigation.isFocused() || useOverlays.getState().overlays.length > 0) return;
        event.preventDefault();
        onShortcut(shortcut.id);
    });
    useEffect(() => {
        const listener = (event: KeyboardEvent): void => hear(event);
        // Text fields stop their key events from bubbling.
        window.addEventListener('keydown', listener, true);
        return () => window.removeEventListener('keydown', listener, true);
    }, []);
}
