import { cbc, ctr, gcm } from '@noble/ciphers/aes.js';
import { chacha20orig } from '@noble/ciphers/chacha.js';

interface Cipher {
    keyLength: number;
    ivLength: number;
    /** `tag` is what follows the encrypted part. May throw for a wrong key. */
    decrypt(key: Uint8Array, iv: Uint8Array, data: Uint8Array, tag: Uint8Array): Uint8Array;
}

const AES_MODES: Record<string, Omit<Cipher, 'keyLength'>> = {
    ctr: { ivLength: 16, decrypt: (key, iv, data) => ctr(key, iv).decrypt(data) },
    cbc: { ivLength: 16, decrypt: (key, iv, data) => cbc(key, iv, { disablePadding: true }).decrypt(data) },
    'gcm@openssh.com': {
        ivLength: 12,
        decrypt: (key, iv, data, tag) => gcm(key, iv).decrypt(Uint8Array.of(...data, ...tag)),
    },
};

export const CIPHERS = new Map<string, Cipher>([
    ...Object.entries(AES_MODES).flatMap(([name, mode]) =>
        [128, 192, 256].map((bits): [string, Cipher] => [`aes${bits}-${name}`, { ...mode, keyLength: bits / 8 }]),
    ),
    [
        // As packet 0 with no length field. The tag adds nothing to the checks that every key gets.
        'chacha20-poly1305@openssh.com',
        {
            keyLength: 64,
            ivLength: 0,
            decrypt: (key, _, data) => chacha20orig(key.subarray(0, 32), new Uint8Array(8), data, undefined, 1),
        },
    ],
]);
