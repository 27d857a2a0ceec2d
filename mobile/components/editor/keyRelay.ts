import type { HeldKey } from '@text-editor/pages/editor/messages';
import { type KeyPress, type Shortcut, type ShortcutId, typedText } from '@text-editor/pages/shared/shortcuts';
import { typeCharacter } from '@/components/terminal/input';
import { useTerminalPane } from '@/components/terminal/paneState';
import { useOverlays } from '@/components/ui/overlay/overlayStack';
import type { EditorHandle } from './editorHandle';

export const covered = (): boolean => useOverlays.getState().overlays.length > 0;
const asking = (): boolean => covered() && !useOverlays.getState().checking;

function untilDoneOrAsking(action: Promise<unknown>): Promise<void> {
    return new Promise((resolve) => {
        const finish = (): void => {
            unsubscribe();
            resolve();
        };
        const unsubscribe = useOverlays.subscribe(() => asking() && finish());
        if (asking()) finish();
        else void action.then(finish);
    });
}

function pressInField(field: HTMLInputElement, press: KeyPress): void {
    const text = typedText(press);
    if (text) document.execCommand('insertText', false, text);
    else if (press.key === 'Backspace') document.execCommand('delete');
    else if (press.key === 'a' && (press.ctrlKey || press.metaKey)) field.select();
    else field.dispatchEvent(new KeyboardEvent('keydown', { ...press, bubbles: true, cancelable: true }));
}

function pressInTerminal(press: KeyPress): void {
    const { handle, composing } = useTerminalPane.getState();
    const text = typedText(press);
    if (text && handle) typeCharacter(handle, text);
    else if (!composing && (press.key === 'Enter' || press.key === 'Backspace')) handle?.press(press.key);
}

/**
 * In a browser, the focus takes a moment to pass between the editor page and the screen around it. Keys pressed
 * meanwhile wait here, and then go in their order to where the focus has arrived.
 */
export class KeyRelay {
    private busy = false;
    /** Oldest first. A key is `unsure` while an older one may be on its way from the page. */
    private readonly queue: { press: KeyPress; at: number; unsure: boolean }[] = [];
    private action: Promise<unknown> | null = null;
    private serial = 0;
    private wake?: () => void;

    constructor(
        private readonly editor: EditorHandle,
        private readonly shortcutHere: (press: KeyPress) => Shortcut | undefined,
        private readonly run: (id: ShortcutId) => Promise<unknown>,
    ) {}

    /** A key pressed on the screen now would overtake others, or land in a dialog that is about to close. */
    get holding(): boolean {
        return this.busy || (this.action !== null && !asking());
    }

    fromPage({ press, at, serial }: HeldKey): void {
        this.serial = serial;
        this.fromTerminal({ press, at });
    }

    fromTerminal({ press, at }: Omit<HeldKey, 'serial'>): void {
        this.queue.push({ press, at, unsure: false });
        this.queue.sort((a, b) => a.at - b.at);
        this.wake?.();
        void this.drain();
    }

    fromScreen(press: KeyPress): void {
        this.queue.push({ press, at: Date.now(), unsure: true });
        void this.drain();
    }

    private async drain(): Promise<void> {
        if (this.busy) return;
        this.busy = true;
        try {
            do {
                while (this.queue[0]?.unsure === false) await this.deliver(this.queue.shift()!.press);
                // Keys go on reaching the page until the focus has moved, so ask for them only then.
                if (this.action) await untilDoneOrAsking(this.action);
                await this.catchUp();
            } while (this.queue.length > 0);
        } finally {
            this.busy = false;
            if (!this.action) this.release();
        }
    }

    private release(): void {
        this.editor.keys.release(this.serial);
        useTerminalPane.setState({ keysInTransit: false });
    }

    /** Ends early if a key comes from the page, so that it does not wait for the round trip. */
    private catchUp(): Promise<void> {
        const waiting = [...this.queue];
        return new Promise((resolve) => {
            this.wake = resolve;
            void this.editor.keys.flush().then(() => {
                for (const key of waiting) key.unsure = false;
                resolve();
            });
        });
    }

    private async deliver(press: KeyPress): Promise<void> {
        if (this.action) await untilDoneOrAsking(this.action);
        const shortcut = this.shortcutHere(press);
        const focused = document.activeElement;
        if (shortcut) {
            // A replacement that is still being worked out is the step to undo.
            if (shortcut.id === 'undo' || shortcut.id === 'redo') await this.editor.settle();
            this.start(shortcut);
        } else if (focused instanceof HTMLInputElement) pressInField(focused, press);
        else if (useTerminalPane.getState().side === 'terminal') pressInTerminal(press);
        else if (!covered()) this.editor.keys.press(press);
    }

    start({ id, movesFocus }: Shortcut): void {
        if (id === 'switchToTerminal') useTerminalPane.setState({ keysInTransit: true });
        const done = this.run(id);
        if (movesFocus) this.waitFor(done);
    }

    /** Holds keys back until something that moves the focus is done. */
    waitFor(done: Promise<unknown>): void {
        this.editor.keys.hold();
        this.action = done;
        void done.then(() => {
            if (this.action === done) this.action = null;
            return this.drain();
        });
        void this.drain();
    }
}
