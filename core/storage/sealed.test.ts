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

test('nothing is written while the keychain refuses the key', async () => {
    const { drafts, failures, store } = start();
    failures.secrets = new Error('Locked');
    await expect(store().write('a', SECRET)).rejects.toThrow('Locked');
    expect(await drafts.keys()).toEqual([]);
    delete failures.secrets;
    await store().write('a', SECRET);
    expect(await store().read('a')).toEqual(SECRET);
});
