// The parts in use. The published types would bring Node's globals into the pages.

declare module 'bcrypt-pbkdf' {
    const bcrypt: {
        /** Fills `key`, and returns 0 on success. */
        pbkdf(
            passphrase: Uint8Array,
            passphraseLength: number,
            salt: Uint8Array,
            saltLength: number,
            key: Uint8Array,
            keyLength: number,
            rounds: number,
        ): number;
    };
    export default bcrypt;
}

declare module 'node-forge' {
    export interface Asn1 {
        type: number;
        value: string | Asn1[];
    }
    interface ByteBuffer {
        getBytes(): string;
    }
    export interface Decipher {
        start(options: { iv: string }): void;
        update(data: ByteBuffer): void;
        finish(): boolean;
        output: ByteBuffer;
    }
    const forge: {
        asn1: {
            fromDer(der: string, options: { decodeBitStrings: boolean }): Asn1;
            derToOid(der: string): string;
        };
        cipher: { createDecipher(algorithm: string, key: string): Decipher };
        pbe: {
            getCipher(oid: string, parameters: Asn1, passphrase: string): Decipher;
            opensslDeriveBytes(passphrase: string, salt: string, length: number): string;
        };
        util: {
            createBuffer(bytes: string): ByteBuffer;
            binary: { raw: { encode(bytes: Uint8Array): string; decode(bytes: string): Uint8Array } };
        };
    };
    export default forge;
}
