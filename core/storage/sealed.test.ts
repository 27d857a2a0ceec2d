import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { expect, test } from 'vitest';
import { createMemoryPlatform } from '../testing/memoryPlatform';
import { createMemorySecrets } from './memorySecrets';
import { BrokenSeal, sealed } from './sealed';

const SECRET = new Uint8Array(Buffer.from('root:hunter2'));

function start() {
    const { drafts, secrets, randomBytes, failures } = createMemoryPlatform();
    return { drafts, secrets, failures, store: (keychain = secrets) => sealed(drafts, keychain, randomBytes) };
}

test('stores that start together share a key, which opens their values in the next run', async () => {
    const { drafts, secrets, store } = start();
    await Promise.all([store().write('a', SECRET), store().write('b', new Uint8Array())]);
    const first = await drafts.read('a');
    expect(Buffer.from(first).includes('hunter2')).toBe(false);

    const next = store({ ...secrets });
    expect(await Promise.all(['a', 'b', 'c'].map(next.read))).toEqual([SECRET, new Uint8Array(), null]);
    await next.write('a', SECRET);
    expect(await drafts.read('a')).not.toEqual(first);
});

test('a value that is altered, cut, renamed or without its key does not open', async () => {
    const { drafts, store } = start();
    await store().write('a', SECRET);
    const good = await drafts.read('a');
    await expect(store(createMemorySecrets()).read('a')).rejects.toThrow(BrokenSeal);
    await drafts.write('b', good);
    await expect(store().read('b')).rejects.toThrow(BrokenSeal);
    for (const index of good.keys()) {
        for (const bad of [good.with(index, good[index] ^ 1), good.subarray(0, index)]) {
            await drafts.write('a', bad);
            await expect(store().read('a')).rejects.toThrow(BrokenSeal);
        }
    }
});

const PIECE = 16 * 1024;
const LARGE = Uint8Array.from({ length: 3 * PIECE }, (_, index) => index % 251);

test('a large value opens only with all its pieces in their order', async () => {
    const { drafts, store } = start();
    for (const size of [PIECE, PIECE + 1, LARGE.length]) {
        await store().write('a', LARGE.subarray(0, size));
        expect(Buffer.compare(await store().read('a'), LARGE.subarray(0, size))).toBe(0);
    }
    const good = await drafts.read('a');
    const piece = (index: number) => good.subarray(25 + index * (PIECE + 16)).subarray(0, PIECE + 16);
    for (const order of [[0], [0, 1], [0, 2], [2], [1, 0, 2], [0, 1, 2, 2]]) {
        await drafts.write('a', Buffer.concat([good.subarray(0, 25), ...order.map(piece)]));
        await expect(store().read('a')).rejects.toThrow(BrokenSeal);
    }
    // Each piece alone, under the nonce that it was sealed with.
    for (const [index, place] of [1, 3, 4].entries()) {
        await drafts.write('a', Buffer.concat([good.subarray(0, 25).with(4, good[4] ^ place), piece(index)]));
        await expect(store().read('a')).rejects.toThrow(BrokenSeal);
    }
});

test('a large value that was sealed whole opens', async () => {
    const { drafts, secrets, store } = start();
    const [key, nonce] = [Buffer.alloc(32, 1), Buffer.alloc(24, 2)];
    await secrets.set('sealing-key', key.toString('hex'));
    const cipher = xchacha20poly1305(key, nonce, Buffer.from('a'));
    await drafts.write('a', Buffer.concat([Uint8Array.of(1), nonce, cipher.encrypt(LARGE)]));
    expect(Buffer.compare(await store().read('a'), LARGE)).toBe(0);
});

test('nothing is written while the keychain refuses the key', async () => {
    const { drafts, failures, store } = start();
    failures.secrets = new Error('Locked');
    await expect(store().write('a', SECRET)).rejects.toThrow('Locked');
    expect(await drafts.keys()).toEqual([]);
    delete failures.secrets;
    await store().write('a', SECRET);
    expect(await store().read('a')).toEqual(SECRET);
});
