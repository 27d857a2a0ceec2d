import { beforeEach, expect, it, vi } from 'vitest';
import { openSecrets } from './keychain';

const system = vi.hoisted(() => ({ items: new Map<string, string>(), running: true, calls: 0 }));

vi.mock('@napi-rs/keyring', () => ({
    AsyncEntry: class {
        name: string;
        constructor(service, key, options) {
            system.calls++;
            if (!system.running && options?.linux?.store === 'secret-service') throw new Error('No Secret Service');
            this.name = `${service}/${key}`;
        }
        getPassword = async () => system.items.get(this.name) ?? null;
        setPassword = async (value) => void system.items.set(this.name, value);
        deleteCredential = async () => system.items.delete(this.name);
    },
}));

beforeEach(() => {
    vi.stubEnv('TEXT_EDITOR_KEYCHAIN', undefined);
    Object.assign(system, { items: new Map(), running: true, calls: 0 });
});

it('opens the keychain on first use, and keeps each data folder apart', async () => {
    const secrets = openSecrets('one');
    await new Promise(setImmediate);
    expect(system.calls).toBe(0);
    await secrets.set('a', 'secret');
    expect(await secrets.lasts()).toBe(true);
    expect([await openSecrets('one').get('a'), await openSecrets('two').get('a')]).toEqual(['secret', null]);
});

it.each([
    ['there is none', () => (system.running = false)],
    ['it is turned off', () => vi.stubEnv('TEXT_EDITOR_KEYCHAIN', 'off')],
])('holds secrets in memory when %s', async (_, arrange) => {
    arrange();
    const secrets = openSecrets('one');
    await secrets.set('a', 'secret');
    expect([await secrets.get('a'), await secrets.lasts(), system.items.size]).toEqual(['secret', false, 0]);
});
