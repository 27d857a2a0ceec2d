import { standardKeymap } from '@codemirror/commands';
import { bracketMatching, indentUnit, type Language as Grammar } from '@codemirror/language';
import { EditorState, type Extension, Prec, type Text } from '@codemirror/state';
import { EditorView, highlightActiveLine, highlightActiveLineGutter, keymap } from '@codemirror/view';
import { type Appearance, color } from '../shared/appearance';
import { codeTheme } from '../shared/codeTheme';
import { findExtension } from './find/finder';
import type { TabInfo } from './messages';
import { bracketClosing } from './typing/brackets';
import { blockOpener, blockOpenerOf, breakLine, detectIndent } from './typing/indentation';
import { lineBreakNormalizing } from './typing/input';

export interface ViewSetup {
    info: TabInfo;
    appearance: Appearance;
    grammar: Grammar | null;
    /** The file's own, if it shows one. */
    indent: string | null;
    hasLongLine: boolean;
}

/** Minified code: parsing and colouring a line past this length makes each keystroke several times slower. */
const LONG_LINE = 100_000;

/** The part of the set-up that the text decides. */
export function examine(doc: Text, info: TabInfo): Pick<ViewSetup, 'indent' | 'hasLongLine'> {
    let hasLongLine = false;
    for (let at = 0; at < doc.length && !hasLongLine; at += LONG_LINE) hasLongLine = doc.lineAt(at).length >= LONG_LINE;
    return { indent: detectIndent(doc, info), hasLongLine };
}

const editorTheme = EditorView.theme({
    // Only the pane that commands act on defines these two colours.
    '.cm-activeLine, .cm-activeLineGutter': { background: 'var(--currentLine)' },
    '.cm-activeLineGutter': { color: 'var(--currentLineNumber)' },
    '&.cm-focused .cm-matchingBracket': { background: 'none', boxShadow: `inset 0 0 0 1px ${color('faint')}` },
    '&.cm-focused .cm-nonmatchingBracket': { background: 'none' },
    '.cm-match': { background: color('match'), borderRadius: '2px' },
    '.cm-match-current': { background: color('currentMatch'), boxShadow: `0 0 0 1px ${color('cursor')}` },
});

const editing: Extension = [
    editorTheme,
    highlightActiveLine(),
    highlightActiveLineGutter(),
    bracketMatching(),
    lineBreakNormalizing,
    findExtension,
    EditorView.cursorScrollMargin.of({ x: 24, y: 24 }),
    Prec.low(keymap.of([{ key: 'Enter', run: breakLine, shift: breakLine }, ...standardKeymap])),
];

function languageSetup({ info, grammar, hasLongLine }: ViewSetup): Extension {
    if (!grammar) return [];
    const { name, language } = info;
    const highlight = info.highlight && !hasLongLine;
    const commentsAs = (commentTokens: unknown): Extension => EditorState.languageData.of(() => [{ commentTokens }]);
    const isCode = language !== 'markdown';
    return [
        // The other files of the INI family, such as .env and .conf, take `#`.
        language === 'ini' && /\.ini$/i.test(name) ? commentsAs({ line: ';' }) : [],
        highlight
            ? grammar
            : commentsAs(EditorState.create({ extensions: grammar }).languageDataAt('commentTokens', 0)[0]),
        isCode && highlight ? bracketClosing : [],
        isCode ? blockOpener.of(blockOpenerOf(language)) : [],
    ];
}

/** CodeMirror itself turns off autocorrect, capitals and spelling checks, and with those go smart quotes. */
export function viewExtensions(setup: ViewSetup): Extension {
    const { info, appearance, indent } = setup;
    return [
        editing,
        codeTheme(appearance),
        languageSetup(setup),
        indentUnit.of(indent ?? ' '.repeat(appearance.tabWidth)),
        EditorView.contentAttributes.of({ 'aria-label': `Text of ${info.name}`, tabindex: '0' }),
    ];
}
