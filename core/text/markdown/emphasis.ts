/** Escaped text with the tags around it. They are kept apart because a picture's description takes only the text. */
export type Piece = { before: string; text: string; after: string; picture?: 'start' | 'end' };

/** A run of `*`, `_` or `~`. Its closing tags come before the marks left over, and its opening tags after them. */
export type Run = {
    piece: Piece;
    mark: string;
    length: number;
    left: number;
    opens: boolean;
    closes: boolean;
    opened: string[];
};

const PUNCTUATION = /[\p{P}\p{S}]/u;

function classify(character = ' '): 'space' | 'punctuation' | 'word' {
    if (/[a-z\d]/i.test(character)) return 'word';
    if (/\s/.test(character)) return 'space';
    return PUNCTUATION.test(character) ? 'punctuation' : 'word';
}

/** Describes the marks of `piece`, which stand at `start` in `text`. */
export function toRun(piece: Piece, text: string, start: number): Run {
    const { length } = piece.text;
    const mark = text[start]!;
    // Two code units hold the neighbour even if it is a surrogate pair.
    const before = classify(Array.from(text.slice(Math.max(0, start - 2), start)).pop());
    const after = classify(Array.from(text.slice(start + length, start + length + 2))[0]);
    const leftFlanking = after === 'word' || (after === 'punctuation' && before !== 'word');
    const rightFlanking = before === 'word' || (before === 'punctuation' && after !== 'word');
    const inert = mark === '~' ? length > 2 : mark === '_' && before === 'word' && after === 'word';
    return {
        piece,
        mark,
        length,
        left: length,
        opens: leftFlanking && !inert,
        closes: rightFlanking && !inert,
        opened: [],
    };
}

function canPair(opener: Run, closer: Run): boolean {
    if (opener.mark !== closer.mark) return false;
    if (closer.mark === '~') return opener.length === closer.length;
    const ambiguous = opener.closes || closer.opens;
    return !ambiguous || (opener.length + closer.length) % 3 !== 0 || closer.length % 3 === 0;
}

function pair(opener: Run, closer: Run): void {
    const used = Math.min(2, opener.left, closer.left);
    const tag = closer.mark === '~' ? 'del' : used === 2 ? 'strong' : 'em';
    opener.opened.push(`<${tag}>`);
    closer.piece.before += `</${tag}>`;
    opener.left -= used;
    closer.left -= used;
}

/** Pairs the runs, and turns the marks that pair into tags. */
export function applyEmphasis(runs: Run[]): void {
    const openers: number[] = [];
    // For each sort of closer, the run before which none fits it. Never looking there again keeps this linear.
    const floors: Record<string, number> = {};
    runs.forEach((run, index) => {
        const sort = `${run.mark}${run.length % 3}${run.opens}`;
        for (let at = openers.length - 1; run.closes && run.left > 0;) {
            if (at < 0 || openers[at]! < (floors[sort] ?? 0)) {
                floors[sort] = index;
                break;
            }
            const opener = runs[openers[at]!]!;
            if (canPair(opener, run)) {
                pair(opener, run);
                openers.length = opener.left > 0 ? at + 1 : at;
                at = openers.length - 1;
            } else at--;
        }
        if (run.opens && run.left > 0) openers.push(index);
    });
    for (const { piece, mark, left, opened } of runs) {
        piece.text = mark.repeat(left);
        piece.after = opened.reverse().join('');
    }
}
