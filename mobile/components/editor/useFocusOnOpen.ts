import { useIsFocused } from '@react-navigation/native';
import { focusedTabId } from '@text-editor/core/documents/documentService';
import { useEffect } from 'react';
import { useWorkspace } from '@/hooks/useWorkspace';
import type { EditorHandle } from './editorHandle';

/** Gives the keyboard to a tab that opens. */
export function useFocusOnOpen(editor: EditorHandle): void {
    const tabId = useWorkspace(({ workspace }) => focusedTabId(workspace));
    const onShow = useIsFocused();
    useEffect(() => {
        if (tabId !== null && onShow) editor.focus();
    }, [editor, tabId, onShow]);
}
