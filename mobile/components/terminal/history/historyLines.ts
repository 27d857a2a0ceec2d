export interface HistoryLine {
    /** Its place in the whole history, from 0. */
    index: number;
    text: string;
}

export function matchingLines(lines: string[], search: string): HistoryLine[] {
    const wanted = search.toLowerCase();
    return lines.map((text, index) => ({ index, text })).filter(({ text }) => text.toLowerCase().includes(wanted));
}

/** The first and last line of a selection, in the order they were tapped. */
export type Selection = [] | [number] | [number, number];

/** One tap selects a line, and the next all up to another. A tap on the only selected line lets go of it. */
export function selectionAfterTap(selection: Selection, index: number): Selection {
    if (selection.length !== 1) return [index];
    return selection[0] === index ? [] : [selection[0], index];
}

export function isSelected(selection: Selection, index: number): boolean {
    return index >= Math.min(...selection) && index <= Math.max(...selection);
}

/** A title holds whatever the user named the connection, which a file name cannot. */
export function historyFileName(title: string): string {
    return `History of ${[...title.replace(/[\p{Cc}/\\:*?"<>|]/gu, '-')].slice(0, 50).join('')}.txt`;
}
