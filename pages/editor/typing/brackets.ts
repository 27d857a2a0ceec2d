import { closeBrackets, closeBracketsKeymap } from '@codemirror/autocomplete';
import type { Extension } from '@codemirror/state';
import { EditorView, keymap } from '@codemirror/view';
import { inProse } from './prose';

export const bracketClosing: Extension = [
    EditorView.inputHandler.of((view, from, _to, text, asTyped) => {
        if (!/^[([{'"`]$/.test(text) || !inProse(view.state, from)) return false;
        view.dispatch(asTyped());
        return true;
    }),
    closeBrackets(),
    keymap.of(closeBracketsKeymap),
];
