import type { Modifiers, NamedKey } from '@text-editor/pages/terminal/keys';

/** Drives the terminal on show. */
export interface TerminalHandle {
    /** These two apply the modifiers that are on, as the keyboard's own keys do. */
    press(key: NamedKey): void;
    type(text: string): void;
    setModifiers(modifiers: Modifiers): void;
    /** Asks first about several lines, unless the program takes bracketed paste. Resolves to whether it pasted. */
    paste(text: string): Promise<boolean>;
    /** The scrollback and the screen, oldest first, with wrapped lines joined. */
    history(): Promise<string[]>;
    /** False if what runs in the terminal may be in another folder or on another host than our shell. */
    isHere(): Promise<boolean>;
    focus(): void;
    /** Puts the keyboard away. */
    blur(): void;
}
