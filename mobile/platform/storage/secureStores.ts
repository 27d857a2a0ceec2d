import type { Platform, SecretStore } from '@text-editor/core/platform';
import { chunkedSecrets } from '@text-editor/core/storage/chunkedSecrets';
import * as SecureStore from 'expo-secure-store';
import { createHash } from 'react-native-quick-crypto';

export function openSecureStores(): Pick<Platform, 'secrets' | 'hostKeys'> {
    return { secrets: openSecureStore('secrets'), hostKeys: openSecureStore('host-keys') };
}

function openSecureStore(keychainService: string): SecretStore {
    // A link that drops while the phone is locked must still be able to log in again.
    const options = { keychainService, keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
    // The system takes only letters, digits and `._-`, and a host's name may hold anything.
    const nameOf = (key: string): string => createHash('sha256').update(key).digest('hex');
    return chunkedSecrets({
        get: (key) => SecureStore.getItemAsync(nameOf(key), options),
        set: (key, value) => SecureStore.setItemAsync(nameOf(key), value, options),
        remove: (key) => SecureStore.deleteItemAsync(nameOf(key), options),
    });
}
