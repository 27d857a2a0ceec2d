import type { Steps } from '../async/steps';
import { hasBytesAt, skipAscii } from './bytes';
import { codecInSteps, codecOf } from './codecs/codecOf';
import { decodeBlocks, decodeBytes, type DecodedBytes } from './decodeBytes';
import type { Encoding } from './encodings';
import { type Guess, guessEncodings, readSample, sampleOf } from './guessEncodings';
import type { EncodingNotice } from './textFormat';

export interface Detection extends DecodedBytes {
    encoding: Encoding;
    notice: EncodingNotice | null;
}

/** UTF-32 LE comes before UTF-16 LE, whose mark begins its own. */
const MARKED_ENCODINGS: Encoding[] = ['utf-8', 'utf-32le', 'utf-32be', 'utf-16le', 'utf-16be'];
/** A few words in these often pass for UTF-8 by chance, so it takes more to overrule them as a default. */
const UTF_8_LOOKALIKES: Encoding[] = [
    'shift_jis',
    'euc-jp',
    'gbk',
    'gb18030',
    'big5',
    'euc-kr',
    'ibm866',
    'windows-874',
];
/** The detector gives up to this much to any encoding that merely fits. */
const IDLE_CONFIDENCE = 15;
const MAX_ALTERNATIVES = 4;
/** Every byte means something in it. */
const LAST_RESORT: Encoding = 'windows-1252';

export function encodingOfBom(bytes: Uint8Array): Encoding | undefined {
    return MARKED_ENCODINGS.find((encoding) => bomSize(bytes, encoding) > 0);
}

export function bomSize(bytes: Uint8Array, encoding: Encoding): number {
    const { bom } = codecOf(encoding);
    return bom && hasBytesAt(bytes, 0, bom) ? bom.length : 0;
}

export const isWide = (encoding: Encoding): boolean => /^utf-(16|32)/.test(encoding);

/** Decodes in the given encoding whatever the bytes are, marking those that do not fit. */
export function* decodeAs(bytes: Uint8Array, encoding: Encoding, defaults: Encoding[]): Steps<Detection> {
    const codec = yield* codecInSteps(encoding);
    const decoded = yield* decodeBlocks(bytes.subarray(bomSize(bytes, encoding)), codec);
    if (decoded.damagedBytes === 0) return { ...decoded, encoding, notice: null };
    const sample = yield* sampleOf(bytes);
    const others = [
        ...defaults.filter((other) => !isWide(other) && readSample(sample, other) !== null),
        ...(readSample(sample, 'utf-8') === null ? encodingsOf(yield* guessEncodings(sample)) : ['utf-8' as const]),
    ];
    return { ...decoded, encoding, notice: noticeOf('damaged', encoding, others, decoded.damagedBytes) };
}

/** Tries the byte order mark, UTF-8, then the `defaults` in order, and only then asks the detector. */
export function* detectEncoding(bytes: Uint8Array, defaults: Encoding[]): Steps<Detection> {
    const known = bytes.length === 0 ? defaults[0] : encodingOfBom(bytes);
    if (known) return yield* decodeAs(bytes, known, defaults);

    const utf8 = yield* firstThatDecodes(bytes, ['utf-8']);
    if (!utf8) return yield* detectLegacy(bytes, defaults);
    const { blocks } = utf8;
    if (blocks.reduce((sum, { length }) => sum + length, 0) < bytes.length) return utf8;

    const encoding = defaults.find((candidate) => !isWide(candidate)) ?? 'utf-8';
    if (encoding === 'iso-2022-jp') return yield* decodeAs(bytes, encoding, defaults);
    const hasEscapes = yield* shiftsToKanji(blocks);
    const notice = hasEscapes ? noticeOf('escapes', encoding, ['iso-2022-jp']) : null;
    return { ...utf8, encoding, notice };
}

/** Only these escapes count: terminal logs are full of the shift to ASCII. */
function* shiftsToKanji(blocks: string[]): Steps<boolean> {
    for (const [index, block] of blocks.entries()) {
        yield;
        if (!block.includes('\x1b')) continue;
        const content = block + (blocks[index + 1]?.slice(0, 2) ?? '');
        if (content.includes('\x1b$B') || content.includes('\x1b$@')) return true;
    }
    return false;
}

function* detectLegacy(bytes: Uint8Array, defaults: Encoding[]): Steps<Detection> {
    const sample = yield* sampleOf(bytes);
    const byDefault = yield* firstThatDecodes(
        bytes,
        defaults.filter((encoding) => encoding !== 'utf-8'),
    );
    const shareNeeded = byDefault && UTF_8_LOOKALIKES.includes(byDefault.encoding) ? 0.8 : 0.5;
    if (utf8Share(sample) >= shareNeeded) return yield* decodeAs(bytes, 'utf-8', defaults);

    const guesses = yield* guessEncodings(sample);
    if (byDefault) {
        const { encoding } = byDefault;
        const disputed = isDisputed(guesses, readSample(sample, encoding));
        return { ...byDefault, notice: disputed ? noticeOf('disputed', encoding, encodingsOf(guesses)) : null };
    }
    const candidates = [...encodingsOf(guesses), LAST_RESORT];
    const guessed = (yield* firstThatDecodes(bytes, candidates))!;
    const others = candidates.slice(candidates.indexOf(guessed.encoding));
    return { ...guessed, notice: noticeOf('guessed', guessed.encoding, others) };
}

function* firstThatDecodes(bytes: Uint8Array, encodings: Encoding[]): Steps<Detection | null> {
    for (const encoding of encodings) {
        const decoded = yield* decodeBlocks(bytes, yield* codecInSteps(encoding), true);
        if (decoded.damagedBytes === 0) return { ...decoded, encoding, notice: null };
    }
    return null;
}

/** The share of the bytes outside ASCII that form UTF-8 characters. */
function utf8Share(sample: Uint8Array): number {
    let outsideAscii = 0;
    for (let offset = skipAscii(sample, 0); offset < sample.length; offset = skipAscii(sample, offset + 1))
        outsideAscii++;
    return 1 - decodeBytes(sample, codecOf('utf-8')).damagedBytes / outsideAscii;
}

/** Another name for the same text is no disagreement, and neither is a tie. */
function isDisputed(guesses: Guess[], reading: string | null): boolean {
    const support = guesses.find((guess) => guess.reading === reading)?.confidence ?? 0;
    return (guesses[0]?.confidence ?? 0) > Math.max(support, IDLE_CONFIDENCE);
}

const encodingsOf = (guesses: Guess[]): Encoding[] => guesses.map(({ encoding }) => encoding);

function noticeOf(
    reason: EncodingNotice['reason'],
    encoding: Encoding,
    candidates: Encoding[],
    damagedBytes = 0,
): EncodingNotice {
    const alternatives = [...new Set(candidates)].filter((other) => other !== encoding).slice(0, MAX_ALTERNATIVES);
    return { reason, alternatives, damagedBytes };
}
