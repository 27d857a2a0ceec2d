import { useEffect, useRef } from 'react';
import { useEditorStatus } from '@/hooks/useEditorStatus';
import type { EditorHandle } from '../editor/editorHandle';

const JUST_NOW_MS = 1000;

/** Returns what to call when a page has taken the focus untouched. The text gets it back if it had it. */
export function useKeepKeyboard(editor: EditorHandle): () => void {
    const lostAt = useRef(0);
    useEffect(
        () =>
            useEditorStatus.subscribe((now, before) => {
                if (before.focused && !now.focused) lostAt.current = Date.now();
            }),
        [],
    );
    return () => {
        if (Date.now() - lostAt.current < JUST_NOW_MS) editor.focus();
    };
}
