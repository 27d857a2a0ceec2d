import { Unicode11Addon } from '@xterm/addon-unicode11';
import type { IUnicodeVersionProvider, Terminal } from '@xterm/xterm';
import './overlay.css';

/** xterm.js does not say how wide a character is, but its addon hands the table to whatever activates it. */
let widths: IUnicodeVersionProvider;
const unicode = { register: (provider: IUnicodeVersionProvider) => void (widths = provider) };
new Unicode11Addon().activate({ unicode } as Terminal);

/** Lays guessed characters over the cells from the cursor to the end of its row. */
export function drawGuesses(overlay: HTMLElement, terminal: Terminal, guesses: string[]): void {
    const { cols, rows, options, buffer } = terminal;
    const { cursorX, cursorY, baseY, viewportY } = buffer.active;
    const row = baseY + cursorY - viewportY;
    if (guesses.length === 0 || row >= rows) return overlay.remove();

    let column = cursorX;
    const cells = guesses.flatMap((character) => {
        const width = widths.wcwidth(character.codePointAt(0)!);
        column += width;
        if (column > cols) return [];
        const cell = document.createElement('span');
        cell.textContent = character;
        cell.style.width = `${(100 * width) / cols}%`;
        return cell;
    });
    overlay.replaceChildren(...cells);
    overlay.style.setProperty('--echo-background', options.theme?.background ?? '#000');
    overlay.style.setProperty('--echo-cursor', options.theme?.cursor ?? '#fff');
    Object.assign(overlay.style, {
        left: `${(100 * cursorX) / cols}%`,
        top: `${(100 * row) / rows}%`,
        height: `${100 / rows}%`,
        color: options.theme?.foreground ?? '#fff',
        fontFamily: options.fontFamily,
        fontSize: `${options.fontSize}px`,
    });
    if (!overlay.isConnected) terminal.element?.querySelector('.xterm-screen')?.prepend(overlay);
}
