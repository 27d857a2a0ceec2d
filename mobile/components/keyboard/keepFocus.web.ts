import type { MouseEvent } from 'react';

/** A browser moves the focus on mouse down, which a tap ends with too. Only a text field may take it. */
export const keepFocus = {
    onMouseDown(event: MouseEvent): void {
        if (!(event.target instanceof HTMLInputElement)) event.preventDefault();
    },
};
