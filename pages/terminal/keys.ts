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
