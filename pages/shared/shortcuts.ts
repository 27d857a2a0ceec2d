import type { EditorCommand } from '../editor/commands';

/** `Mod` is Command on Apple keyboards and Ctrl on others. */
export type Modifier = 'Mod' | 'Ctrl' | 'Alt' | 'Shift';

interface Binding {
    id: string;
    label: string;
    group: string;
    modifiers: readonly Modifier[];
    /** As `KeyboardEvent.key` names it, with letters in lower case. */
    key: string;
    /** The editor page runs this itself. A shortcut without one is passed to the app. */
    command?: EditorCommand;
    /** The keys that follow it are meant for another field or file. */
    movesFocus?: boolean;
}

// prettier-ignore
const TABLE = [
    { id: 'newFile', label: 'New file', group: 'Files', modifiers: ['Mod'], key: 'n', movesFocus: true },
    { id: 'newWindow', label: 'New window', group: 'Files', modifiers: ['Mod', 'Shift'], key: 'n' },
    { id: 'openFile', label: 'Open file', group: 'Files', modifiers: ['Mod'], key: 'o', movesFocus: true },
    { id: 'save', label: 'Save', group: 'Files', modifiers: ['Mod'], key: 's' },
    { id: 'saveAs', label: 'Save as', group: 'Files', modifiers: ['Mod', 'Shift'], key: 's', movesFocus: true },
    { id: 'closeTab', label: 'Close tab', group: 'Files', modifiers: ['Mod'], key: 'w', movesFocus: true },

    { id: 'undo', label: 'Undo', group: 'Editing', modifiers: ['Mod'], key: 'z', command: 'undo' },
    { id: 'redo', label: 'Redo', group: 'Editing', modifiers: ['Mod', 'Shift'], key: 'z', command: 'redo' },
    { id: 'selectAll', label: 'Select all', group: 'Editing', modifiers: ['Mod'], key: 'a', command: 'selectAll' },
    { id: 'indent', label: 'Indent', group: 'Editing', modifiers: [], key: 'Tab', command: 'tab' },
    { id: 'outdent', label: 'Outdent', group: 'Editing', modifiers: ['Shift'], key: 'Tab', command: 'outdent' },
    { id: 'toggleComment', label: 'Toggle comment', group: 'Editing', modifiers: ['Mod'], key: '/', command: 'toggleComment' },
    { id: 'moveLineUp', label: 'Move line up', group: 'Editing', modifiers: ['Alt'], key: 'ArrowUp', command: 'moveLineUp' },
    { id: 'moveLineDown', label: 'Move line down', group: 'Editing', modifiers: ['Alt'], key: 'ArrowDown', command: 'moveLineDown' },
    { id: 'duplicateLine', label: 'Duplicate line', group: 'Editing', modifiers: ['Mod', 'Shift'], key: 'd', command: 'duplicateLine' },
    { id: 'deleteLine', label: 'Delete line', group: 'Editing', modifiers: ['Mod', 'Shift'], key: 'k', command: 'deleteLine' },

    { id: 'find', label: 'Find', group: 'Finding', modifiers: ['Mod'], key: 'f', movesFocus: true },
    { id: 'findNext', label: 'Next match', group: 'Finding', modifiers: ['Mod'], key: 'g', command: 'findNext' },
    { id: 'findPrevious', label: 'Previous match', group: 'Finding', modifiers: ['Mod', 'Shift'], key: 'g', command: 'findPrevious' },
    { id: 'closeFind', label: 'Close find', group: 'Finding', modifiers: [], key: 'Escape' },
    { id: 'grep', label: 'Grep', group: 'Finding', modifiers: ['Mod', 'Shift'], key: 'f', movesFocus: true },
    { id: 'goToLine', label: 'Go to line', group: 'Finding', modifiers: ['Mod'], key: 'l', movesFocus: true },

    { id: 'nextTab', label: 'Next tab', group: 'View', modifiers: ['Ctrl'], key: 'Tab', movesFocus: true },
    { id: 'previousTab', label: 'Previous tab', group: 'View', modifiers: ['Ctrl', 'Shift'], key: 'Tab', movesFocus: true },
    // Not Command on Apple keyboards, where the system takes that to switch windows.
    { id: 'switchToTerminal', label: 'Editor or terminal', group: 'View', modifiers: ['Ctrl'], key: '`', movesFocus: true },
    { id: 'toggleSplit', label: 'Split', group: 'View', modifiers: ['Mod'], key: '\\' },
    { id: 'largerText', label: 'Larger text', group: 'View', modifiers: ['Mod'], key: '=' },
    { id: 'smallerText', label: 'Smaller text', group: 'View', modifiers: ['Mod'], key: '-' },
] as const satisfies readonly Binding[];

export type ShortcutId = (typeof TABLE)[number]['id'];

/** The shortcuts that have no command. */
export type AppShortcutId = Exclude<(typeof TABLE)[number], { command: EditorCommand }>['id'];

export interface Shortcut extends Binding {
    id: ShortcutId;
}

/** Every hardware shortcut, in the order of the shortcut reference. */
export const SHORTCUTS: readonly Shortcut[] = TABLE;

const BY_ID = Object.fromEntries(SHORTCUTS.map((shortcut) => [shortcut.id, shortcut])) as Record<ShortcutId, Shortcut>;

export function shortcutById(id: ShortcutId): Shortcut {
    return BY_ID[id];
}

/** The part of a `KeyboardEvent` that picks a shortcut. */
export interface KeyPress {
    key: string;
    code: string;
    ctrlKey: boolean;
    metaKey: boolean;
    altKey: boolean;
    shiftKey: boolean;
    isComposing?: boolean;
}

/** An event's keys as plain data, which can be posted. */
export function pressOf({ key, code, ctrlKey, metaKey, altKey, shiftKey }: KeyPress): KeyPress {
    return { key, code, ctrlKey, metaKey, altKey, shiftKey };
}

/** The character that a key types, if any. Ctrl with Alt is AltGr. */
export function typedText({ key, ctrlKey, metaKey, altKey }: KeyPress): string | null {
    return [...key].length === 1 && !metaKey && (!ctrlKey || altKey) ? key : null;
}

const SYMBOL_BY_CODE: Record<string, string> = { Slash: '/', Backslash: '\\', Equal: '=', Minus: '-', Backquote: '`' };

/** A key that types no ASCII, as on a Russian or Greek layout, stands for the US key in its place. */
function keyOf({ key, code }: KeyPress): string {
    if (/^[ -~]$/.test(key)) return key.toLowerCase();
    if (/^[A-Z]\w+$/.test(key) && key !== 'Dead') return key;
    return /^Key([A-Z])$/.exec(code)?.[1]?.toLowerCase() ?? SYMBOL_BY_CODE[code] ?? key;
}

/**
 * Modifiers must match exactly, so AltGr, which Windows reports as Ctrl+Alt, always types its character. Only Shift
 * is free with a symbol, since many layouts need it to reach one.
 */
export function shortcutOf(press: KeyPress, apple: boolean): Shortcut | undefined {
    if (press.isComposing) return undefined;
    const key = keyOf(press);
    const symbol = /^[^a-z]$/.test(key);
    return SHORTCUTS.find((shortcut) => {
        const has = (modifier: Modifier): boolean => shortcut.modifiers.includes(modifier);
        return (
            shortcut.key === key &&
            press.metaKey === (apple && has('Mod')) &&
            press.ctrlKey === (has('Ctrl') || (!apple && has('Mod'))) &&
            press.altKey === has('Alt') &&
            (symbol || press.shiftKey === has('Shift'))
        );
    });
}

const KEY_NAMES: Record<string, string> = { Mod: 'Ctrl', ArrowUp: '↑', ArrowDown: '↓', Escape: 'Esc' };
const APPLE_KEY_NAMES: Record<string, string> = { ...KEY_NAMES, Mod: '⌘', Ctrl: '⌃', Alt: '⌥', Shift: '⇧' };

/** What is printed on each key of a shortcut. */
export function keyCaps({ modifiers, key }: Shortcut, apple: boolean): string[] {
    const names = apple ? APPLE_KEY_NAMES : KEY_NAMES;
    return [...modifiers, key].map((name) => names[name] ?? (name.length === 1 ? name.toUpperCase() : name));
}
