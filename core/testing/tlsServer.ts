import { X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import { type AddressInfo, connect, type Server, type Socket } from 'node:net';
import { onTestFinished } from 'vitest';
import { runProgram } from '../../testing/servers/programs';

/** A self-signed certificate for 127.0.0.1, and its key. */
export function makeIdentity(kind: 'rsa' | 'ec' = 'rsa') {
    const text = runProgram(
        'openssl',
        ...['req', '-x509', '-nodes', '-days', '2', '-subj', '/O=Example/CN=localhost', '-keyout', '-'],
        ...['-addext', 'subjectAltName=IP:127.0.0.1', '-newkey'],
        ...(kind === 'rsa' ? ['rsa:2048'] : ['ec', '-pkeyopt', 'ec_paramgen_curve:P-256']),
    );
    const [key, cert] = text.split(/(?=-----BEGIN)/);
    return { key, cert, fingerprint: new X509Certificate(cert).fingerprint256 };
}

/** Listens on loopback until the test ends. Returns a way to dial it. */
export async function serve(server: Server): Promise<() => Promise<Socket>> {
    await once(server.listen(0, '127.0.0.1'), 'listening');
    server.on('connection', (socket) => socket.on('error', () => {}));
    const sockets: Socket[] = [];
    onTestFinished(() => {
        for (const socket of sockets) socket.destroy();
        server.close();
    });
    return async () => {
        const socket = connect((server.address() as AddressInfo).port, '127.0.0.1');
        sockets.push(socket);
        await once(socket, 'connect');
        return socket;
    };
}
