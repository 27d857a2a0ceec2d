// Ciphers that take their input in pieces, as OpenSSL's do, built on ones that take it whole.
import { ctr, gcm } from '@noble/ciphers/aes.js';
import { chacha20 } from '@noble/ciphers/chacha.js';
import { bytesToNumberBE, concatBytes, equalBytes, numberToBytesBE } from '@noble/ciphers/utils.js';
import { viewOf } from './digests';

/** By the names that OpenSSL lists. */
export const CIPHERS = {
    'AES-128-GCM': { keyLength: 16, ivLength: 12 },
    'AES-256-GCM': { keyLength: 32, ivLength: 12 },
    'AES-128-CTR': { keyLength: 16, ivLength: 16 },
    'AES-256-CTR': { keyLength: 32, ivLength: 16 },
    ChaCha20: { keyLength: 32, ivLength: 16 },
};

/** Each call goes on where the last one stopped. */
function counterStream(key: Uint8Array, iv: Uint8Array): (data: Uint8Array) => Uint8Array {
    let position = 0;
    return (data) => {
        const skipped = position % 16;
        const counter = numberToBytesBE(bytesToNumberBE(iv) + BigInt((position - skipped) / 16), 16);
        position += data.length;
        return ctr(key, counter)
            .encrypt(concatBytes(new Uint8Array(skipped), data))
            .slice(skipped);
    };
}

function gcmCipher(isCipher: boolean, key: Uint8Array, iv: Uint8Array) {
    const apply = counterStream(key, concatBytes(iv, Uint8Array.of(0, 0, 0, 2)));
    const plain: Uint8Array[] = [];
    let associated: Uint8Array;
    let claimedTag: Uint8Array;
    const tag = () =>
        gcm(key, iv, associated)
            .encrypt(concatBytes(...plain))
            .slice(-16);
    return {
        setAutoPadding: () => true,
        setAAD: (data: ArrayBuffer) => Boolean((associated = viewOf(data).slice())),
        setAuthTag: (data: ArrayBuffer) => Boolean((claimedTag = viewOf(data).slice())),
        getAuthTag: () => tag().buffer,
        update(data: ArrayBuffer) {
            const output = apply(viewOf(data));
            plain.push((isCipher ? viewOf(data) : output).slice());
            return output.buffer;
        },
        final() {
            if (!isCipher && !equalBytes(tag(), claimedTag)) throw new Error('Cipher final failed');
            return new ArrayBuffer(0);
        },
    };
}

export function createCipher(args: { isCipher: boolean; cipherType: string; cipherKey: ArrayBuffer; iv: ArrayBuffer }) {
    const [key, iv] = [viewOf(args.cipherKey).slice(), viewOf(args.iv).slice()];
    if (args.cipherType.endsWith('gcm')) return gcmCipher(args.isCipher, key, iv);
    // OpenSSL's ChaCha20 takes a counter, least byte first, and then the nonce. ssh2 uses each such cipher once.
    const apply =
        args.cipherType === 'chacha20'
            ? (data: Uint8Array) => chacha20(key, iv.slice(4), data, undefined, iv[0])
            : counterStream(key, iv);
    return { setAutoPadding: () => true, update: (data: ArrayBuffer) => apply(viewOf(data)).buffer };
}
