import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createExpander } from './replacement';

const SYNTAX = fc.string({ unit: fc.constantFrom(...'$\\{}&+1xUuLEa\né😀') });
const expand = (replacement, captured = '') =>
    createExpander({ replacement, regex: true }, { groupNames: new Map() })({ groups: [captured, captured] });

test('escaped text and captured text are never read as syntax', () => {
    const property = fc.property(SYNTAX, SYNTAX, (typed, captured) => {
        expect(expand(`\${1}${typed.replace(/[$\\]/g, '\\$&')}$&`, captured)).toBe(captured + typed + captured);
    });
    fc.assert(property, { seed: 1, numRuns: 1000 });
});

test('any replacement gives whole characters', () => {
    const property = fc.property(SYNTAX, (typed) => expand(typed, '😀ß').isWellFormed());
    fc.assert(property, { seed: 1, numRuns: 2000 });
});

test.each([
    ['ﬁle', 'File'],
    ['𐐨a', '𐐀a'],
])('\\u makes %s into %s', (word, capitalised) => expect(expand('\\u$1', word)).toBe(capitalised));
