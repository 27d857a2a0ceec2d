import type { ChangeSet } from '@codemirror/state';
import { atOnce } from '../async/steps';
import { Failure } from '../failure';
import type { DecodedFile } from '../text/decodeFile';
import { isWide } from '../text/detectEncoding';
import { type Encoding, ENCODING_IDS } from '../text/encodings';
import { guessEncodings, readSample, sampleOf } from '../text/guessEncodings';
import type { EncodingNotice } from '../text/textFormat';

/** Out of the detector's 100. A few words of a legacy encoding get far less, and are often taken for another. */
const SURE_CONFIDENCE = 50;
/** With less than this in its lines outside ASCII, a file can be misjudged with any confidence. */
const TELLING_BYTES = 1024;
const OUTSIDE_ASCII = /[^\0-\x7f]/;

/** A few legacy words can also pass for damaged UTF-8. */
const isGuess = (notice: EncodingNotice | null): notice is EncodingNotice =>
    notice?.reason === 'guessed' || notice?.reason === 'damaged';

/** For a file with too little to judge by, the other encodings in which it holds a letter of `pattern`. */
export function otherReadings(bytes: Uint8Array, notice: EncodingNotice | null, pattern: string): Encoding[] {
    if (!isGuess(notice) || !OUTSIDE_ASCII.test(pattern)) return [];
    const sample = atOnce(sampleOf(bytes));
    if (sample.length >= TELLING_BYTES) return [];
    const letters = [...pattern.toLowerCase()].filter((letter) => OUTSIDE_ASCII.test(letter));
    return [...new Set([...notice.alternatives, ...ENCODING_IDS])].filter((encoding) => {
        const reading = !isWide(encoding) && readSample(sample, encoding)?.toLowerCase();
        return reading && letters.some((letter) => reading.includes(letter));
    });
}

/** A match in one of `otherReadings` may be chance, so it is listed but not replaced. */
export function assertIsAsGuessed({ notice, format }: DecodedFile, encoding: Encoding): void {
    if (isGuess(notice) && encoding !== format.encoding) throw doubt(`It may be in ${encoding}`);
}

/** A tab shows a doubt about the encoding before anything is saved. A closed file cannot, so it is left alone. */
export function assertEncodingIsSure(file: DecodedFile, changes: ChangeSet, inserts: string[]): void {
    const { bytes, text, format, notice } = file;
    // Its kanji are spelled in ASCII, so even a plain match may lie within one.
    if (notice?.reason === 'escapes') throw doubt('It looks like iso-2022-jp');
    if (!notice || notice.reason === 'damaged' || !inserts.some((insert) => OUTSIDE_ASCII.test(insert))) return;

    // That the user's own words were found bears the encoding out.
    let isBorneOut = false;
    changes.desc.iterChangedRanges((from, to) => (isBorneOut ||= OUTSIDE_ASCII.test(text.sliceString(from, to))), true);
    if (isBorneOut) return;
    const guesses = atOnce(guessEncodings(atOnce(sampleOf(bytes))));
    const guess = guesses.find(({ encoding }) => encoding === format.encoding);
    if ((guess?.confidence ?? 0) < SURE_CONFIDENCE) throw doubt(`It may not be in ${format.encoding}`);
}

const doubt = (reason: string): Failure => new Failure('other', `${reason}. Open it and check its encoding first`);
