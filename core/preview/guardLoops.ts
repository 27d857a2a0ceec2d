import type { Node, Program } from 'acorn';
import { loadScriptParser, loadScriptWalker } from './loadParsers.cjs';
import { LOOP_CHECK } from './previewService';

/** A longer script is a library, and too slow to parse on a phone. */
const MAX_GUARDED_LENGTH = 80_000;
// With its own `else`, it can stand before any statement without changing what a later `else` belongs to.
const GUARD = ` if(globalThis.${LOOP_CHECK}?.());else `;

function parsed(script: string, sourceType: 'script' | 'module'): Program | null {
    try {
        return loadScriptParser()(script, { ecmaVersion: 'latest', sourceType });
    } catch {
        return null;
    }
}

/** A half-typed loop often never ends, and the browser may run the preview on the editor's own thread. */
export function guardLoops(script: string): string {
    if (script.length > MAX_GUARDED_LENGTH || !/\b(?:for|while)\b/.test(script)) return script;
    const program = parsed(script, 'script') ?? parsed(script, 'module');
    if (!program) return script;
    const starts = [0];
    const note = ({ body }: { body: Node }): void => void starts.push(body.start);
    loadScriptWalker()(program, {
        WhileStatement: note,
        DoWhileStatement: note,
        ForStatement: note,
        ForOfStatement: note,
    });
    starts.sort((one, other) => one - other);
    return starts.map((start, index) => script.slice(start, starts[index + 1])).join(GUARD);
}
