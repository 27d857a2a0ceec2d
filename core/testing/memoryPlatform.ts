import { createHash, randomUUID } from 'node:crypto';
import type { BlobStore, Platform } from '../platform';
import { createMemorySource, type MemorySource } from './memorySource';

type Access = 'read' | 'write' | 'records' | 'drafts' | 'journal';

export interface MemoryPlatform extends Platform {
    localFiles: MemorySource;
    /** Writes a file as another program would, making its folders. Text is stored as UTF-8. */
    putFile(path: string, content: string | Uint8Array): void;
    getFile(path: string): Uint8Array | undefined;
    getText(path: string): string | undefined;
    /** While one is set, reads or writes of files, or writes to the store of that name, reject with it. */
    failures: Partial<Record<Access, Error>>;
}

/** To restart the app, build the services again on the same platform. Local's home is `/`. */
export function createMemoryPlatform({ ignoreCase = false } = {}): MemoryPlatform {
    const failures: MemoryPlatform['failures'] = {};
    const records = new Map<string, string>();
    const localFiles = createMemorySource(guard, ignoreCase);

    function guard(access: Access) {
        if (failures[access]) throw failures[access];
    }

    function blobStore(access: Access): BlobStore {
        const blobs = new Map<string, Uint8Array>();
        return {
            keys: async () => [...blobs.keys()],
            read: async (key) => blobs.get(key)?.slice() ?? null,
            async write(key, bytes) {
                guard(access);
                if (!/^[\w.-]+$/.test(key)) throw new Error(`Not a valid key: ${key}`);
                blobs.set(key, new Uint8Array(bytes));
            },
            remove: async (key) => void blobs.delete(key),
        };
    }

    return {
        failures,
        localFiles,
        drafts: blobStore('drafts'),
        journal: blobStore('journal'),
        records: {
            get: async (key) => records.get(key) ?? null,
            async set(key, value) {
                guard('records');
                records.set(key, value);
            },
        },
        sha256: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
        randomId: randomUUID,
        putFile: (path, content) => localFiles.put(path, Buffer.from(content)),
        getFile: localFiles.get,
        getText(path) {
            const bytes = localFiles.get(path);
            return bytes && Buffer.from(bytes).toString();
        },
    };
}
