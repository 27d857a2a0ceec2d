import type { ChangeSet } from '@codemirror/state';
import { atOnce } from '../steps';
import { Failure } from '../failure';
import type { DecodedFile } from '../text/decodeFile';
import { guessEncodings, sampleOf } from '../text/guessEncodings';

/** Out of the detector's 100. A few words of a legacy encoding get far less, and are often taken for another. */
const SURE_CONFIDENCE = 50;
const OUTSIDE_ASCII = /[^\0-\x7f]/;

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
