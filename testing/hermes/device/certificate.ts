// quick-crypto's X.509 object, for certificates with an RSA key.
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, concatBytes } from '@noble/hashes/utils.js';
import { viewOf } from './digests';
import { fieldsOf, KeyHandle, valuesIn } from './keys';

const textOf = (bytes: Uint8Array) => String.fromCharCode(...bytes);
const commonName = (name: Uint8Array) => `CN=${textOf(fieldsOf(valuesIn(name)[0])[1])}`;

export class CertificateHandle {
    der: Uint8Array;
    /** Version, serial number, algorithm, issuer, validity, subject and key. */
    fields: Uint8Array[];

    init(der: ArrayBuffer): void {
        this.der = viewOf(der).slice();
        this.fields = valuesIn(fieldsOf(this.der)[0]);
    }

    issuer = () => commonName(this.fields[3]);
    subject = () => commonName(this.fields[5]);
    fingerprint256 = () => bytesToHex(sha256(this.der)).toUpperCase().match(/../g)!.join(':');

    validToDate(): number {
        const time = textOf(valuesIn(this.fields[4])[1]);
        return Date.parse(time.replace(/(..)(..)(..)(..)(..)(..)/, '20$1-$2-$3T$4:$5:$6'));
    }

    publicKey(): KeyHandle {
        const key = this.fields[6];
        const der = concatBytes(Uint8Array.of(0x30, 0x82, key.length >> 8, key.length), key);
        return Object.assign(new KeyHandle(), { der });
    }
}
