// Runs inside the worker, where a pattern that never ends can be stopped.
import { Failure, messageOf } from '../failure';
import { changeSetOf } from '../search/bulkChanges';
import { compileQuery } from '../search/compileQuery';
import type { Pattern, PcreCompiler } from '../search/pattern';
import { createExpander } from '../search/replacement';
import type { SearchQuery } from '../search/searchQuery';
import { type EditList, editsForAll } from '../search/textEdits';
import { decodeFile, type DecodeOptions, decodeText } from '../text/decodeFile';
import type { Encoding } from '../text/encodings';
import { assertEncodingIsSure, assertIsAsGuessed, otherReadings } from './doubtfulEncoding';
import { editedBytes } from './editedBytes';
import type { GrepHit } from './grepService';
import { hitsIn } from './hits';

/** An open document's text, or a file that takes up the next `size` of the job's bytes. */
export type Subject = { text: string } | { size: number; options: DecodeOptions };

export type Finding = { index: number } & ({ hits: GrepHit[]; encoding?: Encoding } | { problem: string });

/** Says nothing of a subject without matches, and stops at `limit` hits in all. */
export function searchFiles(
    { query, subjects, bytes, limit }: { query: SearchQuery; subjects: Subject[]; bytes: Uint8Array; limit: number },
    compilePcre: PcreCompiler,
): Finding[] {
    const pattern = compileQuery(query, compilePcre);
    const findings: Finding[] = [];
    const find = (text: string): GrepHit[] => hitsIn(text, pattern, limit);
    let offset = 0;
    for (const [index, subject] of subjects.entries()) {
        if (limit <= 0) break;
        try {
            const { hits, ...format } =
                'text' in subject
                    ? { hits: find(subject.text) }
                    : searchBytes(bytes.subarray(offset, (offset += subject.size)), subject.options, query, find);
            if (hits.length > 0) findings.push({ index, hits, ...format });
            limit -= hits.length;
        } catch (error) {
            findings.push({ index, problem: messageOf(error) });
        }
    }
    return findings;
}

function searchBytes(
    bytes: Uint8Array,
    options: DecodeOptions,
    { pattern }: SearchQuery,
    find: (text: string) => GrepHit[],
): { hits: GrepHit[]; encoding: Encoding } {
    const { text, encoding, notice } = decodeText(bytes, options);
    const hits = find(text);
    if (hits.length > 0 || options.chosen) return { hits, encoding };
    for (const chosen of otherReadings(bytes, notice, pattern)) {
        const found = find(decodeText(bytes, { ...options, chosen }).text);
        if (found.length > 0) return { hits: found, encoding: chosen };
    }
    return { hits, encoding };
}

/** Only the first `count` matches are replaced: the cap may have kept the rest from being listed. */
interface Replacing {
    query: SearchQuery;
    count: number;
}

export function editsInText({ query, count, text }: Replacing & { text: string }, compilePcre: PcreCompiler): EditList {
    const pattern = compileQuery(query, compilePcre);
    let left = count;
    const listed: Pattern = { ...pattern, next: (...args) => (left-- > 0 ? pattern.next(...args) : null) };
    const edits = editsForAll(listed, text, createExpander(query, pattern));
    if (edits.inserts.length < count) throw new Failure('other', 'Its matches are not those that were listed');
    return edits;
}

/** `encoding` is the one that the search read it in, whatever the settings say by now. */
export function replaceInFile(
    {
        bytes,
        options,
        encoding,
        ...replacing
    }: Replacing & { bytes: Uint8Array; options: DecodeOptions; encoding?: Encoding },
    compilePcre: PcreCompiler,
): { bytes: Uint8Array } {
    let file = decodeFile(bytes, options);
    if (encoding) assertIsAsGuessed(file, encoding);
    if (encoding && encoding !== file.format.encoding) file = decodeFile(bytes, { ...options, chosen: encoding });
    const edits = editsInText({ ...replacing, text: file.text.toString() }, compilePcre);
    const changes = changeSetOf(edits, file.text.length);
    const edited = editedBytes(file, changes);
    assertEncodingIsSure(file, changes, edits.inserts);
    return { bytes: edited };
}
