import type { IBuffer } from '@xterm/xterm';
import { type CellRange, matchesAround } from './bufferText';
import type { WebLink } from './messages';

/** Brackets belong to an address only in pairs, and punctuation at its end belongs to the sentence. */
const LINK = /\bhttps?:\/\/(?:[^\s<>"'`()[\]│]|\([^\s()]*\)|\[[^\s[\]]*\])+(?<![.,;:!?])/giu;

/** The web addresses in the line that a row is part of. */
export function addressesAround(buffer: IBuffer, y: number): (CellRange & { target: WebLink })[] {
    return matchesAround(buffer, y, LINK).map(({ text, ...range }) => ({
        ...range,
        target: { kind: 'link', address: text },
    }));
}
