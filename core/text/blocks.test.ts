import { analyse } from 'chardet';
import { describe, expect, test } from 'vitest';
import { atOnce } from '../steps';
import { BLOCK_SIZE } from './bytes';
import { codecOf } from './codecs/codecOf';
import { ENCODING_IDS } from './encodings';
import { guessEncodings, readSample } from './guessEncodings';
import { open, PROSE, raw, save, shown } from './testing/files';

describe('a file of several blocks', () => {
    test.each(ENCODING_IDS)('reads and saves in %s as it would in one piece', (encoding) => {
        const codec = codecOf(encoding);
        for (const separator of ['\r\n', '']) {
            const content = (PROSE[encoding] + separator).repeat((3 * BLOCK_SIZE) / PROSE[encoding].length);
            const file = open(codec.encode(content), { chosen: encoding });
            expect(file.text.toString() === content.replaceAll('\r', '')).toBe(true);
            expect([file.notice, file.format.mixedLineEndings]).toEqual([null, false]);
            const { bytes } = save(file, [{ from: 0, insert: 'x' }]);
            expect(shown(bytes) === shown(codec.encode(`x${content}`))).toBe(true);
        }
    });

    test.each([1, 2, 3])('sees a line break, a pair or an escape that starts %i before the end of one', (gap) => {
        const lead = 'a'.repeat(BLOCK_SIZE - gap);
        const crlf = open(raw(`${lead}\r\nb\r\n`));
        expect([crlf.text.lines, crlf.format.lineEnding, crlf.format.mixedLineEndings]).toEqual([3, 'CRLF', false]);
        expect(Buffer.from(save(open(raw(lead)), [{ from: lead.length, insert: '🙂' }]).bytes).toString()).toBe(
            `${lead}🙂`,
        );
        expect(open(raw(`${lead}\x1b$B$3\x1b(B`)).notice.reason).toBe('escapes');
    });

    test('has mixed endings when each block has one kind', () => {
        const { text, format } = open(raw('a\n'.repeat(BLOCK_SIZE / 2) + 'b\r\n'));
        expect([text.lines, format.lineEnding, format.mixedLineEndings]).toEqual([BLOCK_SIZE / 2 + 2, 'LF', true]);
    });
});

test.each(ENCODING_IDS)('the guesses for %s, made one by one, are the detector’s own', (encoding) => {
    const sample = codecOf(encoding).encode(PROSE[encoding].repeat(9));
    const own = analyse(sample)
        .map(({ name, confidence }) => ({ id: name.toLowerCase().replace('iso-8859-8', 'windows-1255'), confidence }))
        .filter(({ id }) => ENCODING_IDS.includes(id) && !id.startsWith('utf') && readSample(sample, id) !== null);
    expect(atOnce(guessEncodings(sample)).map(({ encoding: id, confidence }) => ({ id, confidence }))).toEqual(own);
});
