import { indentMore } from '@codemirror/commands';
import { indentUnit } from '@codemirror/language';
import { countColumn, EditorSelection, Facet, type StateCommand, type Text } from '@codemirror/state';
import type { Language } from '@text-editor/core/text/languages';
import type { TabInfo } from '../messages';
import { inProse } from './prose';

const SAMPLE_LENGTH = 64 * 1024;
const MAKEFILE = /^(gnu)?makefile(\.|$)|\.(mk|mak)$/i;

/** The file's own step of indentation, or null if it shows none. */
export function detectIndent(doc: Text, { name, language }: Pick<TabInfo, 'name' | 'language'>): string | null {
    if (MAKEFILE.test(name)) return '\t';
    const steps = new Map<number, number>();
    let tabbed = 0;
    let spaced = 0;
    let previous = 0;
    for (const line of doc.sliceString(0, SAMPLE_LENGTH).split('\n')) {
        const depth = line.search(/[^ \t]/);
        // The stars of a block comment are aligned, not indented.
        if (depth < 0 || line[depth] === '*') continue;
        if (line[0] === '\t') {
            tabbed++;
            continue;
        }
        if (depth > 1) spaced++;
        const step = depth - previous;
        if (step >= 2 && step <= 8) steps.set(step, (steps.get(step) ?? 0) + 1);
        previous = depth;
    }
    if (tabbed > spaced && language !== 'yaml') return '\t';
    const [commonest] = [...steps].sort(([stepA, usesA], [stepB, usesB]) => usesB - usesA || stepA - stepB);
    return commonest ? ' '.repeat(commonest[0]) : null;
}

/** Matches the end of a line after which the text goes one step deeper. */
export const blockOpener = Facet.define<RegExp, RegExp | undefined>({ combine: ([opener]) => opener });

export function blockOpenerOf(language: Language): RegExp {
    return language === 'python' || language === 'yaml' ? /[([{:]$/ : /[([{]$/;
}

/** Copies the line's indentation as it is written. A grammar's idea of it would restyle the file. */
export const breakLine: StateCommand = ({ state, dispatch }) => {
    const change = state.changeByRange(({ from, to }) => {
        const line = state.doc.lineAt(from);
        const before = line.text.slice(0, from - line.from);
        const indent = /^[ \t]*/.exec(before)?.[0] ?? '';
        const opens = state.facet(blockOpener)?.test(before.slice(-1)) && !inProse(state, from);
        const start = `\n${indent}${opens ? state.facet(indentUnit) : ''}`;
        const betweenPair = opens && /\(\)|\[\]|\{\}/.test(before.slice(-1) + state.sliceDoc(to, to + 1));
        return {
            changes: { from, to, insert: betweenPair ? `${start}\n${indent}` : start },
            range: EditorSelection.cursor(from + start.length),
        };
    });
    dispatch(state.update(change, { scrollIntoView: true, userEvent: 'input' }));
    return true;
};

/** Indents the selected lines, or moves to the next stop. */
export const insertIndent: StateCommand = ({ state, dispatch }) => {
    const { empty, head } = state.selection.main;
    if (!empty) return indentMore({ state, dispatch });
    const unit = state.facet(indentUnit);
    const line = state.doc.lineAt(head);
    const column = countColumn(line.text, state.tabSize, head - line.from);
    const insert = unit.slice(column % unit.length);
    dispatch(state.update(state.replaceSelection(insert), { scrollIntoView: true, userEvent: 'input' }));
    return true;
};
