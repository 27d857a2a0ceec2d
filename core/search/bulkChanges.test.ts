import { ChangeSet, Text } from '@codemirror/state';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { applyChanges, changeSetOf } from './bulkChanges';

const piece = fc.string({ unit: fc.constantFrom('a', 'b', '\n', '😀'), maxLength: 3 });
const steps = fc.array(fc.record({ kept: piece, removed: piece, insert: piece }), { maxLength: 300, size: 'max' });

function listed(changes) {
    const list = [changes.length];
    changes.iterChanges((from, to, _start, _end, insert) => list.push([from, to, insert.toString()]));
    return list;
}

test("a large change set does what CodeMirror's own does, there and back", () => {
    fc.assert(
        fc.property(steps, piece, (parts, ending) => {
            let text = '';
            const specs = parts.map(({ kept, removed, insert }) => {
                text += kept + removed;
                return { from: text.length - removed.length, to: text.length, insert };
            });
            const doc = Text.of((text + ending).split('\n'));
            const edits = { offsets: specs.flatMap(({ from, to }) => [from, to]), inserts: specs.map((s) => s.insert) };
            const [bulk, stock] = [changeSetOf(edits, doc.length), ChangeSet.of(specs, doc.length)];
            const changed = bulk.apply(doc);
            const undo = bulk.invert(doc);

            expect(listed(ChangeSet.fromJSON(bulk.toJSON()))).toEqual(listed(stock));
            const visited = [];
            bulk.iterChanges((from, to, start, end, insert) => {
                expect(changed.sliceString(start, end)).toBe(insert.toString());
                visited.push({ from, to, insert });
            });
            expect(listed(ChangeSet.of(visited, doc.length))).toEqual(listed(stock));
            expect(changed.toJSON()).toEqual(stock.apply(doc).toJSON());
            expect(applyChanges(stock, doc).toJSON()).toEqual(changed.toJSON());
            expect(undo.apply(changed).toJSON()).toEqual(doc.toJSON());
            expect(ChangeSet.fromJSON(undo.toJSON()).apply(changed).toJSON()).toEqual(doc.toJSON());
            expect(undo.invert(changed).apply(doc).toJSON()).toEqual(changed.toJSON());
            bulk.iterGaps((from, to, length) => {
                expect(changed.sliceString(to, to + length)).toBe(doc.sliceString(from, from + length));
            });
        }),
        { seed: 7, numRuns: 60 },
    );
});
