import { Text } from '@codemirror/state';
import { atOnce, type Steps } from '../async/steps';
import { codecOf } from './codecs/codecOf';
import type { Spellings } from './codecs/spellOut';
import { bomSize, decodeAs, type Detection, detectEncoding, encodingOfBom, isWide } from './detectEncoding';
import type { Encoding } from './encodings';
import { surveyLineEndings } from './lineBreaks';
import type { LineEnding } from './lineEndings';
import { ownSpellings } from './ownSpellings';
import { splitLines } from './splitLines';
import type { EncodingNotice, TextFormat } from './textFormat';

export interface DecodeOptions {
    /** The user's choice for this file, which skips detection. */
    chosen?: Encoding;
    connectionEncoding?: Encoding;
    defaultEncoding: Encoding;
    defaultLineEnding: LineEnding;
}

export interface DecodedFile {
    bytes: Uint8Array;
    /** Without the byte order mark, and with every line break as LF. */
    text: Text;
    format: TextFormat;
    notice: EncodingNotice | null;
    /** The file's own way to write some characters, damaged bytes included. Worked out at the first save. */
    spellings(): Steps<Spellings>;
}

const BINARY_PROBE_SIZE = 8 * 1024;
const LINES_PER_STEP = 8192;

/** For a worker. The app's thread takes `decodeFileInSteps` in turns. */
export function decodeFile(bytes: Uint8Array, options: DecodeOptions): DecodedFile {
    return atOnce(decodeFileInSteps(bytes, options));
}

export function* decodeFileInSteps(bytes: Uint8Array, options: DecodeOptions): Steps<DecodedFile> {
    const { defaultLineEnding } = options;
    const { blocks, encoding, notice, damage } = yield* decodeContent(bytes, options);
    const codec = codecOf(encoding);
    const body = bytes.subarray(bomSize(bytes, encoding));
    const { lines, onlyEnding } = yield* splitLines(blocks);
    const known = lines.length > 1 ? onlyEnding : defaultLineEnding;
    const lineEndings = known
        ? { lineEnding: known, mixedLineEndings: false }
        : yield* surveyLineEndings(body, codec, defaultLineEnding);
    // A new UTF-16 or UTF-32 file could not be recognised again without its mark.
    const bom = body.length < bytes.length || (bytes.length === 0 && isWide(encoding));
    let spellings: Spellings | undefined;
    return {
        bytes,
        text: yield* textOf(lines),
        format: { encoding, bom, ...lineEndings },
        notice,
        *spellings() {
            return (spellings ??= yield* ownSpellings(body, codec, damage));
        },
    };
}

/** The same text as one string, for a file that is only read. */
export function decodeText(
    bytes: Uint8Array,
    options: DecodeOptions,
): { text: string } & Pick<Detection, 'encoding' | 'notice'> {
    return atOnce(decodeTextInSteps(bytes, options));
}

export function* decodeTextInSteps(bytes: Uint8Array, options: DecodeOptions): Steps<ReturnType<typeof decodeText>> {
    const { blocks, encoding, notice } = yield* decodeContent(bytes, options);
    const pieces: string[] = [];
    let afterCr = false;
    for (const block of blocks) {
        const content = afterCr && block.startsWith('\n') ? block.slice(1) : block;
        pieces.push(content.includes('\r') ? content.replace(/\r\n?/g, '\n') : content);
        if (block) afterCr = block.endsWith('\r');
        yield;
    }
    return { text: pieces.join(''), encoding, notice };
}

function decodeContent(
    bytes: Uint8Array,
    { chosen, connectionEncoding, defaultEncoding }: DecodeOptions,
): Steps<Detection> {
    const defaults = connectionEncoding ? [connectionEncoding, defaultEncoding] : [defaultEncoding];
    return chosen ? decodeAs(bytes, chosen, defaults) : detectEncoding(bytes, defaults);
}

function* textOf(lines: string[]): Steps<Text> {
    let text = Text.of(lines.slice(0, LINES_PER_STEP));
    for (let from = LINES_PER_STEP; from < lines.length; from += LINES_PER_STEP) {
        yield;
        text = text.append(Text.of([''].concat(lines.slice(from, from + LINES_PER_STEP))));
    }
    return text;
}

export function looksBinary(bytes: Uint8Array): boolean {
    return bytes.subarray(0, BINARY_PROBE_SIZE).includes(0) && !isWide(encodingOfBom(bytes) ?? 'utf-8');
}
