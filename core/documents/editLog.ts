import { type ChangeDesc, ChangeSet, type Text } from '@codemirror/state';

/** Replaces the text between two offsets. In a list, all offsets refer to the text before any replacement. */
export type Replacement = [from: number, to: number, insert: string];

/**
 * Where a text has been edited since its base, without the text itself. Adding an edit costs the same however many
 * ranges have changed already: edits are joined only when someone asks.
 */
export class EditLog {
    constructor(
        private readonly baseLength: number,
        private readonly edits: ChangeDesc[] = [],
    ) {}

    get count(): number {
        return this.edits.length;
    }

    add(changes: ChangeDesc): void {
        this.edits.push(changes);
    }

    /** A log whose base is the text as it was after `count` edits. */
    after(count: number): EditLog {
        return new EditLog(this.lengthAfter(count), this.edits.slice(count));
    }

    /** The edits from the one numbered `from` up to `to`, as one. Joins by halves, so that one huge edit is not walked again for each small one. */
    joined(from: number, to: number): ChangeDesc {
        if (to - from <= 1) return (to > from && this.edits[from]) || ChangeSet.empty(this.lengthAfter(from)).desc;
        const middle = (from + to) >> 1;
        return this.joined(from, middle).composeDesc(this.joined(middle, to));
    }

    private lengthAfter(count: number): number {
        return this.edits[count - 1]?.newLength ?? this.baseLength;
    }
}

/**
 * The changes in lists of at most `size`, with the inserted text taken from `text`, their result. The end of the text
 * comes first, so applying one list moves no offset in the next.
 */
export function* replacementLists(changes: ChangeDesc, text: Text, size: number): Generator<Replacement[]> {
    const offsets: number[] = [];
    changes.iterChangedRanges((from, to, start, end) => offsets.push(from, to, start, end));
    while (offsets.length > 0) {
        const batch = offsets.splice(-4 * size);
        const replacements: Replacement[] = [];
        for (let at = 0; at < batch.length; at += 4)
            replacements.push([batch[at]!, batch[at + 1]!, text.sliceString(batch[at + 2]!, batch[at + 3])]);
        yield replacements;
    }
}

export function changesOf(replacements: Replacement[], length: number): ChangeSet {
    return ChangeSet.of(
        replacements.map(([from, to, insert]) => ({ from, to, insert })),
        length,
        '\n',
    );
}
