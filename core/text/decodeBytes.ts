import { latin1toString } from '@exodus/bytes/single-byte.js';
import { skipAscii } from './bytes';
import type { CharacterReader, Codec } from './codecs/codec';

export interface DecodedBytes {
    /** With its line breaks as they are, and a mark for each damaged byte. */
    content: string;
    damagedBytes: number;
    /** The values of the damaged bytes. */
    damage: ReadonlySet<number>;
}

const BLOCK_SIZE = 64 * 1024;

export function undamaged(content: string): DecodedBytes {
    return { content, damagedBytes: 0, damage: new Set() };
}

export function decodeBytes(bytes: Uint8Array, codec: Codec): DecodedBytes {
    const content = codec.decode(bytes);
    if (content !== null) return undamaged(content);
    return decodeCharacters(bytes, codec.reader(bytes), codec.plainAscii && codec.decode);
}

/** Reads one character at a time. Given `decodeLines`, it does so only in the blocks of lines which that refuses. */
export function decodeCharacters(
    bytes: Uint8Array,
    read: CharacterReader,
    decodeLines: Codec['decode'] | false,
): DecodedBytes {
    const damage = new Set<number>();
    let damagedBytes = 0;
    let offset = 0;

    function readUntil(end: number): string {
        const parts: string[] = [];
        while (offset < end) {
            const asciiEnd = decodeLines ? skipAscii(bytes, offset, end) : offset;
            if (asciiEnd > offset) parts.push(latin1toString(bytes.subarray(offset, asciiEnd)));
            offset = asciiEnd;
            if (offset === end) break;
            const { text, size, spelling, damaged } = read(offset);
            parts.push(text);
            offset += size;
            if (!damaged) continue;
            damagedBytes += size;
            for (const byte of spelling) damage.add(byte);
        }
        return parts.join('');
    }

    const blocks: string[] = [];
    while (offset < bytes.length) {
        const block = bytes.subarray(offset, offset + BLOCK_SIZE);
        const size = block.lastIndexOf(0x0a) + 1 || block.length;
        const clean = decodeLines ? decodeLines(block.subarray(0, size)) : null;
        blocks.push(clean ?? readUntil(offset + size));
        if (clean !== null) offset += size;
    }
    return { content: blocks.join(''), damagedBytes, damage };
}
