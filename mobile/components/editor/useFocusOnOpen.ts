import { useIsFocused } from '@react-navigation/native';
import { focusedTabId } from '@text-editor/core/documents/documentService';
import { useEffect, useRef } from 'react';
import { Platform, TextInput } from 'react-native';
import { useOverlays } from '@/components/ui/overlayStack';
import { useWorkspace } from '@/hooks/useWorkspace';
import type { EditorHandle } from './editorHandle';

// On a phone the focus raises a keyboard over half the text, so merely choosing a tab to read does not take it.
const HAS_HARDWARE_KEYBOARD = Platform.OS === 'web';

function typingInField(): boolean {
    return Platform.OS === 'web'
        ? document.activeElement?.matches('input, textarea') === true
        : TextInput.State.currentlyFocusedInput() !== null;
}

/** Gives the keyboard to a tab that opens, once no dialog or other screen is in front of it. */
export function useFocusOnOpen(editor: EditorHandle): void {
    const tabId = useWorkspace(({ workspace }) => focusedTabId(workspace));
    const covered = useOverlays(({ overlays }) => overlays.length > 0);
    const onShow = useIsFocused();
    const served = useRef(new Set<string>());
    const wasInFront = useRef(false);

    useEffect(() => {
        const inFront = onShow && !covered;
        // A field that has the focus while the editor stays in front is the find panel's.
        const finding = wasInFront.current && typingInField();
        wasInFront.current = inFront;
        if (!inFront || tabId === null) return;
        const isNew = !served.current.has(tabId);
        served.current.add(tabId);
        if (!finding && (isNew || HAS_HARDWARE_KEYBOARD)) editor.focus();
    }, [editor, tabId, onShow, covered]);
}
