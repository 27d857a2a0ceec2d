// PKCS#1 (RFC 8017), SEC1 (RFC 5915) and PKCS#8 (RFC 5958), with the two ways in which OpenSSL encrypts them.
import { equalBytes, utf8ToBytes } from '@noble/ciphers/utils.js';
import { bytesToNumberBE } from '@noble/curves/utils.js';
import forge, { type Asn1, type Decipher } from 'node-forge';
import { Failure } from '../../failure';
import type { Armored } from './armor';
import {
    CURVES,
    damaged,
    ecdsaKey,
    ed25519Key,
    type PrivateKey,
    unsupportedCipher,
    unsupportedType,
    WrongPassphrase,
} from './privateKey';

const OIDS = {
    rsa: '1.2.840.113549.1.1.1',
    dsa: '1.2.840.10040.4.1',
    ec: '1.2.840.10045.2.1',
    ed25519: '1.3.101.112',
    pbes2: '1.2.840.113549.1.5.13',
};

const PUBLIC_KEY_TAG = 1;
/** OpenSSL's default is 2,048. */
const MAX_ROUNDS = 5_000_000;

const PEM_CIPHERS = new Map([
    ['AES-128-CBC', { algorithm: 'AES-CBC', keyLength: 16 }],
    ['AES-192-CBC', { algorithm: 'AES-CBC', keyLength: 24 }],
    ['AES-256-CBC', { algorithm: 'AES-CBC', keyLength: 32 }],
    ['DES-EDE3-CBC', { algorithm: '3DES-CBC', keyLength: 24 }],
]);

// Forge holds bytes in strings, one to a character.
const { encode: toForge, decode: fromForge } = forge.util.binary.raw;
const parse = (der: string): Asn1 => forge.asn1.fromDer(der, { decodeBitStrings: false });
const asBytes = (text: string): string => toForge(utf8ToBytes(text));

function child({ value }: Asn1, index: number): Asn1 {
    if (typeof value === 'string' || !value[index]) throw damaged();
    return value[index];
}

function content({ value }: Asn1): string {
    if (typeof value !== 'string') throw damaged();
    return value;
}

const bytesAt = (node: Asn1, index: number): Uint8Array => fromForge(content(child(node, index)));
const oidOf = (node: Asn1): string => forge.asn1.derToOid(content(node));

function rsaKey(pkcs1: Asn1): PrivateKey {
    return { type: 'ssh-rsa', fields: [1, 2, 3, 8, 4, 5].map((index) => bytesAt(pkcs1, index)), comment: '' };
}

/** macOS spells a curve's parameters out where others name it. Its order tells which it is. */
function ecKey(sec1: Asn1, parameters: Asn1): PrivateKey {
    const curve = CURVES.find(({ oid, math }) =>
        typeof parameters.value === 'string'
            ? oidOf(parameters) === oid
            : bytesToNumberBE(bytesAt(parameters, 4)) === math.Point.Fn.ORDER,
    );
    if (!curve) throw unsupportedType('a key on a curve that SSH does not use');
    const key = ecdsaKey(curve, bytesAt(sec1, 1));
    // Any number is a key, so only the public half, which comes last if at all, shows a wrong letter.
    const last = child(sec1, sec1.value.length - 1);
    if (last.type !== PUBLIC_KEY_TAG) return key;
    const stated = curve.math.Point.fromBytes(bytesAt(last, 0).subarray(1));
    if (!equalBytes(stated.toBytes(false), key.fields[1]!)) throw damaged();
    return key;
}

function pkcs8Key(info: Asn1): PrivateKey {
    const algorithm = child(info, 1);
    const oid = oidOf(child(algorithm, 0));
    const key = (): Asn1 => parse(content(child(info, 2)));
    if (oid === OIDS.rsa) return rsaKey(key());
    if (oid === OIDS.ec) return ecKey(key(), child(algorithm, 1));
    if (oid === OIDS.ed25519) return ed25519Key(fromForge(content(key())));
    throw unsupportedType(oid === OIDS.dsa ? 'a DSA key' : 'a kind of key that SSH does not use');
}

function decrypt(decipher: Decipher, data: string): Asn1 {
    decipher.update(forge.util.createBuffer(data));
    try {
        const key = decipher.finish() ? parse(decipher.output.getBytes()) : null;
        if (key && typeof key.value !== 'string') return key;
    } catch {
        // A wrong key often leaves padding that looks right.
    }
    throw new WrongPassphrase();
}

function decryptPem(data: string, { cipher, iv }: NonNullable<Armored['encryption']>, passphrase: string): Asn1 {
    const known = PEM_CIPHERS.get(cipher);
    if (!known) throw unsupportedCipher();
    const key = forge.pbe.opensslDeriveBytes(asBytes(passphrase), toForge(iv.subarray(0, 8)), known.keyLength);
    const decipher = forge.cipher.createDecipher(known.algorithm, key);
    decipher.start({ iv: toForge(iv) });
    return decrypt(decipher, data);
}

function decryptPkcs8(info: Asn1, passphrase: string): Asn1 {
    const scheme = child(info, 0);
    const oid = oidOf(child(scheme, 0));
    const derivation = oid === OIDS.pbes2 ? child(child(child(scheme, 1), 0), 1) : child(scheme, 1);
    if (bytesToNumberBE(bytesAt(derivation, 1)) > MAX_ROUNDS)
        throw new Failure('too-large', `This key’s passphrase takes more than ${MAX_ROUNDS} rounds.`);
    let decipher;
    try {
        // The older PKCS#12 schemes take characters, not bytes.
        decipher = forge.pbe.getCipher(oid, child(scheme, 1), oid === OIDS.pbes2 ? asBytes(passphrase) : passphrase);
    } catch {
        throw unsupportedCipher();
    }
    return decrypt(decipher, content(child(info, 1)));
}

export function readPem({ label, body, encryption }: Armored, passphrase: string): PrivateKey {
    if (label === 'DSA') throw unsupportedType('a DSA key');
    const der = toForge(body);
    const root = encryption ? decryptPem(der, encryption, passphrase) : parse(der);
    if (label === 'RSA') return rsaKey(root);
    if (label === 'EC') return ecKey(root, child(child(root, 2), 0));
    return pkcs8Key(label === 'ENCRYPTED' ? decryptPkcs8(root, passphrase) : root);
}
