import { nameProblem } from '@text-editor/core/sources/paths';
import { expect, test } from 'vitest';
import { historyFileName, isSelected, matchingLines, selectionAfterTap } from './historyLines';

test('a search is plain text in any case, and keeps the places of the lines', () => {
    expect(matchingLines(['A.b', 'axb', '', 'a.B'], 'a.b').map(({ index }) => index)).toEqual([0, 3]);
    expect(matchingLines(['a', ''], '')).toHaveLength(2);
});

test.each([
    [[], []],
    [[2], [2]],
    [[2, 2], []],
    [
        [3, 1],
        [1, 2, 3],
    ],
    [[1, 3, 4], [4]],
])('taps on %j select %j', (taps, selected) => {
    const selection = taps.reduce(selectionAfterTap, []);
    expect([0, 1, 2, 3, 4].filter((index) => isSelected(selection, index))).toEqual(selected);
});

test.each(['../etc/passwd', 'a\nb:c', '🙂'.repeat(200)])('any title makes a file name', (title) => {
    expect(nameProblem(historyFileName(title))).toBeNull();
});
