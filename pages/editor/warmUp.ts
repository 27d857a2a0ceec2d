import { EditorView } from '@codemirror/view';
import type { Appearance } from '../shared/appearance';
import { viewExtensions } from './viewSetup';

/** Draws and drops a view, so that the first file need not wait for the code to compile and the font to unpack. */
export function warmUp(appearance: Appearance): void {
    const info = { id: '', name: '', language: 'plain', highlight: true } as const;
    const extensions = viewExtensions({ info, appearance, grammar: null, indent: null, hasLongLine: false });
    const view = new EditorView({ parent: document.body, doc: 'a\n b', extensions });
    view.coordsAtPos(0);
    view.destroy();
}
