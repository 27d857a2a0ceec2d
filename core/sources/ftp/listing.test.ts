import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseListing } from './listing';
import { Names } from './names';

const NOW = Date.UTC(2027, 0, 6, 12);
const parse = (...lines: string[]) =>
    parseListing(lines.map((line) => `${line}\r\n`).join(''), new Names('utf-8'), NOW);

test.each([
    ['-rw-r--r-- 1 u g 5 Jan 06 09:56 a', '2027-01-06T09:56'],
    ['-rw-r--r-- 1 u g 5 Jan 07 01:00 a', '2027-01-07T01:00'],
    ['-rw-r--r-- 1 u g 5 Dec 31 23:59 a', '2026-12-31T23:59'],
    ['-rw-r--r--. 1 u g 5 Mar  1  1999 a', '1999-03-01T00:00'],
    ['-rw-r--r-- 1 u g 5 2020-02-29 08:00 a', '2020-02-29T08:00'],
    ['01-02-26  12:05AM       5 a', '2026-01-02T00:05'],
    ['01-02-2026  01:05PM       5 a', '2026-01-02T13:05'],
    ['Type=file;Size=5;Modify=20260102030405; a', '2026-01-02T03:04:05'],
])('reads the time of %s', (line, time) => {
    expect(parse(line)).toMatchObject([{ name: 'a', kind: 'file', size: 5, modified: Date.parse(`${time}Z`) }]);
});

test('reads every bit of a mode, and takes no device for a file', () => {
    const lines = ['drwxrwsr-t 2 u g 9 Jan 06 09:56 d', 'crw-rw-rw- 1 u g 1, 3 Jan 06 09:56 null'];
    expect(parse('total 8', ...lines, 'type=file;UNIX.mode=04755; s')).toMatchObject([
        { kind: 'folder', mode: 0o3775 },
        { kind: 'other' },
        { mode: 0o4755 },
    ]);
});

test('takes no listing of an unknown form for an empty folder', () => {
    expect(() => parse('README.TXT;1  2/3  6-JAN-2027')).toThrow('unknown form');
});

test('refuses a name that an unknown server could read as Telnet', () => {
    const names = new Names('windows-1251');
    expect(names.path('/моя')).toBe('/\xec\xee\xff');
    expect(() => names.path('/пять')).toThrow('Telnet');
});

test.each([
    '-rw-r--r-- 1 u g 5 Jan 06 09:56 ',
    '-rw-r--r--    1 1000     domain users      5  6 Jan  2020 ',
    '-rw-r--r-- 1 u 5 2020-02-29 08:00 ',
    '01-02-26  12:05AM       5 ',
    'type=file;size=5;modify=20260102030405; ',
])('takes nothing in a name for the facts in “%s”', (facts) => {
    const pieces = [' 3 May 5 2021 ', ' 12 2020-01-02 10:30 ', ' <DIR> ', 'type=dir;', 'size=1; ', ' -> ', ...' 1a\n'];
    const property = fc.property(fc.string({ unit: fc.constantFrom(...pieces) }), (middle) => {
        const name = `a${middle}z`;
        expect(parse(facts + name)).toMatchObject([{ name, kind: 'file', size: 5 }]);
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
});
