import { once } from 'node:events';
import { type AddressInfo, connect, createServer } from 'node:net';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';
import { startRelay } from '.';

/** A relay to a server that sends back what it gets. */
async function relayToEcho() {
    const server = createServer((socket) => socket.on('error', () => socket.destroy()).pipe(socket));
    await once(server.listen(0, '127.0.0.1'), 'listening');
    const relay = await startRelay((server.address() as AddressInfo).port);
    onTestFinished(async () => {
        await relay.stop();
        server.close();
    });
    const open = () => connect(relay.port, '127.0.0.1');
    return { relay, open, send: (message: string) => text(open().end(message)) };
}

test('delays a stream larger than its window, and loses none of it', async () => {
    const { relay, send } = await relayToEcho();
    relay.setDelay(60);
    const start = performance.now();
    await send('a');
    expect(performance.now() - start).toBeGreaterThan(50);
    const message = '0123456789'.repeat(1e6);
    expect((await send(message)) === message).toBe(true);
    expect(relay).toMatchObject({ connections: 2, bytes: { toServer: 1e7 + 1, toClient: 1e7 + 1 } });
});

test('cuts at an exact byte, once', async () => {
    const { relay, send } = await relayToEcho();
    relay.cutAfter(3, 'toClient');
    expect(await send('abcdef')).toBe('abc');
    expect(await send('abcdef')).toBe('abcdef');
});

test('holds everything while silent', async () => {
    const { relay, send } = await relayToEcho();
    relay.goSilent();
    const answer = send('abc');
    expect(await Promise.race([answer, sleep(100, 'nothing')])).toBe('nothing');
    await relay.restore();
    expect(await answer).toBe('abc');
});

test('drops, refuses, and comes back on the same port', async () => {
    const { relay, open, send } = await relayToEcho();
    const socket = open();
    await expect.poll(() => relay.openConnections).toBe(1);
    relay.refuse();
    relay.drop();
    expect(await text(socket)).toBe('');
    await expect(send('abc')).rejects.toThrow('ECONNREFUSED');
    await relay.restore();
    expect(await send('abc')).toBe('abc');
});

test('splits a message into bytes', async () => {
    const { relay, open } = await relayToEcho();
    relay.oneByteAtATime();
    const pieces: string[] = [];
    const socket = open().end('abcdef');
    socket.on('data', (piece) => pieces.push(String(piece)));
    await once(socket, 'end');
    expect(pieces.join('')).toBe('abcdef');
    expect(pieces.length).toBeGreaterThan(1);
});
