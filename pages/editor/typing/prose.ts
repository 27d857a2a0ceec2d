import type { CommentTokens } from '@codemirror/commands';
import { syntaxTree } from '@codemirror/language';
import type { EditorState } from '@codemirror/state';

/** Code holds prose in its comments, and in markup outside scripts and styles. */
export function inProse(state: EditorState, position: number): boolean {
    const [comments] = state.languageDataAt<CommentTokens>('commentTokens', position);
    return (
        comments?.block?.open === '<!--' || /comment|JSXText/i.test(syntaxTree(state).resolveInner(position, -1).name)
    );
}
