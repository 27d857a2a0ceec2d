import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { meaningOf } from './hardwareKeys';
import { encodePaste } from './paste';

describe('a paste', () => {
    test('waits for consent if it would run a line', () => {
        const unasked = (text) => encodePaste(text, { bracketed: false, confirmed: false });
        expect(['a\nb', 'a\n', 'a\rb', 'a\tb', 'a\x0f\x04'].map(unasked)).toEqual([null, null, null, 'a\tb', 'a']);
        expect(encodePaste('a\r\nb\nc\r', { bracketed: false, confirmed: true })).toBe('a\rb\rc\r');
    });

    test('cannot leave its bracket', () => {
        const pieces = fc.constantFrom('\x1b', '[201~', '\x1b[201~', '\x9b', '201~', '\x03', '\n', 'é');
        const property = fc.property(fc.array(pieces), (parts) => {
            const sent = encodePaste(parts.join(''), { bracketed: true, confirmed: false });
            expect([sent.slice(0, 6), sent.slice(-6)]).toEqual(['\x1b[200~', '\x1b[201~']);
            expect(sent.slice(6, -6)).toMatch(/^[[201~\ré]*$/);
        });
        fc.assert(property, { seed: 1 });
    });
});

const [ctrlKey, altKey, shiftKey, metaKey] = [true, true, true, true];
const sends = (character) => expect.objectContaining({ key: { character } });

test.each([
    ['Ctrl+C', { key: 'c', code: 'KeyC', ctrlKey }, false, sends('c')],
    ['Ctrl+V', { key: 'v', code: 'KeyV', ctrlKey }, false, sends('v')],
    ['Ctrl+C on a Russian layout', { key: 'с', code: 'KeyC', ctrlKey }, false, sends('c')],
    ['Alt+B', { key: 'b', code: 'KeyB', altKey }, false, sends('b')],
    ['a held letter', { key: 'j', code: 'KeyJ', repeat: true }, true, sends('j')],
    ['Ctrl+Shift+C', { key: 'C', code: 'KeyC', ctrlKey, shiftKey }, false, 'copy'],
    ['Cmd+C', { key: 'c', code: 'KeyC', metaKey }, true, 'copy'],
    ['Ctrl+` as a dead key', { key: 'Dead', code: 'Backquote', ctrlKey }, false, 'switchToEditor'],
    ['Ctrl+Shift+V', { key: 'V', code: 'KeyV', ctrlKey, shiftKey }, false, null],
    ['Cmd+V', { key: 'v', code: 'KeyV', metaKey }, true, null],
    ['AltGr on Windows', { key: '@', code: 'KeyQ', ctrlKey, altKey, altGraph: true }, false, null],
    ['Option on a German layout', { key: '|', code: 'Digit7', altKey }, true, null],
    ['Ctrl alone', { key: 'Control', code: 'ControlLeft', ctrlKey }, false, null],
])('%s', (_name, press, apple, meaning) => {
    expect(meaningOf(press, apple)).toEqual(meaning);
});
