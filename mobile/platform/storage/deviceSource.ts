import { assertReadable, fileFailure } from '@text-editor/core/sources/fileFailure';
import type { FileFacts, FileSource } from '@text-editor/core/sources/fileSource';
import { parentPath } from '@text-editor/core/sources/paths';
import { Directory, File } from 'expo-file-system';
import { concerning, writeNew } from './nativeFiles';
import { openReader, receive } from './pieces';
import { localUri, nameIn } from './uris';

/** Entries described between two chances for the screen to respond: the module's calls are synchronous. */
const BATCH = 200;

/** The user's folder on the phone. Its files have no modes or links, so the core saves by exchanging them. */
export async function openDeviceSource(): Promise<FileSource> {
    await concerning('/', () => new Directory(localUri('/')).create({ intermediates: true, idempotent: true }));
    return {
        home: async () => '/',
        realPath: async (path) => path,
        list: (folder) => concerning(folder, () => list(folder)),
        stat: (path) => concerning(path, () => stat(path)),
        read: (path, maxBytes) =>
            concerning(path, async () => {
                const facts = stat(path);
                assertReadable(path, facts, maxBytes);
                return { facts, bytes: await new File(localUri(path)).bytes() };
            }),
        createFile: (path, bytes) => concerning(path, () => writeNew(freeUri(path), bytes)),
        createFolder: (path) => concerning(path, () => new Directory(freeUri(path)).create()),
        copy: (from, to) =>
            concerning(from, () => {
                const item = existing(from);
                return item.copy(counterpart(item, to));
            }),
        rename: (from, to) =>
            concerning(from, () => {
                const item = existing(from);
                item.moveSync(counterpart(item, to));
                return true;
            }),
        remove: (path) => concerning(path, () => existing(path).delete()),
        openReader: (path) =>
            concerning(path, () => {
                assertReadable(path, stat(path), Infinity);
                return openReader(path);
            }),
        receive: (path, content) => concerning(path, () => receive(freeUri(path), content)),
    };
}

function find(path: string): File | Directory | null {
    const directory = new Directory(localUri(path));
    if (directory.exists) return directory;
    const file = new File(localUri(path));
    return file.exists ? file : null;
}

function existing(path: string): File | Directory {
    const item = find(path);
    if (!item) throw fileFailure('not-found', path);
    return item;
}

/** Checked here, since the module would put a folder inside one that has the name already. */
function freeUri(path: string): string {
    if (find(path)) throw fileFailure('exists', path);
    if (!(find(parentPath(path)) instanceof Directory)) throw fileFailure('not-found', path);
    return localUri(path);
}

function counterpart(item: File | Directory, path: string): File | Directory {
    return item instanceof File ? new File(freeUri(path)) : new Directory(freeUri(path));
}

function stat(path: string): FileFacts | null {
    const item = find(path);
    return item && factsOf(item);
}

function factsOf(item: File | Directory): FileFacts {
    const { size = 0, modificationTime } = item.info();
    const modified = modificationTime ?? 0;
    return item instanceof File ? { kind: 'file', size, modified } : { kind: 'folder', size: 0, modified };
}

async function list(folder: string): ReturnType<FileSource['list']> {
    const directory = existing(folder);
    if (directory instanceof File) throw fileFailure('not-found', folder);
    const entries = [];
    for (const [index, item] of directory.list().entries()) {
        if (item.exists) entries.push({ name: nameIn(item.uri), ...factsOf(item) });
        if (index % BATCH === BATCH - 1) await new Promise((resolve) => setTimeout(resolve));
    }
    return entries;
}
