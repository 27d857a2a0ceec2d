import type { Text } from '@codemirror/state';
import type { Steps } from '../steps';
import { BLOCK_SIZE, joinBytes } from './bytes';
import type { Target } from './spliceFile';

/** The whole text with one kind of line break. Null if some character cannot be written. */
export function* encodeBlocks(text: Text, lineBreak: string, { codec, encode }: Target): Steps<Uint8Array | null> {
    // An encoder with shift states would end each block with an escape.
    const size = codec.shiftBetween ? text.length : BLOCK_SIZE;
    const pieces: Uint8Array[] = [];
    for (let from = 0, to = 0; from < text.length; from = to) {
        to = from + size;
        if (/[\ud800-\udbff]/.test(text.sliceString(to - 1, to))) to++;
        const piece = encode(text.sliceString(from, to, lineBreak));
        if (!piece) return null;
        pieces.push(piece);
        yield;
    }
    return joinBytes(pieces);
}
