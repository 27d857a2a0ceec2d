import { createQueue } from '@text-editor/core/async/queue';
import { chmod, mkdir, open, readdir, readFile, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { BlobStore } from '@text-editor/core/platform';
import { plainView } from '@text-editor/core/text/bytes';
import { fill, syncPath, withFile } from './durable';
import { concerning, unless } from './systemFailure';

/** Ends the name of a file that is still being written. No key has it. */
const UNFINISHED = '~';

/** A folder that only the user can enter, with a file for each key. */
export async function openPrivateFolder(folder: string): Promise<BlobStore> {
    await concerning(folder, async () => {
        await mkdir(folder, { recursive: true, mode: 0o700 });
        await chmod(folder, 0o700);
        for (const name of await readdir(folder)) {
            if (name.endsWith(UNFINISHED)) await rm(join(folder, name), { force: true });
        }
    });

    // Calls take effect in the order they were made, so a slow write cannot undo a later removal.
    const queue = createQueue();
    const inTurn = <T>(work: () => Promise<T>): Promise<T> => queue.run(() => concerning(folder, work));

    function pathOf(key: string): string {
        if (!/^[\w.-]+$/.test(key) || /^\.\.?$/.test(key)) throw new Error(`Not a valid key: ${key}`);
        return join(folder, key);
    }

    async function write(path: string, bytes: Uint8Array): Promise<void> {
        const unfinished = path + UNFINISHED;
        try {
            await withFile(open(unfinished, 'w', 0o600), (file) => fill(file, bytes));
            await rename(unfinished, path);
        } catch (error) {
            await rm(unfinished, { force: true });
            throw error;
        }
        await syncPath(folder);
    }

    async function read(path: string): Promise<Uint8Array | null> {
        const content = await unless(['ENOENT'], readFile(path));
        return content && plainView(content);
    }

    return {
        keys: () => inTurn(async () => (await readdir(folder)).filter((name) => !name.endsWith(UNFINISHED))),
        read: (key) => inTurn(() => read(pathOf(key))),
        write: (key, bytes) => inTurn(() => write(pathOf(key), bytes)),
        remove: (key) => inTurn(() => rm(pathOf(key), { force: true })),
    };
}
