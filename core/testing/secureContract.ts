import { constants, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer as createTcpServer } from 'node:net';
import type { Duplex } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { createServer, type TlsOptions } from 'node:tls';
import { TLSSocket as LenientServer, createSecureContext } from 'lemon-tls';
import { describe, expect, test } from 'vitest';
import type { Secure } from '../tls';
import { makeIdentity, serve } from './tlsServer';

const HOST = '127.0.0.1';
const identity = makeIdentity();
const stranger = makeIdentity();

/** Says whether it resumed a session, then echoes. */
const startEcho = (options: TlsOptions) =>
    serve(
        createServer({ ...identity, ...options }, (socket) => {
            socket.on('error', () => {}).write(socket.isSessionReused() ? 'R' : 'N');
            socket.pipe(socket);
        }),
    );

async function greetingOf(socket: unknown): Promise<string> {
    const [bytes] = await once(socket as Duplex, 'data');
    return Buffer.from(bytes).toString();
}

/** What every platform's `secure` must do. `problem` is what it says of a self-signed certificate. */
export function secureContract(secure: Secure, problem: string): void {
    describe.each(['TLSv1.2', 'TLSv1.3'] as const)('%s', (maxVersion) => {
        test.each([
            ['an RSA key', identity, 'auto'],
            ['an ECDSA key', makeIdentity('ec'), 'auto'],
            ['only P-384', identity, 'P-384'],
        ])(
            'shows the certificate and resumes again and again, with %s',
            async (_, { fingerprint, ...keys }, ecdhCurve) => {
                const dial = await startEcho({
                    ...keys,
                    maxVersion,
                    ecdhCurve,
                    requestCert: true,
                    rejectUnauthorized: false,
                });
                const control = await secure(await dial(), HOST);
                const name = 'O=Example, CN=localhost';
                expect(control.certificate).toMatchObject({ fingerprint, subject: name, issuer: name, problem });
                expect((Date.parse(control.certificate.expiresAt) - Date.now()) / 86_400_000).toBeCloseTo(2, 1);
                expect(await greetingOf(control.socket)).toBe('N');

                for (const size of [0, 2, 3_000_000]) {
                    const bytes = randomBytes(size);
                    const data = (await control.resume(await dial())) as Duplex;
                    expect((await buffer(data.end(bytes))).equals(Buffer.concat([Buffer.from('R'), bytes]))).toBe(true);
                }
            },
        );

        test('takes a data connection without resumption only from the same certificate', async () => {
            const options = { maxVersion, secureOptions: constants.SSL_OP_NO_TICKET };
            const control = await secure(await (await startEcho(options))(), HOST);
            await greetingOf(control.socket);

            expect(await greetingOf(await control.resume(await (await startEcho(options))()))).toBe('N');
            const dialStranger = await startEcho({ ...stranger, maxVersion });
            await expect(control.resume(await dialStranger())).rejects.toThrow('another certificate');
        });

        test('refuses a server that shows a certificate without holding its key', async () => {
            const startWith = (key: string) => {
                const context = createSecureContext({ cert: identity.cert, key });
                const options = { isServer: true, maxVersion, SNICallback: (_, use) => use(null, context) };
                return serve(createTcpServer((socket) => new LenientServer(socket, options).on('error', () => {})));
            };
            await secure(await (await startWith(identity.key))(), HOST);
            await expect(secure(await (await startWith(stranger.key))(), HOST)).rejects.toThrow('could not be set up');
        });
    });

    test('names the cause when there is no TLS 1.2 to be had', async () => {
        const old = await startEcho({ minVersion: 'TLSv1', maxVersion: 'TLSv1.1' });
        await expect(secure(await old(), HOST)).rejects.toThrow('TLS 1.2 or later could not be set up');
        const plain = await serve(createTcpServer((socket) => socket.write('220 Ready\r\n')));
        await expect(secure(await plain(), HOST)).rejects.toThrow('TLS 1.2 or later could not be set up');
        const closing = await serve(createTcpServer((socket) => socket.end()));
        await expect(secure(await closing(), HOST)).rejects.toMatchObject({ code: 'unreachable' });
    });
}
