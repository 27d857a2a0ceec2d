// SMB and NTLM store numbers with the least byte first, and text as UTF-16.
import { utf16fromStringLoose, utf16toStringLoose } from '@exodus/bytes/utf16.js';
import { Failure } from '../../failure';

/** Between 1601, where SMB's clock starts, and 1970. */
const EPOCH_MS = 11_644_473_600_000;
const TICKS_PER_MS = 10_000;

function numbersOf(width: number): (...values: number[]) => Uint8Array {
    return (...values) => {
        const bytes = new Uint8Array(width * values.length);
        values.forEach((value, index) => {
            for (let at = index * width, rest = value; rest > 0; rest = Math.floor(rest / 256))
                bytes[at++] = rest % 256;
        });
        return bytes;
    };
}

export const u8 = numbersOf(1);
export const u16 = numbersOf(2);
export const u32 = numbersOf(4);
export const u64 = numbersOf(8);
export const zeros = (length: number): Uint8Array => new Uint8Array(length);
export const utf16 = (text: string): Uint8Array => utf16fromStringLoose(text, 'uint8-le');
export const ascii = (text: string): Uint8Array => Uint8Array.from([...text], (letter) => letter.charCodeAt(0));
export const fileTime = (milliseconds: number): Uint8Array => u64((milliseconds + EPOCH_MS) * TICKS_PER_MS);

/** Messages in a chain, and negotiation contexts, start at multiples of 8. */
export const aligned = (length: number): number => Math.ceil(length / 8) * 8;

export function malformed(): Failure {
    return new Failure('other', 'The server sent a reply that is not valid SMB 2 or 3.');
}

/** The only way in which a server's bytes are read. Whatever lies outside them is `malformed`. */
export class Fields {
    constructor(readonly all: Uint8Array) {}

    bytes(offset: number, length = this.all.length - offset): Uint8Array {
        if (length < 0 || offset + length > this.all.length) throw malformed();
        return this.all.subarray(offset, offset + length);
    }

    part(offset: number, length?: number): Fields {
        return new Fields(this.bytes(offset, length));
    }

    u16(offset: number): number {
        return this.number(offset, 2);
    }

    u32(offset: number): number {
        return this.number(offset, 4);
    }

    /** Rounded past 2 ** 53. */
    u64(offset: number): number {
        return this.number(offset, 8);
    }

    /** Milliseconds since 1970. */
    time(offset: number): number {
        return Math.round(this.u64(offset) / TICKS_PER_MS - EPOCH_MS);
    }

    text(offset: number, length: number): string {
        if (length % 2) throw malformed();
        return utf16toStringLoose(this.bytes(offset, length), 'uint8-le');
    }

    private number(offset: number, width: number): number {
        return this.bytes(offset, width).reduceRight((sum, byte) => sum * 256 + byte, 0);
    }
}
