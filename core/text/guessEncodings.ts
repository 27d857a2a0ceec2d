import type { Steps } from '../async/steps';
import { BLOCK_SIZE, joinBytes, skipAscii } from './bytes';
import { codecInSteps, codecOf } from './codecs/codecOf';
import { type Encoding, ENCODING_IDS } from './encodings';
import { type DetectorInput, loadRecognisers, type Match, type Recogniser } from './loadDetector.cjs';

export interface Guess {
    encoding: Encoding;
    /** From 0 to 100. */
    confidence: number;
    /** The sample, read in that encoding. */
    reading: string;
}

const SAMPLE_SIZE = 16 * 1024;
const MAX_LEAD_IN = 80;
/** The detector does not score a multi-byte encoding on ten characters or fewer, so a short sample is repeated. */
const MIN_SCORED_SIZE = 64;

/** `signs` are what the twin's text shows when read as ISO: “ą” as “š” among Polish letters, and “Ά” as a quote. */
const WINDOWS_TWINS: Partial<Record<Encoding, { encoding: Encoding; signs: RegExp[] }>> = {
    'iso-8859-2': { encoding: 'windows-1250', signs: [/[šĽ]/, /[łężŁĘŻ]/, /^[^ąśź]*$/] },
    'iso-8859-7': { encoding: 'windows-1253', signs: [/(?:^|\s)’[α-ω]/] },
};

/** The first lines that are not ASCII. The others, such as code around a comment, only mislead the detector. */
export function* sampleOf(bytes: Uint8Array): Steps<Uint8Array> {
    const lines: Uint8Array[] = [];
    let room = SAMPLE_SIZE;
    let end = 0;
    for (let found = 0; found < bytes.length && room > 0; found = Math.max(found, end)) {
        yield;
        const blockEnd = Math.min(found + BLOCK_SIZE, bytes.length);
        found = skipAscii(bytes, found, blockEnd);
        if (found === blockEnd) continue;
        let start = found;
        while (start > Math.max(end, found - MAX_LEAD_IN) && bytes[start - 1] !== 0x0a) start--;
        const rest = bytes.subarray(found, found + room);
        end = found + (rest.indexOf(0x0a) + 1 || rest.length);
        lines.push(bytes.subarray(start, end));
        room -= end - start;
    }
    return joinBytes(lines);
}

/** The sample in an encoding, or null. A full sample may stop inside a character, which is no fault of the file. */
export function readSample(sample: Uint8Array, encoding: Encoding): string | null {
    for (const cut of sample.length < SAMPLE_SIZE ? [0] : [0, 1, 2, 3]) {
        const reading = codecOf(encoding).decode(sample.subarray(0, sample.length - cut));
        if (reading !== null) return reading;
    }
    return null;
}

/** The detector's legacy encodings that can read the sample, likeliest first. */
export function* guessEncodings(sample: Uint8Array): Steps<Guess[]> {
    const copies = Math.ceil(MIN_SCORED_SIZE / Math.max(sample.length, 1));
    const ended = copies > 1 && sample.at(-1) !== 0x0a ? joinBytes([sample, Uint8Array.of(0x0a)]) : sample;
    const input = detectorInput(joinBytes(Array<Uint8Array>(copies).fill(ended)));
    const guesses: Guess[] = [];
    for (const recognisers of loadRecognisers()) {
        const match = yield* bestMatch(recognisers, input);
        // Hebrew letters have the same bytes in both.
        const id = match?.name === 'ISO-8859-8' ? 'windows-1255' : match?.name.toLowerCase();
        const encoding = ENCODING_IDS.find((known) => known === id);
        if (!match || !encoding) continue;
        yield;
        yield* codecInSteps(encoding);
        const reading = readSample(sample, encoding);
        if (reading === null) continue;
        const guess = { encoding, confidence: match.confidence, reading };
        guesses.push(...withWindowsTwin(guess, sample));
    }
    return guesses.sort((a, b) => b.confidence - a.confidence);
}

/** The detector names a Windows encoding only for bytes that its ISO twin lacks, though the two differ in others too. */
function withWindowsTwin(guess: Guess, sample: Uint8Array): Guess[] {
    const twin = WINDOWS_TWINS[guess.encoding];
    const reading = twin && readSample(sample, twin.encoding);
    if (!twin || !reading || reading === guess.reading) return [guess];
    const other = { ...guess, encoding: twin.encoding, reading };
    return twin.signs.every((sign) => sign.test(guess.reading)) ? [other, guess] : [guess, other];
}

function* bestMatch(recognisers: Recogniser[], input: DetectorInput): Steps<Match | null> {
    let best: Match | null = null;
    for (const recogniser of recognisers) {
        yield;
        const match = recogniser.match(input);
        if (match && (!best || match.confidence > best.confidence)) best = match;
    }
    return best;
}

function detectorInput(bytes: Uint8Array): DetectorInput {
    const byteStats = Array<number>(256).fill(0);
    for (const byte of bytes) byteStats[byte]!++;
    const c1Bytes = byteStats.slice(0x80, 0xa0).some((count) => count > 0);
    return { byteStats, c1Bytes, rawInput: bytes, rawLen: bytes.length, inputBytes: bytes, inputLen: bytes.length };
}
