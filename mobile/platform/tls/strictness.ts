// What TLS forbids but lemon-tls accepts. Each would let someone on the path pass for the server or alter its data.
import { hasBytesAt } from '@text-editor/core/text/bytes';
import type { HandshakeMessage } from './loadTls.cjs';

const TLS_1_2 = 0x0303;
export const TLS_1_3 = 0x0304;
export const RECORD = { headerBytes: 5, alert: 21, data: 23 };

/** How the random value of a ServerHello starts when it asks the client to try again (RFC 8446, 4.1.3). */
const RETRY_RANDOM = [0xcf, 0x21, 0xad, 0x74, 0xe5, 0x9a, 0x61, 0x11];
/** pre_shared_key and key_share. In TLS 1.2 the library would prefer that unsigned key to the signed one. */
const ONLY_IN_1_3 = [41, 51];

/** For each version, what may follow each message. A second certificate would replace the one that signed. */
const NEXT: Record<number, Record<string, string[]>> = {
    [TLS_1_2]: {
        server_hello: ['certificate', 'new_session_ticket', 'finished'],
        certificate: ['server_key_exchange'],
        server_key_exchange: ['certificate_request', 'server_hello_done'],
        certificate_request: ['server_hello_done'],
        server_hello_done: ['new_session_ticket', 'finished'],
        new_session_ticket: ['finished'],
    },
    [TLS_1_3]: {
        hello_retry_request: ['server_hello_1_3'],
        server_hello_1_3: ['encrypted_extensions'],
        encrypted_extensions: ['certificate_request', 'certificate', 'finished'],
        certificate_request: ['certificate'],
        certificate: ['certificate_verify'],
        certificate_verify: ['finished'],
        finished: ['new_session_ticket', 'key_update'],
        new_session_ticket: ['new_session_ticket', 'key_update'],
        key_update: ['new_session_ticket', 'key_update'],
    },
};

/** Returns a function to call with each of the server's messages, which throws at one that is out of place. */
export function watchOrder(): (message: HandshakeMessage, version: number | null) => void {
    let last: string | undefined;
    return (message, version) => {
        const name = nameOf(message);
        const isInPlace = last ? NEXT[version ?? 0]?.[last]?.includes(name) : message.type === 'server_hello';
        if (!isInPlace) throw new Error(`unexpected ${name}${last ? ` after ${last}` : ''}`);
        last = name;
    };
}

function nameOf({ type, random, extensions = [] }: HandshakeMessage): string {
    if (type !== 'server_hello') return type;
    if (random && hasBytesAt(random, 0, RETRY_RANDOM)) return 'hello_retry_request';
    return extensions.some((extension) => ONLY_IN_1_3.includes(extension.type)) ? 'server_hello_1_3' : type;
}

/** Throws at a record in clear text after the handshake, and at one too short to hold a whole authentication tag. */
export function checkRecord(record: Uint8Array, version: number | null, isSecured: boolean): void {
    const shortest = RECORD.headerBytes + (version === TLS_1_3 ? 17 : 24);
    if (record[0] === RECORD.data ? record.length < shortest : isSecured) throw new Error('unprotected record');
}
