import { expect, test } from 'vitest';
import { afterKey, encodeKey, heldModifiers, isNamedKey } from './keys';

/** Encodes a chord such as `ctrl alt Home`. */
function encode(chord, applicationCursor = false) {
    const words = chord.split(' ');
    const name = words.pop().replace('Space', ' ');
    const held = { ctrl: words.includes('ctrl'), alt: words.includes('alt'), shift: words.includes('shift') };
    return encodeKey(isNamedKey(name) ? { name } : { character: name }, held, applicationCursor);
}

// prettier-ignore
test.each(Object.entries({
    a: 'a', 'shift a': 'A', 'shift é': 'É', 'alt b': '\x1bb', 'alt shift b': '\x1bB', 'alt 🙂': '\x1b🙂',
    'ctrl c': '\x03', 'ctrl C': '\x03', 'ctrl shift z': '\x1a', 'ctrl alt h': '\x1b\b', 'ctrl 1': '1', 'ctrl ж': 'ж',
    'ctrl Space': '\0', 'ctrl @': '\0', 'ctrl [': '\x1b', 'ctrl \\': '\x1c', 'ctrl |': '\x1c', 'ctrl ]': '\x1d',
    'ctrl ^': '\x1e', 'ctrl _': '\x1f', 'ctrl /': '\x1f', 'ctrl ?': '\x7f',
    Escape: '\x1b', Tab: '\t', 'shift Tab': '\x1b[Z', Enter: '\r', 'alt Enter': '\x1b\r',
    Backspace: '\x7f', 'ctrl Backspace': '\b', 'alt Backspace': '\x1b\x7f',
    ArrowUp: '\x1b[A', Home: '\x1b[H', End: '\x1b[F', 'shift ArrowDown': '\x1b[1;2B', 'alt ArrowLeft': '\x1b[1;3D',
    'ctrl ArrowRight': '\x1b[1;5C', 'ctrl alt shift End': '\x1b[1;8F',
    Insert: '\x1b[2~', Delete: '\x1b[3~', PageUp: '\x1b[5~', 'ctrl shift PageDown': '\x1b[6;6~',
    F1: '\x1bOP', 'shift F4': '\x1b[1;2S', F5: '\x1b[15~', F6: '\x1b[17~', F10: '\x1b[21~', 'alt F12': '\x1b[24;3~',
}))('%s', (chord, sent) => {
    expect(encode(chord)).toBe(sent);
});

test('application mode changes only the plain cursor keys', () => {
    const sent = ['ArrowUp', 'Home', 'ctrl ArrowUp', 'PageUp'].map((chord) => encode(chord, true));
    expect(sent).toEqual(['\x1bOA', '\x1bOH', '\x1b[1;5A', '\x1b[5~']);
});

test('a modifier lasts for one key unless it is locked, and adds to those held down', () => {
    const modifiers = { ctrl: 'once', alt: 'locked', shift: 'off' };
    expect(heldModifiers(modifiers)).toEqual({ ctrl: true, alt: true, shift: false });
    expect(heldModifiers(afterKey(modifiers), { shift: true })).toEqual({ ctrl: false, alt: true, shift: true });
});
