// ssh2 offers an algorithm when it finds the calls for it, so this names only what quick-crypto does as Node does.
// `encapsulate` is left out: quick-crypto's `generateKeyPairSync` makes no ML-KEM keys.
import { poly1305 } from '@noble/ciphers/_poly1305.js';
import { getCiphers as nativeCiphers, getHashes as nativeHashes } from 'react-native-quick-crypto';
import { Buffer } from './buffer';

export {
    createCipheriv,
    createDecipheriv,
    createDiffieHellman,
    createDiffieHellmanGroup,
    createECDH,
    createHash,
    createHmac,
    createPublicKey,
    diffieHellman,
    generateKeyPairSync,
    randomFillSync,
    sign,
    timingSafeEqual,
    verify,
} from 'react-native-quick-crypto';

/** OpenSSL lists `AES-128-GCM` and `SHA2-256`, but also answers to Node's `aes-128-gcm` and `sha256`. */
const nodeName = (name: string): string => name.toLowerCase().replace(/^sha2-/, 'sha');

export const getCiphers = (): string[] => nativeCiphers().map(nodeName);
export const getHashes = (): string[] => nativeHashes().map(nodeName);

interface Mac {
    update(bytes: Uint8Array): Mac;
    final(): Buffer;
}

/** Without these two, every connection would wait for ssh2's own Poly1305, which is WebAssembly. */
export const getMacs = (): string[] => ['poly1305'];

export function createMac(_name: 'poly1305', key: Uint8Array): Mac {
    const state = poly1305.create(key);
    const mac: Mac = {
        update(bytes) {
            state.update(bytes);
            return mac;
        },
        final: () => Buffer.from(state.digest()),
    };
    return mac;
}
