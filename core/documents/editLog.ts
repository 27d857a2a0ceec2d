import { type ChangeDesc, ChangeSet, type Text } from '@codemirror/state';
import { endsStep } from '../steps';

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
 * comes first, so applying one list moves no offset in the next. Null is a step within a list, where the caller may rest.
 */
export function* replacementLists(changes: ChangeDesc, text: Text, size: number): Generator<Replacement[] | null> {
    // Pairs of an old length and a new one, which is -1 for text that stays.
    const sections = changes.toJSON();
    let [from, start, at] = [changes.length, changes.newLength, sections.length];
    let list: Replacement[] = [];
    while (at > 0) {
        const [to, end, last] = [from, start, at];
        for (; at > 0 && sections[at - 1]! >= 0; at -= 2) {
            from -= sections[at - 2]!;
            start -= sections[at - 1]!;
        }
        if (at < last) list.push([from, to, text.sliceString(start, end)]);
        const kept = sections[(at -= 2)] ?? 0;
        from -= kept;
        start -= kept;
        if (endsStep(list.length)) yield null;
        if (list.length < size) continue;
        yield list.reverse();
        list = [];
    }
    if (list.length > 0) yield list.reverse();
}

export function changesOf(replacements: Replacement[], length: number): ChangeSet {
    return ChangeSet.of(
        replacements.map(([from, to, insert]) => ({ from, to, insert })),
        length,
        '\n',
    );
}
