import type { Extension } from '@codemirror/state';
import {
    Decoration,
    highlightSpecialChars,
    highlightWhitespace,
    MatchDecorator,
    ViewPlugin,
    type ViewUpdate,
} from '@codemirror/view';
import { byteOfMark, codeLabel, DAMAGED_BYTE_MARK } from '@text-editor/core/text/damagedBytes';

function drawMark(codePoint: number): HTMLElement {
    const byte = byteOfMark(codePoint);
    const mark = document.createElement('span');
    mark.className = 'cm-mark';
    mark.textContent = codeLabel(codePoint);
    mark.title = `${byte === null ? 'Control character' : 'Damaged byte'} ${mark.textContent}`;
    mark.setAttribute('role', 'img');
    mark.setAttribute('aria-label', mark.title);
    return mark;
}

/** Draws damaged bytes and control characters as their codes. */
export const unprintableMarks: Extension = highlightSpecialChars({
    addSpecialChars: DAMAGED_BYTE_MARK,
    render: drawMark,
});

// No-break and wide spaces pass for plain ones, and break code.
const oddSpaces = new MatchDecorator({
    regexp: /[\u00a0\u2000-\u200a\u202f\u3000]/g,
    decoration: Decoration.mark({ class: 'cm-odd-space' }),
});

export const invisibles: Extension = [
    highlightWhitespace(),
    ViewPlugin.define(
        (view) => ({
            marks: oddSpaces.createDeco(view),
            update(update: ViewUpdate) {
                this.marks = oddSpaces.updateDeco(update, this.marks);
            },
        }),
        { decorations: ({ marks }) => marks },
    ),
];
