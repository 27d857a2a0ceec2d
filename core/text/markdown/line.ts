const TAB_STOP = 4;

function columnAfter(character: string | undefined, column: number): number {
    return character === '\t' ? column + TAB_STOP - (column % TAB_STOP) : column + 1;
}

/** What is left of a line as markers are taken off it. Indentation is in columns, so part of a tab can be taken. */
export class Line {
    /** The line from its next character that is not a space. Empty if the rest is blank. */
    content: string;
    private spaces = '';
    private spacesColumn = 0;
    private contentColumn = 0;
    private column = 0;

    constructor(text: string) {
        this.content = text;
        this.takeMarker(0);
    }

    get indent(): number {
        return this.contentColumn - this.column;
    }

    /** Takes the indentation and the first `length` characters of the content. */
    takeMarker(length: number): void {
        const text = this.content;
        this.column = this.spacesColumn = this.contentColumn += length;
        let end = length;
        while (text[end] === ' ' || text[end] === '\t')
            this.contentColumn = columnAfter(text[end++], this.contentColumn);
        this.spaces = text.slice(length, end);
        this.content = text.slice(end);
    }

    takeIndent(atMost: number): void {
        this.column += Math.min(atMost, this.indent);
    }

    /** The content with the indentation that is left. */
    rest(): string {
        let taken = 0;
        let column = this.spacesColumn;
        while (column < this.column) column = columnAfter(this.spaces[taken++], column);
        return ' '.repeat(column - this.column) + this.spaces.slice(taken) + this.content;
    }
}
