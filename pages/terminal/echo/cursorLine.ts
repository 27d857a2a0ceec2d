import type { Terminal } from '@xterm/xterm';

/** What prediction needs to know of the screen. */
export interface CursorLine {
    /** Equal for as long as the cursor stays on one row of one screen. */
    place: string;
    beforeCursor: string;
    afterCursor: string;
    /** The row goes on from the one above, or has a full-screen program's text below it. */
    amidText: boolean;
    /** A line editor has the keyboard: only those ask for bracketed paste. */
    inLineEditor: boolean;
}

export function readCursorLine({ buffer, modes, rows }: Pick<Terminal, 'buffer' | 'modes' | 'rows'>): CursorLine {
    const screen = buffer.active;
    const row = screen.baseY + screen.cursorY;
    const line = screen.getLine(row);
    // The last row does not count, as tmux keeps its status there.
    const textBelow =
        screen.type === 'alternate' &&
        screen.cursorY < rows - 2 &&
        /[\w~]/.test(screen.getLine(row + 1)?.translateToString(true) ?? '');
    return {
        place: `${screen.type} ${row}`,
        beforeCursor: line?.translateToString(false, 0, screen.cursorX) ?? '',
        afterCursor: line?.translateToString(false, screen.cursorX) ?? '',
        amidText: textBelow || line?.isWrapped === true,
        inLineEditor: modes.bracketedPasteMode,
    };
}
