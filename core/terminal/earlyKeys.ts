/** A rest this long between keys means that the user has looked at the screen again. */
const PAUSE_MS = 1000;

const endsLine = (text: string): boolean => ['\r', '\n', '\x03'].some((end) => text.endsWith(end));

/** Keys typed while there is no shell. The end of a command must never run without its start. */
export class EarlyKeys {
    private held: string[] = [];
    private heldAtTurn = 0;
    private tornUntil = 0;

    /** `promptTurn` changes whenever a login's question is asked or answered. */
    constructor(private readonly promptTurn: () => number) {}

    hold(text: string): void {
        this.held = this.take();
        this.held.push(text);
    }

    /** Leaves out what was typed before a question, since that may be its secret answer. */
    take(): string[] {
        const turn = this.promptTurn();
        const held = turn === this.heldAtTurn ? this.held : [];
        this.held = [];
        this.heldAtTurn = turn;
        return held;
    }

    drop(text: string): void {
        if (!text.startsWith('\x1b')) this.tornUntil = endsLine(text) ? 0 : Date.now() + PAUSE_MS;
    }

    /** Whether this goes on with a line whose start was dropped. Answers to a program's queries start with Esc. */
    continuesDropped(text: string): boolean {
        return Date.now() < this.tornUntil && !text.startsWith('\x1b');
    }
}
