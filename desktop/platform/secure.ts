import { isIP } from 'node:net';
import type { Duplex } from 'node:stream';
import { connect, type TLSSocket } from 'node:tls';
import type { Socket } from '@text-editor/core/network';
import {
    anotherServer,
    closedInHandshake,
    describeCertificate,
    failedHandshake,
    type Secure,
} from '@text-editor/core/tls';

const UNKNOWN_ISSUER = 'It is not signed by an authority that this device trusts.';
const PROBLEMS: Record<string, string> = {
    DEPTH_ZERO_SELF_SIGNED_CERT: 'It is self-signed.',
    SELF_SIGNED_CERT_IN_CHAIN: UNKNOWN_ISSUER,
    UNABLE_TO_GET_ISSUER_CERT_LOCALLY: UNKNOWN_ISSUER,
    UNABLE_TO_VERIFY_LEAF_SIGNATURE: UNKNOWN_ISSUER,
    CERT_HAS_EXPIRED: 'It has expired.',
    CERT_NOT_YET_VALID: 'It is not valid yet.',
    ERR_TLS_CERT_ALTNAME_INVALID: 'It was issued for another host.',
};

export const secure: Secure = async (socket, host) => {
    let session: Buffer | undefined;
    // In TLS 1.3 sessions arrive after the handshake, and some servers take each only once.
    const keep = (newest: Buffer): void => void (session = newest);
    const control = start(socket, host).on('session', keep);
    await handshake(control);
    const shown = control.getPeerX509Certificate();
    if (!shown) {
        control.destroy();
        throw failedHandshake('no certificate');
    }
    return {
        socket: control,
        certificate: describeCertificate(shown, new Date(shown.validTo), problemOf(control)),
        async resume(other) {
            const data = start(other, host, session);
            await handshake(data);
            // A resumed handshake shows no certificate: holding the session's secret is the proof.
            if (data.isSessionReused() || data.getPeerX509Certificate()?.raw.equals(shown.raw)) {
                return data.on('session', keep);
            }
            data.destroy();
            throw anotherServer();
        },
    };
};

function start(socket: Socket, host: string, session?: Buffer): TLSSocket {
    return connect({
        socket: socket as Duplex,
        host,
        servername: isIP(host) ? undefined : host,
        session,
        minVersion: 'TLSv1.2',
        // Node still verifies, and the caller judges the result.
        rejectUnauthorized: false,
    });
}

function handshake(socket: TLSSocket): Promise<void> {
    return new Promise((resolve, reject) => {
        socket.on('secureConnect', resolve);
        socket.on('close', () => reject(closedInHandshake()));
        socket.on('error', ({ reason }: { reason?: string }) => {
            reject(reason ? failedHandshake(reason) : closedInHandshake());
        });
    });
}

function problemOf({ authorized, authorizationError }: TLSSocket): string | null {
    const code = String(authorizationError);
    return authorized ? null : (PROBLEMS[code] ?? `It does not verify (${code}).`);
}
