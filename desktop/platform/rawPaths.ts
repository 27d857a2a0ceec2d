import { isUtf8 } from 'node:buffer';

// A name on disk is any bytes. In one that is not UTF-8, each byte past ASCII becomes a private-use character,
// so that the file can still be told from its neighbours, opened and renamed.
const FIRST_STAND_IN = 0x10fe00;
const STAND_IN = /([\u{10fe80}-\u{10feff}])/u;

export function fromRaw(raw: Buffer): string {
    const text = raw.toString();
    if (isUtf8(raw) && !STAND_IN.test(text)) return text;
    const names = raw.toString('latin1').split('/');
    if (names.length > 1) return names.map((name) => fromRaw(Buffer.from(name, 'latin1'))).join('/');
    return String.fromCodePoint(...[...raw].map((byte) => (byte < 0x80 ? byte : FIRST_STAND_IN + byte)));
}

export function toRaw(path: string): string | Buffer {
    if (!STAND_IN.test(path)) return path;
    const toBytes = (part: string, index: number): Buffer =>
        index % 2 ? Buffer.of((part.codePointAt(0) ?? 0) - FIRST_STAND_IN) : Buffer.from(part);
    return Buffer.concat(path.split(STAND_IN).map(toBytes));
}
