import { expect, it } from 'vitest';
import { createMemoryPlatform } from '../testing/memoryPlatform';
import { createKeys } from './createKeys';
import type { KeyInfo } from './keyService';
import { publicHalf, sshKeygen } from './testing/realKeys';

async function start(platform = createMemoryPlatform()) {
    const shown = { keys: [] as KeyInfo[] };
    const storage = { store: platform.records, randomId: platform.randomId, report: expect.fail };
    const keys = await createKeys(platform, storage, (changes) => Object.assign(shown, changes));
    return { ...keys, platform, shown };
}

it('keeps an imported key opened in secure storage, and only its public half in records', async () => {
    const { service, platform } = await start();
    const { text, publicKey, fingerprint } = sshKeygen('-t ed25519', 'blue tree 7');
    expect(await service.import(text, { passphrase: 'red' })).toBe('wrong-passphrase');
    await service.import(text, { passphrase: 'blue tree 7' });

    const { ring, shown } = await start(platform);
    const expected = { id: expect.any(String), name: 'me@laptop', type: 'ssh-ed25519', publicKey, fingerprint };
    expect(JSON.parse(await platform.records.get('keys')).data).toEqual([expected]);
    expect(publicHalf(await ring.privateKey(shown.keys[0].id))).toBe(publicKey);
});

it('keeps a name on one line of authorized_keys, and deletes the secret with the key', async () => {
    const { service, platform, shown, ring } = await start();
    const { id, publicKey } = await service.generate('phone');
    await service.rename(id, ' two\r\nlines\0');
    expect(shown.keys[0].publicKey).toBe(publicKey.replace(/phone$/, 'two lines'));
    await expect(service.rename(id, ' ')).rejects.toThrow('Enter a name');
    await service.remove(id);
    expect([shown.keys, await platform.secrets.get(`key.${id}`)]).toEqual([[], null]);
    await expect(ring.privateKey(id)).rejects.toThrow('no longer in this app');
});

it('restores a lost secret when its key is imported again', async () => {
    const { service, platform, shown, ring } = await start();
    const { text, publicKey } = sshKeygen();
    const { id } = (await service.import(text)) as KeyInfo;
    await platform.secrets.remove(`key.${id}`);
    await expect(ring.privateKey(id)).rejects.toThrow('Import it again');
    await service.import(text);
    expect([shown.keys.length, publicHalf(await ring.privateKey(id))]).toEqual([1, publicKey]);
});

it.each(['secrets', 'records'])('lists no key if %s cannot be written', async (store) => {
    const { service, platform, shown } = await start();
    platform.failures[store] = new Error('full');
    await expect(service.generate('a')).rejects.toThrow('full');
    expect(shown.keys).toEqual([]);
});

it('with no keychain, keeps only an exported key, and opens it from its file', async () => {
    const { service, platform, ring } = await start(createMemoryPlatform({ keychain: false }));
    await service.generate('never exported');
    const { id, needsExport, publicKey } = await service.generate('exported');
    expect(needsExport).toBe(true);
    await expect(service.exportToFile(id, '', '/id')).rejects.toThrow('Enter a passphrase');
    await service.exportToFile(id, 'blue', '/id');
    expect(await ring.fileOf(id)).toBeNull();

    await platform.secrets.remove(`key.${id}`);
    const later = await start(platform);
    expect(later.shown.keys).toMatchObject([{ id, needsExport: false }]);
    expect(await later.ring.fileOf(id)).toBe('/id');
    expect(await later.ring.openKeyFile('/id')).toBe('needs-passphrase');
    await later.ring.openKeyFile('/id', 'blue');
    const { privateKey } = (await later.ring.openKeyFile('/id')) as { privateKey: string };
    expect(publicHalf(privateKey)).toBe(publicKey);
});
