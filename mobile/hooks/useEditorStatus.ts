import type { Cursor } from '@text-editor/core/text/textFormat';
import type { FindStatus } from '@text-editor/pages/editor/find/findStatus';
import { create } from 'zustand';

export interface EditorStatus {
    cursor: Cursor;
    canUndo: boolean;
    canRedo: boolean;
    /** The text has the keyboard's focus. */
    focused: boolean;
    find: FindStatus;
}

/** The focused pane as the editor page last reported it. It changes with each keystroke, so select narrowly. */
export const useEditorStatus = create<EditorStatus>(() => ({
    cursor: { line: 1, col: 1 },
    canUndo: false,
    canRedo: false,
    focused: false,
    find: { state: 'idle' },
}));
