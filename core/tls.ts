import { Failure } from './failure';
import type { Socket } from './network';

export interface Certificate {
    /** The SHA-256 of the whole certificate, as `openssl x509 -fingerprint` prints it: `AB:CD:…`. */
    fingerprint: string;
    subject: string;
    issuer: string;
    /** ISO 8601. */
    expiresAt: string;
    /** Why it does not verify for the host, for the user. Null if it does. */
    problem: string | null;
}

export interface Secured {
    /** Its `end` sends TLS's own closing message, which FTP servers wait for. */
    socket: Socket;
    /** The caller must judge it before sending anything. */
    certificate: Certificate;
    /** Secures another socket by resuming this session. Rejects unless the same server is at its other end. */
    resume(socket: Socket): Promise<Socket>;
}

/** Runs TLS 1.2 or later over a connected socket, which may have carried clear text before. */
export type Secure = (socket: Socket, host: string) => Promise<Secured>;

export const anotherServer = (): Failure =>
    new Failure('other', 'The data connection showed another certificate than the server did, so it was refused.');

export const closedInHandshake = (): Failure =>
    new Failure('unreachable', 'The server closed the connection while encryption was being set up.');

/** `cause` is the TLS library's own word for it. */
export const failedHandshake = (cause: string): Failure =>
    new Failure('other', `Encryption with TLS 1.2 or later could not be set up (${cause}).`);

/** From an `X509Certificate`, Node's or quick-crypto's, which puts each part of a name on a line. */
export function describeCertificate(
    { fingerprint256, subject = '', issuer = '' }: { fingerprint256: string; subject?: string; issuer?: string },
    expiry: Date,
    problem: string | null,
): Certificate {
    return {
        fingerprint: fingerprint256,
        subject: subject.split('\n').join(', '),
        issuer: issuer.split('\n').join(', '),
        expiresAt: expiry.toISOString(),
        problem,
    };
}
