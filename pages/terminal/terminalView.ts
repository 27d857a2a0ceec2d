import type { TerminalSize } from '@text-editor/core/sources/remoteFs';
import { FitAddon } from '@xterm/addon-fit';
import { Unicode11Addon } from '@xterm/addon-unicode11';
import { Terminal } from '@xterm/xterm';
import { createElement, type Point, screenOf } from './grid';
import { Keyboard, type StickyModifiers } from './input/keyboard';
import { attachLinks } from './links';
import type { Send, TapTarget, TerminalSetup } from './messages';
import { OutputFeed } from './outputFeed';
import { watchGestures, type Zoom } from './touch/gestures';
import { Scroller } from './touch/scroller';
import { TouchSelection } from './touch/selection';

const SCROLLBACK_LINES = 5000;

/** Anything smaller is a page out of sight, or on its way there. */
const MIN_SIZE: TerminalSize = { cols: 3, rows: 2 };

/** What the terminals of a page share. */
export interface Surroundings {
    send: Send;
    modifiers: StickyModifiers;
    zoom: Zoom;
    /** Reports a change of size now, if one is waiting. */
    settleSize(): void;
}

/** One shell's screen, and the ways of talking to it. */
export class TerminalView {
    readonly terminal: Terminal;
    readonly keyboard: Keyboard;
    readonly output: OutputFeed;
    private readonly element = createElement('div', 'view', document.body);
    private readonly fitAddon = new FitAddon();
    private readonly scroller: Scroller;
    private readonly selection: TouchSelection;
    private attached = false;

    constructor(
        private readonly id: string,
        { colors, fontSize }: TerminalSetup,
        private readonly surroundings: Surroundings,
    ) {
        const { send, modifiers, zoom } = surroundings;
        const terminal = new Terminal({
            // For the widths of Unicode 11, where emoji take two cells.
            allowProposedApi: true,
            fontFamily: getComputedStyle(document.body).fontFamily,
            fontSize,
            theme: colors,
            scrollback: SCROLLBACK_LINES,
            scrollOnUserInput: false,
            altClickMovesCursor: false,
            macOptionClickForcesSelection: true,
            logLevel: 'off',
        });
        this.terminal = terminal;
        terminal.loadAddon(this.fitAddon);
        terminal.loadAddon(new Unicode11Addon());
        terminal.unicode.activeVersion = '11';
        terminal.open(this.element);

        this.output = new OutputFeed(terminal, (byteCount) => send({ type: 'parsed', id, byteCount }));
        this.keyboard = new Keyboard({ id, terminal, modifiers, send, onInput: (data) => this.typed(data) });
        this.scroller = new Scroller(terminal);
        this.selection = new TouchSelection(terminal, send);

        // Answers to the server's queries, and reports of the mouse.
        terminal.onData((data) => data && !this.output.replaying && send({ type: 'input', id, data }));
        terminal.onBinary((data) => send({ type: 'input', id, data, binary: true }));

        const open = (target: TapTarget): void => send({ type: 'open', id, target });
        const targetAt = attachLinks(terminal, open);
        const tap = (point: Point): void => {
            const target = targetAt(point);
            if (target) open(target);
            else this.click(point);
        };
        watchGestures(terminal.element!, { scroller: this.scroller, selection: this.selection, zoom, tap });
    }

    get hasFocus(): boolean {
        return document.activeElement === this.terminal.textarea;
    }

    update({ shownId }: TerminalSetup): void {
        const shown = shownId === this.id;
        this.element.classList.toggle('shown', shown);
        if (!shown) this.leaveAlone();
    }

    /** Takes the size that fits. Out of sight it keeps the one that it has, or starts with `fallback`. */
    fit(fallback: TerminalSize | null): void {
        const proposed = this.element.clientHeight > 0 ? this.fitAddon.proposeDimensions() : undefined;
        const measured = proposed && proposed.cols >= MIN_SIZE.cols && proposed.rows >= MIN_SIZE.rows;
        const size = measured ? proposed : this.attached ? null : fallback;
        const { terminal } = this;
        if (!size || (this.attached && size.cols === terminal.cols && size.rows === terminal.rows)) return;
        terminal.resize(size.cols, size.rows);
        this.surroundings.send({ type: this.attached ? 'resize' : 'attach', id: this.id, size });
        this.attached = true;
    }

    dispose(): void {
        this.scroller.stop();
        this.terminal.dispose();
        this.element.remove();
    }

    private leaveAlone(): void {
        this.scroller.stop();
        this.selection.dismiss();
    }

    private typed(data: string): void {
        this.surroundings.settleSize();
        this.surroundings.send({ type: 'input', id: this.id, data });
        this.leaveAlone();
        this.terminal.scrollToBottom();
    }

    /** xterm.js takes the focus, and reports the click to a program that asked for the mouse. */
    private click(point: Point): void {
        const screen = screenOf(this.terminal);
        screen.dispatchEvent(new MouseEvent('mousedown', { ...point, buttons: 1, bubbles: true }));
        screen.dispatchEvent(new MouseEvent('mouseup', { ...point, bubbles: true }));
    }
}
