export const NO_BYTES: Uint8Array = new Uint8Array(0);
/** How many bytes or characters are dealt with in one step. */
export const BLOCK_SIZE = 32 * 1024;
/** The same, where they are read one character at a time. */
export const SLOW_BLOCK_SIZE = 8 * 1024;

export function hasBytesAt(bytes: Uint8Array, offset: number, expected: ArrayLike<number>): boolean {
    for (let index = 0; index < expected.length; index++) {
        if (bytes[offset + index] !== expected[index]) return false;
    }
    return true;
}

export function sameBytes(one: Uint8Array, other: Uint8Array): boolean {
    return one.length === other.length && hasBytesAt(one, 0, other);
}

/** The same memory as a plain `Uint8Array`, where it may be a `Buffer`. */
export function plainView(bytes: Uint8Array): Uint8Array {
    return new Uint8Array(bytes.buffer, bytes.byteOffset, bytes.length);
}

export function joinBytes(pieces: Uint8Array[]): Uint8Array {
    const filled = pieces.filter(({ length }) => length > 0);
    if (filled.length <= 1) return filled[0] ?? NO_BYTES;
    const joined = new Uint8Array(filled.reduce((sum, { length }) => sum + length, 0));
    let offset = 0;
    for (const piece of filled) {
        joined.set(piece, offset);
        offset += piece.length;
    }
    return joined;
}

/** The offset of the next byte that is not ASCII, or `end`. */
export function skipAscii(bytes: Uint8Array, offset: number, end = bytes.length): number {
    while (offset < end && bytes[offset]! < 0x80) offset++;
    return offset;
}
