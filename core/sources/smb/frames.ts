// On TCP each frame follows its length, in four bytes with the greatest first.
import { joinBytes, plainView } from '../../text/bytes';
import { malformed } from './fields';

/** Well past anything that we ask for. */
const MAX_FRAME_BYTES = 2 ** 20;
const KEEP_ALIVE = 0x8500_0000;

export function framed(parts: Uint8Array[]): Uint8Array {
    const prefix = new Uint8Array(4);
    new DataView(prefix.buffer).setUint32(
        0,
        parts.reduce((sum, { length }) => sum + length, 0),
    );
    return joinBytes([prefix, ...parts]);
}

/** Returns a function that takes what a socket delivers, and calls `take` with each whole frame. */
export function frameSplitter(take: (frame: Uint8Array) => void): (chunk: Uint8Array) => void {
    let chunks: Uint8Array[] = [];
    let held = 0;
    let needed = 4;
    return (chunk) => {
        // A Buffer's own methods differ.
        chunks.push(plainView(chunk));
        held += chunk.length;
        while (held >= needed) {
            const bytes = joinBytes(chunks);
            const prefix = new DataView(bytes.buffer, bytes.byteOffset).getUint32(0);
            const length = prefix === KEEP_ALIVE ? 0 : prefix;
            if (length > MAX_FRAME_BYTES) throw malformed();
            needed = 4 + length;
            chunks = [bytes];
            if (held < needed) return;
            chunks = [bytes.subarray(needed)];
            held -= needed;
            needed = 4;
            if (prefix !== KEEP_ALIVE) take(bytes.subarray(4, 4 + length));
        }
    };
}
