import { createCipheriv, createHmac, X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import type { Socket } from 'node:net';
import { Duplex, PassThrough } from 'node:stream';
import { createServer } from 'node:tls';
import { secureContract } from '@text-editor/core/testing/secureContract';
import { makeIdentity, serve } from '@text-editor/core/testing/tlsServer';
import { expect, test, vi } from 'vitest';
import { secure } from './secure';

vi.mock('@craftzdog/react-native-buffer', () => ({ Buffer }));
vi.mock('react-native-quick-crypto', () => ({
    X509Certificate: class extends X509Certificate {
        get validToDate() {
            return new Date(this.validTo);
        }
    },
}));

secureContract(secure, 'On a phone or tablet, this app cannot check who issued it.');

const identity = makeIdentity();
const [HANDSHAKE, DATA, SERVER_HELLO, CERTIFICATE, KEY_EXCHANGE] = [22, 23, 2, 11, 12];

/** A socket to a real server, whose records pass through `alter`. */
async function dialAltered(maxVersion, alter: (record: Buffer, earlier: Buffer[]) => Buffer[]) {
    const keyLog: string[] = [];
    const server = createServer({ ...identity, maxVersion }).on('keylog', (line) => keyLog.push(line.toString()));
    const real: Socket = await (await serve(server))();
    const incoming = new PassThrough();
    const earlier: Buffer[] = [];
    let unread = Buffer.alloc(0);
    real.on('data', (bytes) => {
        unread = Buffer.concat([unread, bytes]);
        while (unread.length >= 5 && unread.length >= 5 + unread.readUInt16BE(3)) {
            const record = unread.subarray(0, 5 + unread.readUInt16BE(3));
            unread = unread.subarray(record.length);
            incoming.write(Buffer.concat(alter(record, earlier)));
            earlier.push(record);
        }
    });
    return { socket: Duplex.from({ readable: incoming, writable: real }), incoming, keyLog };
}

const holds = (record: Buffer, message: number) => record[0] === HANDSHAKE && record[5] === message;

test('refuses a second certificate after the signature', async () => {
    const { socket } = await dialAltered('TLSv1.2', (record, earlier) =>
        holds(record, KEY_EXCHANGE) ? [record, earlier.find((one) => holds(one, CERTIFICATE))] : [record],
    );
    await expect(secure(socket, 'localhost')).rejects.toThrow('unexpected certificate after server_key_exchange');
});

test('refuses an unsigned key in a TLS 1.2 hello', async () => {
    const keyShare = Buffer.concat([Buffer.from('00330024001d0020', 'hex'), Buffer.alloc(32, 9)]);
    const { socket } = await dialAltered('TLSv1.2', (record) => {
        if (!holds(record, SERVER_HELLO)) return [record];
        for (const at of [3, 7, 47 + record[43]]) record.writeUInt16BE(record.readUInt16BE(at) + keyShare.length, at);
        return [record, keyShare];
    });
    await expect(secure(socket, 'localhost')).rejects.toThrow('unexpected certificate after server_hello_1_3');
});

/** The first record of data under a TLS 1.3 secret, with AES-256-GCM (RFC 8446, 5.2 and 7.3). */
function seal(secret: Buffer, text: string): Buffer {
    const expand = (label: string, length: number) =>
        createHmac('sha384', secret)
            .update(Buffer.from([0, length, label.length, ...Buffer.from(label), 0, 1]))
            .digest()
            .subarray(0, length);
    const header = Buffer.from([DATA, 3, 3, 0, text.length + 17]);
    const cipher = createCipheriv('aes-256-gcm', expand('tls13 key', 32), expand('tls13 iv', 12)).setAAD(header);
    const content = Buffer.from([...Buffer.from(text), DATA]);
    return Buffer.concat([header, cipher.update(content), cipher.final(), cipher.getAuthTag()]);
}

test('refuses data from a server that has not yet proved who it is', async () => {
    const { socket, keyLog } = await dialAltered('TLSv1.3', (record) => {
        if (record[0] !== DATA) return [record];
        const [, secret] = /SERVER_HANDSHAKE_TRAFFIC_SECRET \w+ (\w+)/.exec(keyLog.join(''));
        return [seal(Buffer.from(secret, 'hex'), '230 Logged in\r\n')];
    });
    await expect(secure(socket, 'localhost')).rejects.toThrow('data before the end of the handshake');
});

test.each([
    ['TLSv1.3', 'TLSv1.2'],
    ['TLSv1.2', 'TLSv1.3'],
] as const)('a %s login refuses a data connection in %s', async (first, second) => {
    const dial = async (maxVersion) =>
        (
            await serve(
                createServer({ ...identity, maxVersion }, (socket) => socket.on('error', () => {}).write('220')),
            )
        )();
    const control = await secure(await dial(first), 'localhost');
    await once(control.socket as Duplex, 'data');
    await expect(control.resume(await dial(second))).rejects.toThrow('another certificate');
});

test.each([
    ['TLSv1.3', 'a key update in clear text', '16030300051800000100', 'unprotected record'],
    ['TLSv1.2', 'a second change of cipher', '140303000101', 'unprotected record'],
    ['TLSv1.3', 'a record with a short tag', `170303000f${'00'.repeat(15)}`, 'unprotected record'],
    ['TLSv1.2', 'a record with a wrong tag', `1703030020${'00'.repeat(32)}`, 'bad_record_mac'],
    ['TLSv1.3', 'an alert with a wrong tag', `1703030013${'00'.repeat(19)}`, 'bad_record_mac'],
])('breaks off %s at %s', async (version, _, record, cause) => {
    const { socket, incoming } = await dialAltered(version, (unchanged) => [unchanged]);
    const secured = await secure(socket, 'localhost');
    incoming.write(Buffer.from(record, 'hex'));
    expect((await once(secured.socket as Duplex, 'error'))[0].message).toContain(cause);
});
