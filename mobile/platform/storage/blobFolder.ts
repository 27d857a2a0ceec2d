import { createQueue } from '@text-editor/core/async/queue';
import type { BlobStore } from '@text-editor/core/platform';
import { Directory, File } from 'expo-file-system';
import { concerning, toFailure, writeNew } from './nativeFiles';
import { makePrivateFolder } from './privateFolder';
import { nameIn, uriBelow } from './uris';

// A move deletes its destination first. So a value is written as `key~part`, renamed to `key~whole`, and only then
// moved over `key`: whatever step a crash interrupts, the names tell what to do.
const PART = '~part';
const WHOLE = '~whole';

/** A folder of the app's own, outside the user's, with a file for each key. */
export async function openBlobFolder(folder: string): Promise<BlobStore> {
    const address = await concerning(folder, () => makePrivateFolder(folder));
    const uriOf = (name: string): string => uriBelow(address, name);
    const directory = new Directory(address);
    const queue = createQueue();
    const inTurn = <T>(work: () => T | Promise<T>): Promise<T> => queue.run(() => concerning(folder, work));

    /** Finishes or discards an interrupted write, and gives the key's file. */
    function settle(key: string): File {
        const [part, whole] = [new File(uriOf(key + PART)), new File(uriOf(key + WHOLE))];
        if (part.exists) part.delete();
        if (whole.exists) whole.moveSync(new File(uriOf(key)), { overwrite: true });
        return new File(uriOf(key));
    }

    function keys(): string[] {
        const names = directory.list().map(({ uri }) => nameIn(uri).replace(/~\w+$/, ''));
        return [...new Set(names)].filter((key) => settle(key).exists);
    }

    function write(key: string, bytes: Uint8Array): void {
        settle(key);
        try {
            writeNew(uriOf(key + PART), bytes);
            new File(uriOf(key + PART)).moveSync(new File(uriOf(key + WHOLE)));
        } catch (error) {
            // Named before the partial file goes, while a full disk still shows as full.
            throw toFailure(error, folder);
        } finally {
            settle(key);
        }
    }

    return {
        keys: () => inTurn(keys),
        read: (key) =>
            inTurn(() => {
                const file = settle(key);
                return file.exists ? file.bytes() : null;
            }),
        write: (key, bytes) => inTurn(() => write(key, bytes)),
        remove: (key) =>
            inTurn(() => {
                const file = settle(key);
                if (file.exists) file.delete();
            }),
    };
}
