// Find, and the editor's own way to open and save, are the judges of grep.
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { compilePcre } from '../../pages/regex/testing/engine';
import { changeSetOf } from '../search/bulkChanges';
import { DocumentSearch } from '../search/documentSearch';
import { iconv, open, save, shown, utf8 } from '../text/testing/files';
import { startGrep } from './testing/startGrep';

const SEED = 20_270_106;
const PIECES = ['a', 'b', 'ab', 'A', ' ', '1', 'é', 'я', '😀', '\n', '\n', '\r\n', '\r', 'x'.repeat(250)];
const PATTERNS = String.raw`a ab A é . ^ $ \b \w+ a* a\nb \n \R (a)(b)? a\Kb (?<=a)b \A. .\z (?:a|b)++ [^a]+ \X`.split(
    ' ',
);

const file = fc
    .tuple(
        fc.array(fc.constantFrom(...PIECES), { maxLength: 16 }),
        fc.constantFrom('utf-8', 'utf-16le', 'utf-32be', 'windows-1252', 'windows-1251'),
    )
    .map(([pieces, encoding]) =>
        iconv(utf8((/-(16|32)/.test(encoding) ? '\ufeff' : '') + pieces.join('')), 'utf-8', encoding),
    );
const queries = fc.record({
    pattern: fc.constantFrom(...PATTERNS),
    regex: fc.constantFrom(true, true, true, false),
    caseSensitive: fc.boolean(),
    wholeWord: fc.constantFrom(false, false, true),
    replacement: fc.constantFrom('', 'z', '[$&]', String.raw`\U$0\n`, '$2$1', 'я'),
});

it('finds what Find finds, writes what Replace all and Save write, and takes all of it back', async () => {
    const tree = Object.fromEntries(fc.sample(file, { seed: SEED, numRuns: 6 }).entries());
    const run = await startGrep(tree);
    const originals = run.contents();
    let compared = 0;

    for (const query of fc.sample(queries, { seed: SEED, numRuns: 30 })) {
        const { hits, replace } = await run.search(query.pattern, query);
        await replace(query.replacement);
        for (const name of Object.keys(tree)) {
            const opened = open(tree[name]);
            const text = opened.text.toString();
            const find = new DocumentSearch(compilePcre);
            find.edit({ from: 0, to: 0, insert: text });
            const request = { query, selection: { from: 0, to: 0 }, visible: [{ from: 0, to: text.length }] };
            let found;
            while (!found?.complete) found = find.answer({ ...request, action: null });
            const expected = found.visible.map(({ from, to }) => {
                const lines = text.slice(0, from).split('\n');
                return [lines.length, lines.at(-1).length + 1, text.slice(from, to).split('\n')[0].slice(0, 100)];
            });
            const actual = (hits[name] ?? []).map((hit) => [
                hit.line,
                hit.col,
                hit.text.slice(hit.matchStart, hit.matchEnd).slice(0, 100),
            ]);
            const context = JSON.stringify([query, shown(tree[name])]);
            expect(actual, context).toEqual(expected);
            compared += expected.length;

            const changes = changeSetOf(find.answer({ ...request, action: 'replace-all' }).edits, text.length);
            expect(run.read(name), context).toBe(shown(save(opened, [changes]).bytes ?? tree[name]));
        }
        await run.undo();
        expect(run.contents()).toEqual(originals);
    }
    expect(compared).toBeGreaterThan(300);
});
