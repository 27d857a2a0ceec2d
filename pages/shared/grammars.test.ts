import { EditorState } from '@codemirror/state';
import { highlightTree } from '@lezer/highlight';
import { LANGUAGES } from '@text-editor/core/text/languages';
import { expect, it } from 'vitest';
import { loadGrammar } from './grammars';
import { highlightStyle } from './highlightStyle';

const SAMPLES = {
    cpp: 'int main() { return 0; }',
    css: 'a { margin: 4px }',
    dockerfile: 'FROM debian\nENV A="b"',
    html: '<a href="b">c</a>',
    ini: '[main]\nport=80',
    java: 'class A { int b = 1; }',
    javascript: 'const a = <b c="d" />;',
    json: '{"a": 1}',
    markdown: '# A\n`b`',
    nginx: 'server { listen 80; }',
    perl: 'my $a = "b";',
    php: '<?php echo "a";',
    python: 'def a(): return 1',
    ruby: 'def a; "b"; end',
    shell: 'if true; then echo "a"; fi',
    sql: "select 'a' from b",
    toml: '[a]\nb = "c"',
    typescript: 'const a = <number>b;',
    xml: '<a b="c"/>',
    yaml: 'a: "b"',
};

const errorsIn = (grammar, text) => grammar.parser.parse(text).toString().includes('⚠');

it.each(LANGUAGES.filter((language) => language !== 'plain'))('%s is coloured and has comments', async (language) => {
    const grammar = await loadGrammar(language, 'file');
    const styles = new Set();
    highlightTree(grammar.parser.parse(SAMPLES[language]), highlightStyle, (_from, _to, style) => styles.add(style));
    expect(styles.size).toBeGreaterThan(1);
    expect(errorsIn(grammar, SAMPLES[language])).toBe(false);
    const comments = EditorState.create({ extensions: grammar }).languageDataAt('commentTokens', 0);
    expect(comments.length > 0).toBe(language !== 'json');
});

it('reads tags in a .tsx file', async () => {
    expect(errorsIn(await loadGrammar('typescript', 'App.TSX'), 'const a: B = <c d="e" />;')).toBe(false);
});
