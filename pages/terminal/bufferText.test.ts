import xterm from '@xterm/headless';
import { expect, test } from 'vitest';
import { historyOf, wordAt } from './bufferText';
import { addressesAround } from './webAddresses';

async function bufferOf(output) {
    const terminal = new xterm.Terminal({ cols: 10, rows: 4, allowProposedApi: true });
    await new Promise((resolve) => terminal.write(output, resolve));
    return terminal.buffer;
}

test('the history joins wrapped lines, and keeps the spaces at a wrap', async () => {
    const lines = ['123456789 abc', '', '123456789日本', 'z'.repeat(35)];
    expect(historyOf(await bufferOf(`${lines.join('\r\n')}\r\n`))).toEqual(lines);
});

test('a full-screen program comes after the scrollback', async () => {
    expect(historyOf(await bufferOf('$ vim\r\n\x1b[?1049h\x1b[Htext'))).toEqual(['$ vim', 'text']);
});

test('a word runs across wraps and wide characters', async () => {
    const { active } = await bufferOf('日 "/etc/a本.c" x');
    expect(wordAt(active, { x: 5, y: 0 })).toEqual({ text: '/etc/a本.c', start: { x: 4, y: 0 }, end: { x: 3, y: 1 } });
    expect(wordAt(active, { x: 1, y: 0 }).text).toBe('日');
    expect(wordAt(active, { x: 2, y: 0 })).toBeUndefined();
});

test.each([
    ['see https://example.com/a?b=1&c.', ['https://example.com/a?b=1&c']],
    ['(http://example.com/A_(b)), "http://[::1]:80/"', ['http://example.com/A_(b)', 'http://[::1]:80/']],
    ['https://example.com\x1b[8m.example.net', ['https://example.com']],
    ['file:///etc/passwd javascript:a ssh://host', []],
])('links in %j', async (output, addresses) => {
    const { active } = await bufferOf(output);
    expect(addressesAround(active, 1).map(({ target }) => target.address)).toEqual(addresses);
});
