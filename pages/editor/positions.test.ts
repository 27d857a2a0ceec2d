import { Text } from '@codemirror/state';
import { expect, it } from 'vitest';
import { offsetOf } from './positions';

it.each([
    [2, 2, 4],
    [0, 0, 0],
    [1, 99, 2],
    [99, 1, 3],
    [NaN, NaN, 0],
    [2, 3, 4],
    [2, 4, 6],
])('line %d, column %d is offset %d', (line, col, offset) => {
    expect(offsetOf(Text.of(['ab', 'c🙂d']), { line, col })).toBe(offset);
});
