import type { SecretStore } from '../platform';

/** Secrets that are gone at exit. */
export function createMemorySecrets(): SecretStore {
    const secrets = new Map<string, string>();
    return {
        get: async (key) => secrets.get(key) ?? null,
        set: async (key, value) => void secrets.set(key, value),
        remove: async (key) => void secrets.delete(key),
        lasts: async () => false,
    };
}
