// The parts of Node's `crypto` and of js-md4 that we use.

interface Hash {
    update(bytes: Uint8Array): Hash;
    digest(): Uint8Array;
}

interface Cipher {
    setAAD(bytes: Uint8Array, options: { plaintextLength: number }): void;
    setAuthTag(tag: Uint8Array): void;
    getAuthTag(): Uint8Array;
    update(bytes: Uint8Array): Uint8Array;
    final(): Uint8Array;
}

type CreateCipher = (name: string, key: Uint8Array, iv: Uint8Array, options?: { authTagLength: number }) => Cipher;

export function loadCrypto(): {
    createHash(name: 'sha512'): Hash;
    createHmac(name: 'sha256', key: Uint8Array): Hash;
    createCipheriv: CreateCipher;
    createDecipheriv: CreateCipher;
};

export function loadMd4(): { array(bytes: Uint8Array): number[] };
