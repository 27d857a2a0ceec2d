import { sha256 } from '@noble/hashes/sha2.js';
import { base64nopad } from '@scure/base';

/** Of a public key in SSH's wire format, as `ssh-keygen -l` prints it. */
export function fingerprintOf(blob: Uint8Array): string {
    return `SHA256:${base64nopad.encode(sha256(blob))}`;
}
