/** Keyboards report no Backspace in an empty field, or do not repeat it. */
const FILLER = ' ';

/** Scripts whose keyboards show drafts on the way to the character that is meant. */
const DRAFTED = /[\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{scx=Hangul}\p{scx=Bopomofo}\uff00-\uffef]/u;

/** Android's keyboards compose every word, yet `q` in a pager must act at once. */
const COMPOSES_WORDS = navigator.userAgent.includes('Android');

const SEVERAL_LINES = /[\r\n][^]/;

export interface FieldListener {
    erase(): void;
    type(text: string): void;
    paste(text: string): void;
    /** Text that is still being composed, and has not been sent. */
    draft(text: string): void;
    /** Whether the next character is to be sent without waiting for the end of its word. */
    modified(): boolean;
}

/**
 * Reads a keyboard by what it does to a field. Keyboards repeat and reorder their events, so no event's own text is
 * trusted: what is sent is the difference between the field and what has been sent of it.
 */
export class TextField {
    private sent = '';
    private drafting = false;

    constructor(
        private readonly field: HTMLTextAreaElement,
        private readonly listener: FieldListener,
    ) {}

    /** Takes an event on its way to the field. */
    handle(event: Event): void {
        if (event instanceof InputEvent) {
            if (event.type === 'beforeinput') this.beforeInput(event);
            else this.read(event.isComposing);
        } else if (event.type === 'compositionend') this.read(false);
        else if (event.type === 'compositionstart') this.dropStrayText();
    }

    /** Sends a word under way, and lets the keyboard forget it: the server's line is about to change unseen. */
    finish(): void {
        if (this.drafting) this.read(false);
        this.clear();
    }

    private clear(): void {
        this.sent = FILLER;
        if (this.field.value !== FILLER) this.field.value = FILLER;
    }

    /** xterm.js puts the selection in the field, for the browser's own Copy. */
    private dropStrayText(): void {
        if (!this.drafting && this.field.value !== this.sent) this.clear();
    }

    private beforeInput(event: InputEvent): void {
        if (!event.isComposing) this.dropStrayText();
        // A keyboard's own clipboard types its text, and so does a drop.
        if (
            event.cancelable &&
            event.data &&
            (SEVERAL_LINES.test(event.data) || event.inputType === 'insertFromDrop')
        ) {
            event.preventDefault();
            this.listener.paste(event.data);
        }
    }

    private read(composing: boolean): void {
        const { value, selectionEnd } = this.field;
        const modified = this.listener.modified();
        const { erased, added } = difference(this.sent, value, value.slice(selectionEnd));
        this.drafting = composing && (DRAFTED.test(added) || !(COMPOSES_WORDS || modified));
        this.listener.draft(this.drafting ? added : '');
        if (this.drafting) return;

        this.sent = value;
        // After a space too, or a second one would become a full stop.
        if (modified || (!composing && /(^|\s)$/.test(value))) this.clear();
        for (let count = 0; count < erased; count++) this.listener.erase();
        if (SEVERAL_LINES.test(added)) this.listener.paste(added);
        else if (added) this.listener.type(added);
    }
}

/** How many characters to erase from the end of `before`, and what to add. Text after the caret takes no part. */
function difference(before: string, after: string, tail: string): { erased: number; added: string } {
    const tailLength = before.endsWith(tail) ? tail.length : 0;
    const head = (text: string): string[] => [...text.slice(0, text.length - tailLength)];
    const [old, fresh] = [head(before), head(after)];
    let shared = 0;
    while (shared < old.length && old[shared] === fresh[shared]) shared++;
    return { erased: old.length - shared, added: fresh.slice(shared).join('') };
}
