import { StateEffect, StateField } from '@codemirror/state';
import { Decoration, type DecorationSet, EditorView } from '@codemirror/view';

export const showHighlights = StateEffect.define<DecorationSet>();

export const matchMark = Decoration.mark({ class: 'cm-match' });
export const currentMark = Decoration.mark({ class: 'cm-match cm-match-current' });

export const highlights = StateField.define<DecorationSet>({
    create: () => Decoration.none,
    update: (marks, { effects, changes }) =>
        effects.find((effect) => effect.is(showHighlights))?.value ?? marks.map(changes),
    provide: (field) => EditorView.decorations.from(field),
});
