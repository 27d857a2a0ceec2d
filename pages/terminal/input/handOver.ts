import { pressOf } from '../../shared/shortcuts';
import type { Send } from '../messages';

/** From Ctrl+` until the focus has left, keys still come to this page. They are the editor's, and go to the app. */
export class HandOver {
    active = false;

    constructor(send: Send) {
        const pass = (event: KeyboardEvent): void => {
            if (!this.active) return;
            event.stopPropagation();
            event.preventDefault();
            send({ type: 'editorKey', press: pressOf(event), at: Date.now() });
        };
        window.addEventListener('keydown', pass, true);
    }
}
