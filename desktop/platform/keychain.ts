import { Failure, messageOf } from '@text-editor/core/failure';
import type { SecretStore } from '@text-editor/core/platform';
import { chunkedSecrets, type Keychain } from '@text-editor/core/storage/chunkedSecrets';
import { createMemorySecrets } from '@text-editor/core/storage/memorySecrets';

const PROBE = 'probe';

/** The system keychain under this name, or memory where there is none. It may ask to be unlocked, so first use opens it. */
export function openSecrets(service: string): SecretStore {
    let opening: Promise<SecretStore> | undefined;
    const store = (): Promise<SecretStore> =>
        (opening ??=
            process.env.TEXT_EDITOR_KEYCHAIN === 'off'
                ? Promise.resolve(createMemorySecrets())
                : openKeychain(service).then(chunkedSecrets, createMemorySecrets));
    return {
        get: async (key) => (await store()).get(key),
        set: async (key, value) => (await store()).set(key, value),
        remove: async (key) => (await store()).remove(key),
        lasts: async () => (await store()).lasts(),
    };
}

/** Rejects unless the keychain takes a value. */
async function openKeychain(service: string): Promise<Keychain> {
    const { AsyncEntry } = await import('@napi-rs/keyring');

    async function withEntry<T>(key: string, use: (entry: InstanceType<typeof AsyncEntry>) => Promise<T>): Promise<T> {
        try {
            // Left to choose, the library falls back on Linux's kernel keyring, which a reboot empties.
            return await use(new AsyncEntry(service, key, { linux: { store: 'secret-service' } }));
        } catch (error) {
            throw new Failure('other', `The system keychain refused: ${messageOf(error)}`);
        }
    }

    const keychain: Keychain = {
        get: (key) => withEntry(key, (entry) => entry.getPassword()),
        set: (key, value) => withEntry(key, (entry) => entry.setPassword(value)),
        remove: (key) => withEntry(key, async (entry) => void (await entry.deleteCredential())),
    };
    await keychain.set(PROBE, PROBE);
    await keychain.remove(PROBE);
    return keychain;
}
