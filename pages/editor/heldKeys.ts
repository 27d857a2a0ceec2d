import { type KeyPress, pressOf } from '../shared/shortcuts';
import type { Send } from './messages';

/** Passes keys to the app, unused, from a shortcut that moves the focus until the app has caught up with them. */
export class HeldKeys {
    active = false;
    private serial = 0;

    constructor(private readonly send: Send) {}

    hold(press: KeyPress): void {
        this.active = true;
        this.send({ type: 'heldKey', key: { press: pressOf(press), at: Date.now(), serial: ++this.serial } });
    }

    /** A later key is still on its way to the app, which will release again after it. */
    release(serial: number): void {
        if (serial === this.serial) this.active = false;
    }
}
