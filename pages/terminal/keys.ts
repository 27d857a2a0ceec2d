export type Modifier = 'ctrl' | 'alt' | 'shift';

/** `once` lasts for one key. */
export type Modifiers = Record<Modifier, 'off' | 'once' | 'locked'>;

export const NO_MODIFIERS: Modifiers = { ctrl: 'off', alt: 'off', shift: 'off' };

/** A key that types no character, as `KeyboardEvent.key` names it. */
export type NamedKey =
    | 'Escape'
    | 'Tab'
    | 'Enter'
    | 'Backspace'
    | 'Insert'
    | 'Delete'
    | 'Home'
    | 'End'
    | 'PageUp'
    | 'PageDown'
    | `Arrow${'Up' | 'Down' | 'Left' | 'Right'}`
    | `F${1 | 2 | 3 | 4 | 5 | 6 | 7 | 8 | 9 | 10 | 11 | 12}`;

export type Key = { name: NamedKey } | { character: string };

export type HeldModifiers = Record<Modifier, boolean>;

const ESC = '\x1b';

// The sequences are xterm's: https://invisible-island.net/xterm/ctlseqs/ctlseqs.html#h2-PC-Style-Function-Keys
const CURSOR_KEYS = { ArrowUp: 'A', ArrowDown: 'B', ArrowRight: 'C', ArrowLeft: 'D', Home: 'H', End: 'F' };
const LETTERED_KEYS = { ...CURSOR_KEYS, F1: 'P', F2: 'Q', F3: 'R', F4: 'S' };
// prettier-ignore
const NUMBERED_KEYS = {
    Insert: 2, Delete: 3, PageUp: 5, PageDown: 6, F5: 15, F6: 17, F7: 18, F8: 19, F9: 20, F10: 21, F11: 23, F12: 24,
};
const CONTROL_KEYS = { Escape: ESC, Tab: '\t', Enter: '\r', Backspace: '\x7f' };

/** What Ctrl makes of the characters outside `@` to `~`, as on a VT220. */
// prettier-ignore
const CONTROL_ALIASES: Record<string, string> = {
    ' ': '\0', 2: '\0', 3: ESC, 4: '\x1c', 5: '\x1d', 6: '\x1e', 7: '\x1f', '/': '\x1f', '-': '\x1f', 8: '\x7f', '?': '\x7f',
};

const isIn = <Table extends object>(table: Table, name: PropertyKey): name is keyof Table => Object.hasOwn(table, name);

export function isNamedKey(name: string): name is NamedKey {
    return [LETTERED_KEYS, NUMBERED_KEYS, CONTROL_KEYS].some((table) => isIn(table, name));
}

function encodeCharacter(character: string, { ctrl, shift }: HeldModifiers): string {
    if (ctrl && /^[@-~]$/.test(character)) return String.fromCharCode(character.charCodeAt(0) & 0x1f);
    return (ctrl ? CONTROL_ALIASES[character] : undefined) ?? (shift ? character.toUpperCase() : character);
}

/** What a key sends to the server. `applicationCursor` is the mode that full-screen programs ask for. */
export function encodeKey(key: Key, held: HeldModifiers, applicationCursor: boolean): string {
    const altPrefix = held.alt ? ESC : '';
    if ('character' in key) return altPrefix + encodeCharacter(key.character, held);

    const { name } = key;
    const mask = Number(held.shift) + 2 * Number(held.alt) + 4 * Number(held.ctrl);
    const parameter = mask ? `;${mask + 1}` : '';
    if (isIn(NUMBERED_KEYS, name)) return `${ESC}[${NUMBERED_KEYS[name]}${parameter}~`;
    if (isIn(LETTERED_KEYS, name)) {
        const plainStart = isIn(CURSOR_KEYS, name) && !applicationCursor ? '[' : 'O';
        return ESC + (mask ? `[1${parameter}` : plainStart) + LETTERED_KEYS[name];
    }
    if (name === 'Tab' && held.shift) return `${altPrefix}${ESC}[Z`;
    if (name === 'Backspace' && held.ctrl) return `${altPrefix}\b`;
    return altPrefix + CONTROL_KEYS[name];
}

/** The key bar's modifiers together with those that a hardware keyboard holds down. */
export function heldModifiers({ ctrl, alt, shift }: Modifiers, down: Partial<HeldModifiers> = {}): HeldModifiers {
    return {
        ctrl: ctrl !== 'off' || !!down.ctrl,
        alt: alt !== 'off' || !!down.alt,
        shift: shift !== 'off' || !!down.shift,
    };
}

/** The modifiers that are left after one key. */
export function afterKey({ ctrl, alt, shift }: Modifiers): Modifiers {
    const spend = (state: Modifiers[Modifier]): Modifiers[Modifier] => (state === 'once' ? 'off' : state);
    return { ctrl: spend(ctrl), alt: spend(alt), shift: spend(shift) };
}
