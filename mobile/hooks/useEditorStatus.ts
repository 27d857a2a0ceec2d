import type { FindStatus } from '@text-editor/pages/editor/find/findStatus';
import type { PaneStatus } from '@text-editor/pages/editor/messages';
import { create } from 'zustand';

export interface EditorStatus extends PaneStatus {
    find: FindStatus;
    /** Rises with each edit, in any tab. */
    edits: number;
}

/** The focused pane as the editor page last reported it. It changes with each keystroke, so select narrowly. */
export const useEditorStatus = create<EditorStatus>(() => ({
    cursor: { line: 1, col: 1 },
    canUndo: false,
    canRedo: false,
    focused: false,
    find: { state: 'idle' },
    edits: 0,
}));
