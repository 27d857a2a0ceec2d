import { compileQuery } from '@text-editor/core/search/compileQuery';
import { createExpander } from '@text-editor/core/search/replacement';
import { editsForAll } from '@text-editor/core/search/textEdits';
import { expect, test } from 'vitest';
import { compilePcre, find, regex, replaceAll } from './testing/engine';

const found = (query, text) => find(query, text).map(({ groups }) => groups[0]);

test('with Regex off, the query and the replacement are plain text', () => {
    const query = regex('a.(b)\\', { regex: false, replacement: '$1\\n$&' });
    expect(replaceAll(query, 'a.(b)\\ axb').text).toBe('$1\\n$& axb');
});

test.each([
    ['cat', 'cat cats écat cat_ cat\u0301 (cat)', 2],
    ['\\$id', '$id $ids a$id', 2],
    ['ab|abc', 'abc', 1],
    ['(?x) c a t # comment', 'cat cats', 1],
    ['\\Qc.t', 'c.t c.ts', 1],
])('Whole word: %s', (pattern, text, count) => {
    expect(find(regex(pattern, { wholeWord: true }), text)).toHaveLength(count);
});

test.each([
    ['a)(b', /unmatched closing parenthesis/],
    ['\\C', /split a character/],
    ['(?=ab\\K)', /not allowed in a lookahead/],
    ['(a+)+$', /takes too long/],
])('%s is refused with its cause', (pattern, message) => {
    expect(() => find(regex(pattern, { wholeWord: pattern === 'a)(b' }), `${'a'.repeat(40)}b`)).toThrow(message);
});

test('properties can be negated and stand in a class', () => {
    expect(found(regex('\\P{Han}+'), '日本ab語')).toEqual(['ab']);
    expect(found(regex('[\\p{Greek}\\d-]+'), 'a α-1 b')).toEqual(['α-1']);
    expect(found(regex('[^\\p{^Cyrillic}]+'), 'hi мир')).toEqual(['мир']);
});

test('PCRE2 takes half a surrogate pair, and a text larger than its first memory', () => {
    expect(found(regex('x\\K.'), 'x\ud83dx\ude00')).toEqual(['\ud83d', '\ude00']);
    expect(find(regex('x\\Ky'), `${'a'.repeat(12_000_000)}xy`)).toMatchObject([{ from: 12_000_001 }]);
});

test('patterns that share the engine can take turns', () => {
    const [first, second] = ['a\\K.', 'b\\K.'].map((pattern) => compileQuery(regex(pattern), compilePcre));
    expect([first.next('a1', null), second.next('b2', null), first.next('a3', null)].map((m) => m.groups[0])).toEqual([
        '1',
        '2',
        '3',
    ]);
});

test.each([
    ['(a)', '$12|${1}2|$0|${none}', '|a2|a|'],
    ['(?<n>x)|(?<n>a)', '${n}', 'a'],
    ['a', '$ $x $$ \\', '$ $x $$ \\'],
    ['(x?)a', '\\u$1b\\r\\nc\\rd', 'B\nc\nd'],
])('%s replaced with %s', (pattern, replacement, expected) => {
    expect(replaceAll(regex(pattern, { replacement }), 'a').text).toBe(expected);
});

test('an edit leaves out what stays the same, but never half a character', () => {
    const editsOf = (pattern, replacement, text) => {
        const query = regex(pattern, { replacement });
        const compiled = compileQuery(query, compilePcre);
        return editsForAll(compiled, text, createExpander(query, compiled));
    };
    expect(editsOf('(\\w+)\\n', '$1;\\n', 'ab\n')).toEqual({ offsets: [2, 2], inserts: [';'] });
    expect(editsOf('😀', '😎', '😀')).toEqual({ offsets: [0, 2], inserts: ['😎'] });
    expect(editsOf('\\x{1F600}', '\\x{1FA00}', '😀')).toEqual({ offsets: [0, 2], inserts: ['\u{1fa00}'] });
});

test('Replace all refuses a bad character code, too many matches and too much growth', () => {
    expect(() => replaceAll(regex('a', { replacement: '\\x{D800}' }), 'a')).toThrow(/not a character/);
    expect(() => replaceAll(regex('a', { replacement: 'b' }), 'a'.repeat(1_000_001))).toThrow(/1,000,000 matches/);
    expect(() => replaceAll(regex('a', { replacement: 'b'.repeat(10_000) }), 'a'.repeat(6000))).toThrow(/50 MB/);
});
