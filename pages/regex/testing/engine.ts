import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { compileQuery } from '@text-editor/core/search/compileQuery';
import { matchesOf } from '@text-editor/core/search/pattern';
import { createExpander } from '@text-editor/core/search/replacement';
import { changeSetOf } from '@text-editor/core/search/bulkChanges';
import { editsForAll } from '@text-editor/core/search/textEdits';
import { Text } from '@codemirror/state';
import { createPcreCompiler } from '../pcre2';

const wasmPath = createRequire(import.meta.url).resolve('@stephen-riley/pcre2-wasm/dist/libpcre2.wasm');

export const compilePcre = createPcreCompiler(readFileSync(wasmPath));

export const regex = (pattern, options = {}) => ({
    pattern,
    regex: true,
    caseSensitive: true,
    wholeWord: false,
    ...options,
});

export const allMatches = (pattern, text) =>
    [...matchesOf(pattern, text)].map(({ from, to, groups }) => ({ from, to, groups: [...groups] }));

export const find = (query, text) => allMatches(compileQuery(query, compilePcre), text);

export function replaceAll(query, text) {
    const pattern = compileQuery(query, compilePcre);
    const edits = editsForAll(pattern, text, createExpander(query, pattern));
    const result = changeSetOf(edits, text.length).apply(Text.of(text.split('\n')));
    return { text: result.toString(), count: edits.inserts.length };
}
