import { expect, test } from 'vitest';
import { formatDate, formatSize } from './fileWords';

test.each([
    [0, '0 bytes'],
    [1, '1 byte'],
    [999, '999 bytes'],
    [1000, '1 KB'],
    [1536, '1.5 KB'],
    [2 ** 20 - 1, '1 MB'],
    [50 * 2 ** 20, '50 MB'],
    [3 * 2 ** 40, '3 TB'],
])('%d bytes read as %s', (bytes, text) => {
    expect(formatSize(bytes)).toBe(text);
});

test('dates go by the calendar, not by hours passed', () => {
    const now = new Date(2024, 2, 1, 0, 5);
    const on = (...parts) => formatDate(new Date(...parts).toISOString(), now);
    expect(on(2024, 2, 1, 0, 1)).toMatch(/^Today, /);
    expect(on(2024, 1, 29, 23, 59)).toMatch(/^Yesterday, /);
    expect(on(2024, 1, 28, 23, 59)).toContain('2024');
});
