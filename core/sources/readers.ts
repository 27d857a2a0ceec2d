import { joinBytes } from '../text/bytes';
import { assertReadable } from './fileFailure';
import type { FileFacts, Reader } from './fileSource';

/** How much a source reads at a time. */
export const PIECE_BYTES = 256 * 1024;

export async function forEachPiece(content: Reader, take: (piece: Uint8Array) => unknown): Promise<void> {
    for (let piece = await content.next(); piece; piece = await content.next()) await take(piece);
}

/** Stops at a file that has grown past `maxBytes` since it was measured. The caller closes the reader. */
export async function readAll(
    content: Reader & { facts: FileFacts },
    path: string,
    maxBytes: number,
): Promise<{ facts: FileFacts; bytes: Uint8Array }> {
    const facts = { ...content.facts, size: 0 };
    const pieces: Uint8Array[] = [];
    await forEachPiece(content, (piece) => {
        facts.size += piece.length;
        assertReadable(path, facts, maxBytes);
        if (piece.length > 0) pieces.push(piece);
    });
    // A lone piece may be a socket's Buffer or a view of a whole frame, and neither must travel on.
    return { facts, bytes: pieces.length === 1 ? new Uint8Array(pieces[0]!) : joinBytes(pieces) };
}

export function piecesOf(bytes: Uint8Array): Reader {
    let taken = 0;
    return {
        next: async () => (taken < bytes.length ? bytes.subarray(taken, (taken += PIECE_BYTES)) : null),
        close() {},
    };
}
