// PCRE2 is the judge of every pattern that runs on RegExp.
import { compileQuery, onPcre } from '@text-editor/core/search/compileQuery';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { allMatches, compilePcre, regex } from './testing/engine';

const SEED = 20_270_106;

const LETTERS = [...'aabbAB01_ -.]{:\n\n\t\réÉßẞſKksσςΣİıi٣²日\u3000\u00a0\u0085\u180e\u2028\ufeff\u0301😀𠮷'];
const ATOMS =
    String.raw`a a b A k s i ß σ é 😀 0 _ - ] } { . . \. \- \n \t \r \x41 \x{e9} \d \D \w \W \s \S \h \H ^ $ \b \b
    [ab] [^a] [a-z] [^a-z] [\w.] [\w-.] [^\s] [\d\h] []a] [^]] [a-] [-a] [+--] [^\n] [α-ω] [😀-😎] [.:] [^\w\n]`.split(
        /\s+/,
    );
const QUANTIFIERS = ['', '', '', '', '*', '+', '?', '*?', '+?', '??', '{2}', '{0}', '{1,2}', '{,2}', '{2,}', '{1,2}?'];
const OPENINGS = ['(', '(', '(?:', '(?:', '(?<n>', '(?=', '(?!', '(?<=', '(?<!'];

const joined = (part, constraints, separator = '') => fc.array(part, constraints).map((parts) => parts.join(separator));
const oneOf = (choices) => fc.constantFrom(...choices);

const { wellFormed } = fc.letrec((tie) => ({
    wellFormed: joined(joined(tie('term'), { minLength: 1, maxLength: 3 }), { minLength: 1, maxLength: 2 }, '|'),
    term: fc.tuple(tie('atom'), oneOf(QUANTIFIERS)).map((parts) => parts.join('')),
    atom: fc.oneof({ maxDepth: 2 }, { arbitrary: oneOf(ATOMS), weight: 4 }, { arbitrary: tie('group'), weight: 1 }),
    group: fc.tuple(oneOf(OPENINGS), tie('wellFormed')).map(([opening, body]) => `${opening}${body})`),
}));
const noise = joined(oneOf([...'aab12,,[[]]^-:.=(){}|?*+\\\\$<>!dwxQE']), { minLength: 1, maxLength: 7 });
const texts = fc.array(joined(oneOf(LETTERS), { maxLength: 24, size: 'max' }), { minLength: 6, maxLength: 6 });

class NeedsPcre extends Error {}

/** Null for a query that RegExp does not run. */
function onRegExp(query) {
    try {
        return compileQuery(query, () => {
            throw new NeedsPcre();
        });
    } catch (error) {
        if (error instanceof NeedsPcre || query.pattern.includes('\\C')) return null;
        throw error;
    }
}

test.each([
    ['well-formed patterns', wellFormed, true],
    ['jumbles of syntax', noise, true],
    ['plain text', fc.oneof(noise, joined(oneOf(LETTERS), { minLength: 1, maxLength: 2 })), false],
])('RegExp agrees with PCRE2 on %s', (_, patterns, isRegex) => {
    fc.assert(
        fc.property(patterns, fc.boolean(), fc.boolean(), texts, (pattern, caseSensitive, wholeWord, subjects) => {
            const query = regex(pattern, { regex: isRegex, caseSensitive, wholeWord });
            const fast = onRegExp(query);
            if (isRegex) fc.pre(fast !== null);
            const judge = onPcre(query, compilePcre);
            expect(fast.groupNames).toEqual(judge.groupNames);
            for (const text of [...subjects, pattern]) expect(allMatches(fast, text)).toEqual(allMatches(judge, text));
        }),
        { seed: SEED, numRuns: 600 },
    );
});

test.each(['\\d', '\\s', '\\h', '\\w', '.'])('%s has the same members in both, in the oldest blocks', (set) => {
    const codes = Array.from({ length: 0x3100 }, (_, code) => code).filter((code) => code < 0x530 || code >= 0x2000);
    const text = String.fromCharCode(...codes.filter((code) => code < 0x2c00 || code >= 0x3000), 0x180e, 0xfeff);
    expect(allMatches(onRegExp(regex(set)), text)).toEqual(allMatches(onPcre(regex(set), compilePcre), text));
});
