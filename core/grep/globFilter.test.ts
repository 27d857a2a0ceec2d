import fc from 'fast-check';
import { minimatch } from 'minimatch';
import { expect, test } from 'vitest';
import { globFilter } from './globFilter';

const spelt = (...pieces) => fc.string({ unit: fc.constantFrom(...pieces), minLength: 1, maxLength: 9 });

test.each([
    ['*(1).txt', 'report (1).txt', true],
    ['*(1).txt', '1.txt', false],
    ['*.{js,{c,m}js,ts}', 'a.ts', true],
    ['*.{js,{c,m}js,ts}, *.md', 'a.md', true],
    ['a[,;]b', 'a;b', true],
    ['{a, *.md', 'b.md', true],
    // One expression would never finish these.
    [`${'*a'.repeat(30)}b`, 'a'.repeat(200), false],
    ['*(*)b', 'a'.repeat(200), false],
    [`a${'!(a)'.repeat(60)}`, 'a', false],
])('%s takes %s: %s', (glob, path, isTaken) => {
    expect(globFilter(glob).takesFile(path)).toBe(isTaken);
});

test.each(['*.+(js|ts)', '!*.@(log|bak)'])('%s is refused, and not taken as text', (glob) => {
    expect(() => globFilter(glob)).toThrow('{js,ts}');
});

test('many stars match what they do in one expression', () => {
    const property = fc.property(spelt(...'***?ab.', '[ab]', '[!a]', '\\*'), spelt(...'aab.*'), (glob, name) => {
        const whole = `x${glob}`;
        expect(globFilter(whole).takesFile(`x${name}`)).toBe(minimatch(`x${name}`, whole, { dot: true }));
    });
    fc.assert(property, { seed: 1, numRuns: 1000 });
});

test('any glob works or is refused with a cause', () => {
    const property = fc.property(spelt(...'*?{},[]!()|\\/a- ', '[[:alpha:]]', '**/', '..'), (glob) => {
        try {
            globFilter(glob).takesFile('a/a-a');
        } catch (error) {
            expect(error).toMatchObject({ code: 'invalid-input' });
        }
    });
    fc.assert(property, { seed: 1, numRuns: 1000 });
});
