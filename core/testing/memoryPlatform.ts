import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { secure } from '../../desktop/platform/secure';
import { createHttp } from '../http/createHttp';
import { compilePcre } from '../../pages/regex/testing/engine';
import type { BlobStore, Platform, RecordStore } from '../platform';
import { createMemorySecrets } from '../storage/memorySecrets';
import { doJob } from '../worker/jobs';
import { createWorker } from '../worker/worker';
import { loopbackNetwork } from './loopbackNetwork';
import { createMemorySource, type MemorySource } from './memorySource';

type Access = 'read' | 'write' | 'records' | 'drafts' | 'journal' | 'versions' | 'undo' | 'secrets' | 'hostKeys';

export interface MemoryPlatform extends Platform {
    localFiles: MemorySource;
    /** Writes a file as another program would, making its folders. Text is stored as UTF-8. */
    putFile(path: string, content: string | Uint8Array): void;
    getFile(path: string): Uint8Array | undefined;
    getText(path: string): string | undefined;
    /** While one is set, reads or writes of files, or writes to the store of that name, reject with it. */
    failures: Partial<Record<Access, Error>>;
}

/** To restart the app, build the services again on the same platform. Local's home is `/`. Without a `keychain`, secrets only say that they will not last. */
export function createMemoryPlatform({ ignoreCase = false, keychain = true } = {}): MemoryPlatform {
    const failures: MemoryPlatform['failures'] = {};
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

    function recordStore(access: Access): RecordStore & { remove(key: string): Promise<void> } {
        const store = createMemorySecrets();
        return {
            ...store,
            async set(key, value) {
                guard(access);
                await store.set(key, value);
            },
        };
    }

    return {
        failures,
        localFiles,
        drafts: blobStore('drafts'),
        journal: blobStore('journal'),
        versions: blobStore('versions'),
        undo: blobStore('undo'),
        records: recordStore('records'),
        secrets: { ...recordStore('secrets'), lasts: async () => keychain },
        hostKeys: recordStore('hostKeys'),
        keyFiles: {
            read: async (path) => (await localFiles.read(path, Infinity)).bytes,
            create: (path, text) => localFiles.createFile(path, Buffer.from(text)),
        },
        worker: createWorker(({ replied }) => ({ send: (request) => replied(doJob(request, compilePcre)), end() {} })),
        network: { ...loopbackNetwork },
        secure,
        http: createHttp(),
        sha256: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
        randomId: randomUUID,
        randomBytes,
        putFile: (path, content) => localFiles.put(path, Buffer.from(content)),
        getFile: localFiles.get,
        getText(path) {
            const bytes = localFiles.get(path);
            return bytes && Buffer.from(bytes).toString();
        },
    };
}
