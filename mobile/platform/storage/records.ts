import AsyncStorage from '@react-native-async-storage/async-storage';
import type { RecordStore } from '@text-editor/core/platform';
import { textBlobs } from '@text-editor/core/storage/textBlobs';
import { Platform } from 'react-native';
import { openBlobFolder } from './blobFolder';

const database: RecordStore = {
    get: (key) => AsyncStorage.getItem(key),
    set: (key, value) => AsyncStorage.setItem(key, value),
};

/**
 * On Android, AsyncStorage deletes its database when it fails to open it, as it may on a full disk. So each record has
 * a spare in a file. The database comes first, because a file is not flushed and may not outlast a loss of power.
 */
export async function openRecords(): Promise<RecordStore> {
    if (Platform.OS !== 'android') return database;
    const spares = textBlobs(await openBlobFolder('/records'));
    return {
        get: async (key) => (await database.get(key)) ?? spares.get(key),
        async set(key, value) {
            await database.set(key, value);
            // The record is saved, whatever becomes of its spare.
            await spares.set(key, value).catch(() => {});
        },
    };
}
