import { Text } from '@codemirror/state';
import { codecOf } from './codecs/codecOf';
import type { Spellings } from './codecs/spellOut';
import { bomSize, decodeAs, type Detection, detectEncoding, encodingOfBom, isWide } from './detectEncoding';
import type { Encoding } from './encodings';
import { surveyLineEndings } from './lineBreaks';
import type { LineEnding } from './lineEndings';
import { ownSpellings } from './ownSpellings';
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
    spellings(): Spellings;
}

const BINARY_PROBE_SIZE = 8 * 1024;

export function decodeFile(bytes: Uint8Array, options: DecodeOptions): DecodedFile {
    const { defaultLineEnding } = options;
    const { content, encoding, notice, damage } = decodeContent(bytes, options);
    const codec = codecOf(encoding);
    const body = bytes.subarray(bomSize(bytes, encoding));
    const { lines, onlyEnding } = splitLines(content);
    const lineEndings = onlyEnding
        ? { lineEnding: lines.length > 1 ? onlyEnding : defaultLineEnding, mixedLineEndings: false }
        : surveyLineEndings(body, codec, defaultLineEnding);
    // A new UTF-16 or UTF-32 file could not be recognised again without its mark.
    const bom = body.length < bytes.length || (bytes.length === 0 && isWide(encoding));
    let spellings: Spellings | undefined;
    return {
        bytes,
        text: Text.of(lines),
        format: { encoding, bom, ...lineEndings },
        notice,
        spellings: () => (spellings ??= ownSpellings(body, codec, damage)),
    };
}

/** The same text as one string, for a file that is only read. */
export function decodeText(bytes: Uint8Array, options: DecodeOptions): { text: string; encoding: Encoding } {
    const { content, encoding } = decodeContent(bytes, options);
    return { text: content.includes('\r') ? content.replace(/\r\n?/g, '\n') : content, encoding };
}

function decodeContent(bytes: Uint8Array, { chosen, connectionEncoding, defaultEncoding }: DecodeOptions): Detection {
    const defaults = connectionEncoding ? [connectionEncoding, defaultEncoding] : [defaultEncoding];
    return chosen ? decodeAs(bytes, chosen, defaults) : detectEncoding(bytes, defaults);
}

/** `onlyEnding` is known for the two usual kinds of file, which need no regular expression to split. */
function splitLines(content: string): { lines: string[]; onlyEnding?: LineEnding } {
    if (!content.includes('\r')) return { lines: content.split('\n'), onlyEnding: 'LF' };
    const lines = content.split('\r\n');
    if (!lines.some((line) => line.includes('\n') || line.includes('\r'))) return { lines, onlyEnding: 'CRLF' };
    return { lines: content.split(/\r\n?|\n/) };
}

export function looksBinary(bytes: Uint8Array): boolean {
    return bytes.subarray(0, BINARY_PROBE_SIZE).includes(0) && !isWide(encodingOfBom(bytes) ?? 'utf-8');
}
