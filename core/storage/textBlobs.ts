import { utf8fromStringLoose, utf8toStringLoose } from '@exodus/bytes/utf8.js';
import type { BlobStore, RecordStore } from '../platform';

/** Keeps records in a blob store, as UTF-8. */
export function textBlobs(blobs: BlobStore): RecordStore {
    return {
        async get(key) {
            const bytes = await blobs.read(key);
            return bytes && utf8toStringLoose(bytes);
        },
        set: (key, value) => blobs.write(key, utf8fromStringLoose(value)),
    };
}
