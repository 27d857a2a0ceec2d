import { onPcre } from '@text-editor/core/search/compileQuery';
import { describe, expect, test } from 'vitest';
import cases from './fixtures/perlCases.json';
import { allMatches, compilePcre, find, regex, replaceAll } from './testing/engine';

/** The cases that differ from Perl 5.36. The manual lists each difference. */
const DIFFERENCES = {
    m079: 'the (?a) flag',
    m092: 'lookbehind of varying length',
    m093: 'lookbehind of varying length',
    m133: 'Unicode blocks',
    m141: 'combining marks in \\w',
    m150: 'one letter that folds to two',
};

const queryOf = ({ pattern, flags, replacement = '' }) => regex(pattern, { caseSensitive: flags !== 'i', replacement });

describe.each([
    ['as the editor runs them', find],
    ['on PCRE2 alone', (query, text) => allMatches(onPcre(query, compilePcre), text)],
])("Perl's matches, %s", (_, run) => {
    for (const { id, subject, matches, error, ...rest } of cases.match) {
        (id in DIFFERENCES ? test.fails : test)(`${id} ${rest.pattern}`, () => {
            if (error) return expect(() => run(queryOf(rest), subject)).toThrow(/^Invalid pattern: \S/);
            const expected = matches.map((spans) => ({
                from: spans[0][0],
                to: spans[0][1],
                groups: spans.map((span) => (span ? subject.slice(...span) : undefined)),
            }));
            expect(run(queryOf(rest), subject)).toEqual(expected);
        });
    }
});

test.each(cases.replace)("Perl's replacement $id", ({ subject, expected, count, ...rest }) => {
    expect(replaceAll(queryOf(rest), subject)).toEqual({ text: expected, count });
});
