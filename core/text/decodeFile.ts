import { Text } from '@codemirror/state';
import iconv from 'iconv-lite/web';
import type { Encoding } from './encodings';
import type { LineEnding } from './lineEndings';
import type { EncodingNotice, TextFormat } from './textFormat';

export interface DecodeOptions {
    chosen?: Encoding;
    connectionEncoding?: Encoding;
    defaultEncoding: Encoding;
    defaultLineEnding: LineEnding;
}

export interface DecodedFile {
    bytes: Uint8Array;
    text: Text;
    format: TextFormat;
    notice: EncodingNotice | null;
}

export function decodeFile(bytes: Uint8Array, options: DecodeOptions): DecodedFile {
    const encoding = options.chosen ?? 'utf-8';
    const content = iconv.decode(bytes, encoding);
    const lineEnding = content.includes('\r\n') ? 'CRLF' : content.includes('\n') ? 'LF' : options.defaultLineEnding;
    const format: TextFormat = { encoding, bom: false, lineEnding, mixedLineEndings: false };
    return { bytes, text: Text.of(content.split(/\r\n?|\n/)), format, notice: null };
}

export function looksBinary(bytes: Uint8Array): boolean {
    return bytes.subarray(0, 8192).includes(0);
}
