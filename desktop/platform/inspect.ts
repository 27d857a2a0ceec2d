import { lstat as lstatWithCallback, type Stats } from 'node:fs';
import { readdir, readlink, realpath, stat } from 'node:fs/promises';
import { promisify } from 'node:util';
import type { FileFacts, FileSource } from '@text-editor/core/sources/fileSource';
import { baseName, joinPath, parentPath } from '@text-editor/core/sources/paths';
import { fromRaw, toRaw } from './rawPaths';
import { unless } from './systemFailure';

export const MISSING = ['ENOENT', 'ENOTDIR'];
export const PERMISSIONS = 0o7777;
const AS_BYTES = { encoding: 'buffer' } as const;
/** Entries looked up at once: enough to keep the disk busy without holding up other work. */
const BATCH = 500;

// Much quicker than the one in `fs/promises`, which shows in a large folder.
const lstat = promisify(lstatWithCallback);

export function factsOf(stats: Stats): FileFacts {
    const kind = stats.isFile() ? 'file' : stats.isDirectory() ? 'folder' : 'other';
    return { kind, size: kind === 'file' ? stats.size : 0, modified: stats.mtimeMs, mode: stats.mode & PERMISSIONS };
}

export async function describe(path: string): Promise<FileFacts | null> {
    const raw = toRaw(path);
    const own = await unless(MISSING, lstat(raw));
    if (!own?.isSymbolicLink()) return own && factsOf(own);
    return { ...factsOf(await stat(raw).catch(() => own)), linkTarget: fromRaw(await readlink(raw, AS_BYTES)) };
}

export async function describeAll(folder: string): ReturnType<FileSource['list']> {
    const names = (await readdir(toRaw(folder), AS_BYTES)).map(fromRaw);
    const entries: Awaited<ReturnType<FileSource['list']>> = [];
    const add = async (name: string): Promise<void> => {
        const facts = await describe(joinPath(folder, name)).catch(() => UNKNOWN);
        if (facts) entries.push({ name, ...facts });
    };
    for (let start = 0; start < names.length; start += BATCH) {
        await Promise.all(names.slice(start, start + BATCH).map(add));
    }
    return entries;
}

/** An entry that may be listed but not looked at. */
const UNKNOWN: FileFacts = { kind: 'other', size: 0, modified: 0 };

/** Follows links to their end, even if nothing is there. The system reports a loop. */
export async function followLinks(path: string): Promise<string> {
    const existing = await unless(MISSING, realpath(toRaw(path), AS_BYTES));
    if (existing) return fromRaw(existing);
    const folder = await followLinks(parentPath(path));
    const link = await unless([...MISSING, 'EINVAL'], readlink(toRaw(path), AS_BYTES));
    if (!link) return joinPath(folder, baseName(path));
    const target = fromRaw(link);
    return followLinks(target.startsWith('/') ? target : joinPath(folder, target));
}
