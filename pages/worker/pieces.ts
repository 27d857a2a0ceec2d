import { joinBytes } from '@text-editor/core/text/bytes';

const PIECE_BYTES = 256 * 1024;

/** Takes the `bytes` out of a job's input or output. If it has them there is a piece, though it may be empty. */
export function takeApart(value: unknown): { rest: unknown; pieces: Uint8Array[] } {
    if (typeof value !== 'object' || value === null || !('bytes' in value)) return { rest: value, pieces: [] };
    const { bytes, ...rest } = value as { bytes: Uint8Array };
    const length = Math.ceil(bytes.length / PIECE_BYTES) || 1;
    return {
        rest,
        pieces: Array.from({ length }, (_, index) => bytes.subarray(index * PIECE_BYTES, (index + 1) * PIECE_BYTES)),
    };
}

export function putTogether(rest: unknown, pieces: Uint8Array[]): unknown {
    return pieces.length > 0 ? { ...(rest as object), bytes: joinBytes(pieces) } : rest;
}
