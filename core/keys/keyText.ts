import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { Failure } from '../failure';
import { MAX_KEY_BYTES } from './keyService';

export function checkKeySize(size: number): void {
    if (size > MAX_KEY_BYTES) throw new Failure('too-large', 'This is too large to be a key: the limit is 64 KB.');
}

/** A key is ASCII, so dropping the zero bytes also reads the UTF-16 that Windows tools write. */
export function keyText(file: Uint8Array): string {
    return utf8toStringLoose(file).replaceAll('\0', '');
}
