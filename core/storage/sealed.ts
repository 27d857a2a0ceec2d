import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { bytesToHex, concatBytes, hexToBytes, utf8ToBytes } from '@noble/ciphers/utils.js';
import { Failure } from '../failure';
import type { BlobStore, SecretStore } from '../platform';

/** A sealed value is this byte, a nonce, then the XChaCha20-Poly1305 ciphertext. */
const FORMAT = 1;
const NONCE_BYTES = 24;
const KEY_BYTES = 32;
const KEY_NAME = 'sealing-key';

/** A sealed value that cannot be opened: its key is gone, or it was altered. */
export class BrokenSeal extends Failure {
    constructor() {
        super('other', 'The stored copy is encrypted, and its key is gone or the copy is damaged.');
    }
}

/** Stores that share secure storage share one key, so two first writes cannot make one each. */
const keys = new WeakMap<SecretStore, Promise<Uint8Array>>();

/**
 * Encrypts each value, bound to its name, under a key in secure storage. Names are not hidden. `read` rejects with
 * `BrokenSeal`, as it does after every restart where `secrets.lasts()` is false.
 */
export function sealed(blobs: BlobStore, secrets: SecretStore, randomBytes: (count: number) => Uint8Array): BlobStore {
    async function findOrMakeKey(): Promise<Uint8Array> {
        const stored = await secrets.get(KEY_NAME);
        if (stored !== null) return hexToBytes(stored);
        const key = randomBytes(KEY_BYTES);
        await secrets.set(KEY_NAME, bytesToHex(key));
        return key;
    }

    function sealingKey(): Promise<Uint8Array> {
        const key = keys.get(secrets) ?? findOrMakeKey();
        keys.set(secrets, key);
        // A keychain that is locked now may open later.
        key.catch(() => keys.delete(secrets));
        return key;
    }

    return {
        keys: () => blobs.keys(),
        remove: (name) => blobs.remove(name),
        async write(name, bytes) {
            const nonce = randomBytes(NONCE_BYTES);
            const cipher = xchacha20poly1305(await sealingKey(), nonce, utf8ToBytes(name));
            await blobs.write(name, concatBytes(Uint8Array.of(FORMAT), nonce, cipher.encrypt(bytes)));
        },
        async read(name) {
            const stored = await blobs.read(name);
            if (!stored) return null;
            if (stored[0] !== FORMAT) throw new BrokenSeal();
            const key = await sealingKey();
            try {
                const nonce = stored.subarray(1, 1 + NONCE_BYTES);
                return xchacha20poly1305(key, nonce, utf8ToBytes(name)).decrypt(stored.subarray(1 + NONCE_BYTES));
            } catch {
                throw new BrokenSeal();
            }
        },
    };
}
