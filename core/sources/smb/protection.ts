// Keys, signing and encryption, after MS-SMB2 3.1.4.
import { equalBytes } from '@noble/ciphers/utils.js';
import { Failure } from '../../failure';
import { joinBytes, plainView } from '../../text/bytes';
import { ascii, Fields, malformed, u16, u32, u64, u8, zeros } from './fields';
import { loadCrypto } from './loadCrypto.cjs';
import { DIALECT, FLAG, type Reply, SIGNATURE_OFFSET } from './messages';

export const AES_128_CCM = { id: 1, name: 'aes-128-ccm', keyBytes: 16, nonceBytes: 11 };
export type Cipher = typeof AES_128_CCM;

/** In the order that we prefer. */
export const CIPHERS: Cipher[] = [
    { id: 2, name: 'aes-128-gcm', keyBytes: 16, nonceBytes: 12 },
    { id: 4, name: 'aes-256-gcm', keyBytes: 32, nonceBytes: 12 },
    AES_128_CCM,
    { id: 3, name: 'aes-256-ccm', keyBytes: 32, nonceBytes: 11 },
];

const BLOCK = 16;
const SEALED = u8(0xfd, 0x53, 0x4d, 0x42);
const SEAL_BYTES = 52;
const TAG = { authTagLength: BLOCK };

export const isSealed = (frame: Uint8Array): boolean => frame[0] === SEALED[0];

export function tampered(): Failure {
    return new Failure('other', 'A reply failed its signature check. It may have been changed on the way.');
}

const hmacSha256 = (key: Uint8Array, bytes: Uint8Array): Uint8Array =>
    loadCrypto().createHmac('sha256', key).update(bytes).digest();

/** RFC 4493 over native AES-CBC. Node has no CMAC, and one in JavaScript is too slow without a JIT. */
export function aesCmac(key: Uint8Array, message: Uint8Array): Uint8Array {
    const lastBlock = (blocks: Uint8Array): Uint8Array =>
        Uint8Array.from(loadCrypto().createCipheriv('aes-128-cbc', key, zeros(BLOCK)).update(blocks).subarray(-BLOCK));
    const doubled = (block: Uint8Array): Uint8Array =>
        block.map((byte, at) => (byte << 1) ^ (at < BLOCK - 1 ? block[at + 1]! >> 7 : (block[0]! >> 7) * 0x87));

    const padded = zeros(Math.ceil(message.length / BLOCK) * BLOCK || BLOCK);
    padded.set(message);
    let subkey = doubled(lastBlock(zeros(BLOCK)));
    if (padded.length > message.length) {
        padded[message.length] = 0x80;
        subkey = doubled(subkey);
    }
    subkey.forEach((byte, at) => (padded[padded.length - BLOCK + at]! ^= byte));
    return lastBlock(padded);
}

/** The keys of one session. */
export class Protection {
    private readonly keys: Record<'signing' | 'sending' | 'receiving', Uint8Array>;
    private sealedCount = 0;

    /** `handshake` is every message before the login's last reply. Dialect 3.1.1 binds the keys to it. */
    constructor(
        private readonly dialect: number,
        readonly cipher: Cipher | undefined,
        sessionKey: Uint8Array,
        handshake: Uint8Array[],
    ) {
        const hash = handshake.reduce(
            (sum, message) => loadCrypto().createHash('sha512').update(sum).update(message).digest(),
            zeros(64),
        );
        function derive(length: number, label311: string, label300: string, context300: string): Uint8Array {
            const purpose =
                dialect === DIALECT.v311 ? [ascii(`${label311}\0\0`), hash] : [ascii(`${label300}\0\0${context300}\0`)];
            const input = joinBytes([u32(1).reverse(), ...purpose, u32(length * 8).reverse()]);
            return Uint8Array.from(hmacSha256(sessionKey, input).subarray(0, length));
        }
        const length = cipher?.keyBytes ?? BLOCK;
        this.keys = {
            signing: dialect < DIALECT.v300 ? sessionKey : derive(BLOCK, 'SMBSigningKey', 'SMB2AESCMAC', 'SmbSign'),
            sending: derive(length, 'SMBC2SCipherKey', 'SMB2AESCCM', 'ServerIn '),
            receiving: derive(length, 'SMBS2CCipherKey', 'SMB2AESCCM', 'ServerOut'),
        };
    }

    sign(message: Uint8Array): void {
        message.set(this.signatureOf(message), SIGNATURE_OFFSET);
    }

    verify(reply: Reply): void {
        const blanked = joinBytes([
            reply.bytes(0, SIGNATURE_OFFSET),
            zeros(BLOCK),
            reply.bytes(SIGNATURE_OFFSET + BLOCK),
        ]);
        const isGenuine = equalBytes(this.signatureOf(blanked), reply.bytes(SIGNATURE_OFFSET, BLOCK));
        if (!isGenuine || !(reply.flags & FLAG.signed)) throw tampered();
    }

    seal(plain: Uint8Array, sessionId: Uint8Array): Uint8Array[] {
        if (!this.cipher) throw malformed();
        const header = joinBytes([u64(++this.sealedCount, 0), u32(plain.length), u16(0, 1), sessionId]);
        const nonce = header.slice(0, this.cipher.nonceBytes);
        const cipher = loadCrypto().createCipheriv(this.cipher.name, this.keys.sending, nonce, TAG);
        cipher.setAAD(header, { plaintextLength: plain.length });
        const sealed = [cipher.update(plain), cipher.final()];
        return [SEALED, cipher.getAuthTag(), header, ...sealed];
    }

    unseal(frame: Uint8Array): Uint8Array {
        const fields = new Fields(frame);
        const sealed = fields.bytes(SEAL_BYTES);
        if (!this.cipher || !equalBytes(fields.bytes(0, 4), SEALED) || fields.u32(36) !== sealed.length)
            throw malformed();
        const nonce = fields.bytes(20, this.cipher.nonceBytes);
        const cipher = loadCrypto().createDecipheriv(this.cipher.name, this.keys.receiving, nonce, TAG);
        try {
            cipher.setAuthTag(fields.bytes(4, BLOCK));
            cipher.setAAD(fields.bytes(20, SEAL_BYTES - 20), { plaintextLength: sealed.length });
            const plain = cipher.update(sealed);
            cipher.final();
            return plainView(plain);
        } catch {
            throw tampered();
        }
    }

    private signatureOf(message: Uint8Array): Uint8Array {
        const mac = this.dialect < DIALECT.v300 ? hmacSha256 : aesCmac;
        return mac(this.keys.signing, message).subarray(0, BLOCK);
    }
}
