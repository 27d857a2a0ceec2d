import type { KeyPress } from '../../shared/shortcuts';
import { type HeldModifiers, isNamedKey, type Key } from '../keys';

export interface HardwarePress extends KeyPress {
    altGraph: boolean;
    repeat: boolean;
}

export type KeyMeaning = { key: Key; down: Partial<HeldModifiers> } | 'copy' | 'switchToEditor';

/** Null leaves the key to the browser, which types or pastes into the field. */
export function meaningOf(press: HardwarePress, apple: boolean): KeyMeaning | null {
    const { key, code, ctrlKey: ctrl, altKey: alt, shiftKey: shift, metaKey: meta } = press;
    if (isNamedKey(key)) {
        const pastes = key === 'Insert' && shift;
        return meta || pastes ? null : { key: { name: key }, down: { ctrl, alt, shift } };
    }
    if (ctrl && !alt && (code === 'Backquote' || key === '`')) return 'switchToEditor';
    if ([...key].length !== 1) return null;

    // AltGr and Apple's Option choose a character, such as `|` on a German layout.
    const typesText = press.altGraph || (!ctrl && !meta && (!alt || apple));
    // A held key repeats, where the field would offer accents.
    if (typesText) return press.repeat ? { key: { character: key }, down: {} } : null;

    // A letter of another alphabet stands for the US key in its place.
    const character = /^[ -~]$/.test(key) ? key : (/^Key(\w)$/.exec(code)?.[1]?.toLowerCase() ?? key);
    if (meta || (ctrl && shift && !alt)) {
        if (character.toLowerCase() === 'c') return 'copy';
        if (meta || character.toLowerCase() === 'v') return null;
    }
    return { key: { character }, down: { ctrl, alt, shift } };
}
