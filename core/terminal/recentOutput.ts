import { latin1fromString, latin1toString } from '@exodus/bytes/single-byte.js';
import { joinBytes } from '../text/bytes';
import type { TerminalOutput } from './terminalService';

type Marks = TerminalOutput['marks'];

const ESCAPE = 0x1b;
const LINE_FEED = 0x0a;
const BLOCK_SIZE = 16 * 1024;

/** Cursor keys, wrapping, the cursor, the alternate screen, the mouse, focus events and bracketed paste. */
const LASTING_MODES = new Set([1, 7, 25, 47, 1047, 1049, 1000, 1002, 1003, 1004, 1006, 2004].map(String));

/** The end of a terminal's output, within a limit. It starts on a new line, in the modes that were set before it. */
export class RecentOutput {
    /** Whether the start has been dropped. */
    cut = false;
    private readonly blocks: Uint8Array[] = [];
    private filling = new Uint8Array(BLOCK_SIZE);
    private filled = 0;
    private total = 0;
    /** Placed from the start of all output. */
    private marks: Marks = [];
    private readonly modes = new Map<string, string>();
    /** The last bytes dropped, which may begin a sequence. */
    private droppedEnd = '';

    constructor(private readonly limit: number) {}

    add(bytes: Uint8Array, marks: Marks): void {
        for (const { at, mark } of marks) this.marks.push({ at: this.total + at, mark });
        this.total += bytes.length;
        for (let at = 0; at < bytes.length;) {
            const piece = bytes.subarray(at, at + BLOCK_SIZE - this.filled);
            this.filling.set(piece, this.filled);
            this.filled += piece.length;
            at += piece.length;
            if (this.filled === BLOCK_SIZE) this.nextBlock();
        }
    }

    read(): Uint8Array {
        const bytes = joinBytes([...this.blocks, this.filling.slice(0, this.filled)]);
        if (!this.cut) return bytes;
        const lineStart = bytes.subarray(0, BLOCK_SIZE).indexOf(LINE_FEED) + 1;
        this.noteModes(bytes.subarray(0, lineStart));
        const modes = [...this.modes].map(([mode, setting]) => `\x1b[?${mode}${setting}`);
        return joinBytes([latin1fromString(modes.join('')), bytes.subarray(lineStart)]);
    }

    /** Placed from the start of the last `size` bytes. */
    marksIn(size: number): Marks {
        return this.marks.map(({ at, mark }) => ({ at: at - (this.total - size), mark })).filter(({ at }) => at >= 0);
    }

    private nextBlock(): void {
        this.blocks.push(this.filling);
        this.filling = new Uint8Array(BLOCK_SIZE);
        this.filled = 0;
        if (this.blocks.length * BLOCK_SIZE < this.limit) return;
        this.cut = true;
        this.marks = this.marks.filter(({ at }) => at >= this.total - this.limit);
        this.droppedEnd = this.noteModes(this.blocks.shift()!);
    }

    /** Returns the end of the text, if a sequence could go on from it. */
    private noteModes(bytes: Uint8Array): string {
        if (!this.droppedEnd.includes('\x1b') && !bytes.includes(ESCAPE)) return '';
        const text = this.droppedEnd + latin1toString(bytes);
        // eslint-disable-next-line no-control-regex
        for (const [, modes, setting] of text.matchAll(/\x1b(?:c|\[!p|\[\?([\d;]+)([hl]))/g)) {
            if (!modes) this.modes.clear();
            for (const mode of modes?.split(';').filter((each) => LASTING_MODES.has(each)) ?? []) {
                // The latest goes last, since the mouse modes replace one another.
                this.modes.delete(mode);
                this.modes.set(mode, setting!);
            }
        }
        return text.slice(-32);
    }
}
