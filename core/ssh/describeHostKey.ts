import { sha256 } from '@noble/hashes/sha2.js';
import { base64nopad } from '@scure/base';
import type { HostKey } from './loginService';

export function describeHostKey(blob: Uint8Array): HostKey {
    return {
        type: String.fromCharCode(...blob.subarray(4, 4 + blob[3]!)),
        fingerprint: `SHA256:${base64nopad.encode(sha256(blob))}`,
    };
}
