import type { ChangeDesc, Text } from '@codemirror/state';
import iconv from 'iconv-lite/web';
import type { DecodedFile } from './decodeFile';
import { LINE_BREAKS } from './lineEndings';
import type { Conversion, TextFormat, Unencodable } from './textFormat';

export type EncodeResult = { bytes: Uint8Array } | { unencodable: Unencodable[]; total: number };

export function encodeFile(
    original: DecodedFile,
    text: Text,
    changes: ChangeDesc,
    conversion: Conversion,
): EncodeResult {
    const { encoding, lineEnding, bom } = convertedFormat(original.format, conversion);
    if (changes.empty && !conversion.encoding && !conversion.lineEnding) return { bytes: original.bytes };
    return {
        bytes: iconv.encode(text.sliceString(0, text.length, LINE_BREAKS[lineEnding]), encoding, { addBOM: bom }),
    };
}

export function convertedFormat(format: TextFormat, { encoding, lineEnding }: Conversion): TextFormat {
    return {
        ...format,
        ...(encoding && { encoding: encoding.id, bom: encoding.bom }),
        ...(lineEnding && { lineEnding, mixedLineEndings: false }),
    };
}

export function savedFile(original: DecodedFile, text: Text, bytes: Uint8Array, conversion: Conversion): DecodedFile {
    return { bytes, text, format: convertedFormat(original.format, conversion), notice: null };
}
