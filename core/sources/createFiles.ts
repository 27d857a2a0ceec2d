import { Failure } from '../failure';
import type { Platform } from '../platform';
import { childPath } from './destination';
import { locationId, type FileEntry, type FileLocation, type FileRef } from './fileRef';
import type { DocumentFiles, FileService } from './fileService';
import type { FileFacts } from './fileSource';
import { createJournal } from './journal';
import { copy, createFile, move } from './operations';
import { baseName, joinPath, resolvePath, tidyPath } from './paths';
import { createQueue } from '../queue';
import { repairFiles } from './repair';
import { existingFacts, MAX_READ_BYTES, saveFile } from './saveFile';
import type { RunCommand } from './serverCommands';
import type { Site } from './site';
import { Conflict, versionOf } from './version';

/** Call once per platform: it first repairs what the last run left unfinished, and every call waits for that. */
export function createFiles(platform: Platform): {
    service: FileService;
    documentFiles: DocumentFiles;
    runCommand: RunCommand;
} {
    const { localFiles: source, sha256, randomId } = platform;
    const site: Site = { source, sha256, randomId, journal: createJournal(platform.journal) };
    const repaired = repairFiles(site);
    // One at a time, so that of two saves of a file the second sees the first.
    const saves = createQueue();
    const moveListeners: Parameters<DocumentFiles['onMoved']>[0][] = [];

    async function reach(location: FileLocation): Promise<string> {
        if (location.source !== 'local') throw new Failure('unreachable', 'This source is not connected.');
        if (!location.path.startsWith('/') || location.path.includes('\0')) {
            throw new Failure('invalid-input', `“${location.path}” is not a full path.`);
        }
        await repaired;
        return tidyPath(location.path);
    }

    /** Waits for the saves under way, so that a file is not seen in the middle of one. */
    async function reachSettled(location: FileLocation): Promise<string> {
        await saves.drained();
        return reach(location);
    }

    async function reachBelowRoot(location: FileLocation): Promise<string> {
        const path = await reachSettled(location);
        if (path === '/') throw new Failure('invalid-input', 'The top folder cannot be moved, copied or deleted.');
        return path;
    }

    async function stat(location: FileLocation): Promise<FileEntry | null> {
        const path = await reachSettled(location);
        const facts = await source.stat(path);
        return facts && toEntry(path, facts);
    }

    /** Runs an operation that puts something in a folder, and describes what it put there. */
    async function place(folder: FileLocation, name: string, put: (to: string) => Promise<string>): Promise<FileEntry> {
        const folderPath = await reach(folder);
        const path = joinPath(folderPath, await put(childPath(folderPath, name)));
        return toEntry(path, await existingFacts(source, path));
    }

    const service: FileService = {
        stat,
        home: async () => ({ source: 'local', path: await source.home() }),
        resolve: async (from, path) => ({ ...from, path: await resolvePath(from.path, path, () => source.home()) }),
        setMode: async (location, mode) => source.setMode?.(await reach(location), mode),
        cancelTransfer: async () => {},
        async list(folder) {
            const path = await reachSettled(folder);
            return (await source.list(path)).map((entry) => toEntry(joinPath(path, entry.name), entry));
        },
        read: async (file) => (await source.read(await reachSettled(file), MAX_READ_BYTES)).bytes,
        createFile: (folder, name, bytes, onExisting) =>
            place(folder, name, (to) => saves.run(() => createFile(site, to, bytes, onExisting))),
        createFolder: (folder, name) => place(folder, name, (to) => source.createFolder(to).then(() => name)),
        async move(from, folder, name, onExisting) {
            const path = await reachBelowRoot(from);
            const moved = await place(folder, name, (to) => move(site, path, to, onExisting));
            if (moved.path !== path) {
                moveListeners.forEach((tell) => tell({ source: 'local', path }, { source: 'local', path: moved.path }));
            }
            return moved;
        },
        async copy(from, folder, name, onExisting) {
            const path = await reachBelowRoot(from);
            return place(folder, name, (to) => copy(site, path, to, onExisting));
        },
        remove: async (location) => source.remove(await reachBelowRoot(location)),
    };

    const documentFiles: DocumentFiles = {
        stat,
        async load(file, maxBytes) {
            const path = await reachSettled(file);
            const { facts, bytes } = await source.read(path, maxBytes);
            return { fileRef: toRef(path, facts), bytes, version: await versionOf(site, bytes) };
        },
        store: (file, bytes, expected) =>
            saves.run(async () => {
                const path = await reach(file);
                try {
                    const { facts, version } = await saveFile(site, path, bytes, expected);
                    return { outcome: 'stored', fileRef: toRef(path, facts), version };
                } catch (error) {
                    if (error instanceof Conflict) return { outcome: error.outcome };
                    throw error;
                }
            }),
        onMoved: (listener) => void moveListeners.push(listener),
        isReachable: (file) => file.source === 'local',
        onReachable() {},
        keepOpen() {},
    };

    const runCommand: RunCommand = () => ({
        result: Promise.reject(new Failure('unreachable', 'This source is not connected.')),
        cancel() {},
    });
    return { service, documentFiles, runCommand };
}

function toRef(path: string, { size, modified }: FileFacts): FileRef {
    const id = locationId({ source: 'local', path });
    return { id, source: 'local', path, name: baseName(path), size, modifiedAt: new Date(modified).toISOString() };
}

function toEntry(path: string, facts: FileFacts): FileEntry {
    const { kind, linkTarget } = facts;
    return Object.assign(toRef(path, facts), linkTarget === undefined ? { kind } : { kind, linkTarget });
}
