import { EditorView } from '@codemirror/view';
import type { Appearance } from '../shared/appearance';
import { loadGrammar } from '../shared/grammars';
import { viewExtensions } from './viewSetup';

const SAMPLE = 'function f(a) {\n    if (a.b > 1) return "c"; // d\n}\n'.repeat(40);

/** Draws and drops a view, so that the first file need not wait for the code to compile and the font to unpack. */
export async function warmUp(appearance: Appearance): Promise<void> {
    const info = { id: '', name: '', language: 'javascript', highlight: true } as const;
    // Most grammars share one parser and one highlighter, so any of them serves.
    const grammar = await loadGrammar(info.language, info.name);
    const extensions = viewExtensions({ info, appearance, grammar, indent: null, hasLongLine: false });
    const view = new EditorView({ parent: document.body, doc: SAMPLE, extensions });
    view.coordsAtPos(0);
    view.destroy();
}
