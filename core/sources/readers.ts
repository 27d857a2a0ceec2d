import type { Reader } from './fileSource';

/** How much a source reads at a time. */
export const PIECE_BYTES = 256 * 1024;

export async function forEachPiece(content: Reader, take: (piece: Uint8Array) => unknown): Promise<void> {
    for (let piece = await content.next(); piece; piece = await content.next()) await take(piece);
}

export function piecesOf(bytes: Uint8Array): Reader {
    let taken = 0;
    return {
        next: async () => (taken < bytes.length ? bytes.subarray(taken, (taken += PIECE_BYTES)) : null),
        close() {},
    };
}
