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

    add(changes: ChangeSet): void {
        this.edits.push(changes.desc);
    }

    /** A log whose base is the text as it was after `count` edits. */
    after(count: number): EditLog {
        return new EditLog(this.lengthAfter(count), this.edits.slice(count));
    }

    /** All edits but the first `count`, as one. */
    since(count: number): ChangeDesc {
        return this.joined(count, this.count);
    }

    /** The same, with the inserted text taken from `text`, the result of all edits. */
    replacementsSince(count: number, text: Text): Replacement[] {
        const replacements: Replacement[] = [];
        this.since(count).iterChangedRanges((from, to, start, end) => {
            replacements.push([from, to, text.sliceString(start, end)]);
        });
        return replacements;
    }

    private lengthAfter(count: number): number {
        return this.edits[count - 1]?.newLength ?? this.baseLength;
    }

    /** Joins by halves, so that one huge edit is not walked again for each small one. */
    private joined(from: number, to: number): ChangeDesc {
        if (to - from <= 1) return this.edits[from] ?? ChangeSet.empty(this.lengthAfter(from)).desc;
        const middle = (from + to) >> 1;
        return this.joined(from, middle).composeDesc(this.joined(middle, to));
    }
}

export function changesOf(replacements: Replacement[], length: number): ChangeSet {
    return ChangeSet.of(
        replacements.map(([from, to, insert]) => ({ from, to, insert })),
        length,
        '\n',
    );
}
