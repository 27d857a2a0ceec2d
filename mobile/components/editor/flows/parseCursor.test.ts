import { expect, test } from 'vitest';
import { parseCursor } from './parseCursor';

test.each([
    ['12', { line: 12, col: 1 }],
    [' 12:5: ', { line: 12, col: 5 }],
    ['12, 5', { line: 12, col: 5 }],
    ['１２：５', { line: 12, col: 5 }],
    ...['', '0', '-3', '1.5', '3:0', 'end'].map((text) => [text, null]),
])('%j', (text, cursor) => {
    expect(parseCursor(text)).toEqual(cursor);
});
