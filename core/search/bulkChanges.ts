// CodeMirror applies, inverts and lays out a change set one change at a time. For a Replace all that takes seconds,
// and on one long line the time is quadratic. Joining the changes would be fast, but a save could then no longer tell
// which bytes were untouched. So a large set stays exact, and is given one-pass versions of those methods.
import { ChangeSet, type ChangeSpec, Text } from '@codemirror/state';
import type { EditList } from './textEdits';

const BULK_SIZE = 100;

/** The changes that make `edits` to a document of the given length. */
export function changeSetOf(edits: EditList, length: number): ChangeSet {
    const texts = new Map<string, Text>();
    const specs = edits.inserts.map((insert, index): ChangeSpec => {
        if (!texts.has(insert)) texts.set(insert, textOf(insert));
        return { from: edits.offsets[2 * index]!, to: edits.offsets[2 * index + 1]!, insert: texts.get(insert) };
    });
    const changes = ChangeSet.of(specs, length);
    return specs.length < BULK_SIZE ? changes : Object.assign(changes, onePassMethods(edits, changes));
}

/** `changes.apply(doc)` for a change set of any size and origin. */
export function applyChanges(changes: ChangeSet, doc: Text): Text {
    const edits: EditList = { offsets: [], inserts: [] };
    changes.iterChanges((from, to, _start, _end, insert) => {
        edits.offsets.push(from, to);
        edits.inserts.push(insert.toString());
    });
    return edits.inserts.length < BULK_SIZE ? changes.apply(doc) : applyInOnePass(edits, changes.length, doc);
}

function applyInOnePass({ offsets, inserts }: EditList, length: number, doc: Text): Text {
    if (doc.length !== length) throw new RangeError('The changes belong to another document');
    const [start, end] = [offsets[0]!, offsets.at(-1)!];
    const old = doc.sliceString(start, end);
    const keptAfter = (index: number): string =>
        old.slice(offsets[2 * index + 1]! - start, (offsets[2 * index + 2] ?? end) - start);
    return doc.replace(start, end, textOf(inserts.map((insert, index) => insert + keptAfter(index)).join('')));
}

function textOf(text: string): Text {
    return Text.of(text.split('\n'));
}

function onePassMethods({ offsets, inserts }: EditList, { length, newLength }: ChangeSet): Partial<ChangeSet> {
    const start = offsets[0]!;
    const end = offsets.at(-1)!;
    const newEnd = end + newLength - length;
    return {
        apply: (doc) => applyInOnePass({ offsets, inserts }, length, doc),
        invert(doc) {
            const old = doc.sliceString(start, end);
            const inverse: EditList = { offsets: [], inserts: [] };
            let shift = 0;
            inserts.forEach((insert, index) => {
                const [from, to] = [offsets[2 * index]!, offsets[2 * index + 1]!];
                inverse.offsets.push(from + shift, from + shift + insert.length);
                inverse.inserts.push(old.slice(from - start, to - start));
                shift += insert.length - (to - from);
            });
            return changeSetOf(inverse, newLength);
        },
        // These two say what to lay out and parse again, so one range over all the changes is as good as many.
        iterChangedRanges: (visit) => visit(start, end, start, newEnd),
        iterGaps(visit) {
            if (start > 0) visit(0, 0, start);
            if (end < length) visit(end, newEnd, length - end);
        },
    };
}
