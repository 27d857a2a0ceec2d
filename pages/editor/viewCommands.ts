import {
    copyLineDown,
    cursorCharLeft,
    cursorCharRight,
    cursorLineBoundaryBackward,
    cursorLineBoundaryForward,
    cursorLineDown,
    cursorLineUp,
    deleteLine,
    indentLess,
    moveLineDown,
    moveLineUp,
    selectAll,
    toggleComment,
} from '@codemirror/commands';
import type { Command } from '@codemirror/view';
import type { EditorCommand } from './commands';
import { insertIndent } from './typing/indentation';

/** The commands that need nothing but a view. */
export const VIEW_COMMANDS = {
    left: cursorCharLeft,
    right: cursorCharRight,
    up: cursorLineUp,
    down: cursorLineDown,
    lineStart: cursorLineBoundaryBackward,
    lineEnd: cursorLineBoundaryForward,
    tab: insertIndent,
    outdent: indentLess,
    selectAll,
    toggleComment,
    moveLineUp,
    moveLineDown,
    duplicateLine: copyLineDown,
    deleteLine,
} satisfies Partial<Record<EditorCommand, Command>>;
