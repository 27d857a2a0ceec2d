import type { Socket } from '@text-editor/core/network';
import { anotherServer, describeCertificate, failedHandshake, type Secure } from '@text-editor/core/tls';
import { X509Certificate } from 'react-native-quick-crypto';
import { TlsStream } from './tlsStream';

/** P-256, X25519 and P-384. vsftpd takes only the first, and the library cannot resume after being asked for another. */
const GROUPS = [0x17, 0x1d, 0x18];
/** AES-GCM only: the library also offers ChaCha20 for TLS 1.2, where it does not implement it. */
const CIPHER_SUITES = [0x1301, 0x1302, 0xc02b, 0xc02c, 0xc02f, 0xc030];
/** Ed25519, then ECDSA, RSA-PSS and RSA with SHA-2. The library would add SHA-1. */
const SIGNATURES = [0x807, 0x403, 0x503, 0x603, 0x804, 0x805, 0x806, 0x401, 0x501, 0x601];

/** The system's authorities are out of JavaScript's reach, so every certificate has to be pinned. */
const UNCHECKED = 'On a phone or tablet, this app cannot check who issued it.';

export const secure: Secure = async (socket, host) => {
    const servername = /^[\d.]+$|:/.test(host) ? undefined : host;
    const control = await handshake(socket, servername);
    const shown = certificateOf(control);
    if (!shown) {
        control.destroy();
        throw failedHandshake('no certificate');
    }
    let newest = control;
    return {
        socket: control,
        certificate: describeCertificate(shown, shown.validToDate, UNCHECKED),
        async resume(other) {
            const data = await handshake(other, servername, newest.ticket ? newest : control);
            // Without a certificate, the library finishes only a handshake that resumes the session. It does not
            // check the version, though, and under another one the session's secret would go unused.
            const fingerprint = (certificateOf(data) ?? shown).fingerprint256;
            if (data.version === control.version && fingerprint === shown.fingerprint256) return (newest = data);
            data.destroy();
            throw anotherServer();
        },
    };
};

function handshake(socket: Socket, servername: string | undefined, earlier?: TlsStream): Promise<TlsStream> {
    const stream = new TlsStream(socket, { servername, session: earlier?.ticket });
    const group = earlier?.session.getNegotiationResult().group;
    stream.session.set_context({
        local_supported_groups: group ? [...new Set([group, ...GROUPS])] : [...GROUPS],
        local_supported_cipher_suites: CIPHER_SUITES,
        local_supported_signature_algorithms: SIGNATURES,
        // A server may give no TLS 1.3 tickets without this. The library adds it only when it resumes.
        local_extensions: earlier ? [] : [{ type: 'PSK_KEY_EXCHANGE_MODES', value: [1] }],
    });
    return new Promise((resolve, reject) => stream.on('connect', () => resolve(stream)).on('error', reject));
}

function certificateOf({ session }: TlsStream): X509Certificate | undefined {
    const leaf = session.getPeerCertificate()?.[0];
    return leaf && new X509Certificate(leaf.cert);
}
