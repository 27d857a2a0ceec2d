import { closeBrackets, closeBracketsKeymap } from '@codemirror/autocomplete';
import type { CommentTokens } from '@codemirror/commands';
import { syntaxTree } from '@codemirror/language';
import type { EditorState, Extension } from '@codemirror/state';
import { EditorView, keymap } from '@codemirror/view';

/** Code holds prose in its comments, and in markup outside scripts and styles. */
function inProse(state: EditorState, position: number): boolean {
    const [comments] = state.languageDataAt<CommentTokens>('commentTokens', position);
    return (
        comments?.block?.open === '<!--' || /comment|JSXText/i.test(syntaxTree(state).resolveInner(position, -1).name)
    );
}

export const bracketClosing: Extension = [
    EditorView.inputHandler.of((view, from, _to, text, asTyped) => {
        if (!/^[([{'"`]$/.test(text) || !inProse(view.state, from)) return false;
        view.dispatch(asTyped());
        return true;
    }),
    closeBrackets(),
    keymap.of(closeBracketsKeymap),
];
