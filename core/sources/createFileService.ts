import type { Connection } from '../connections/connection';
import { sourceOf } from '../connections/protocols';
import { Failure } from '../failure';
import { DAMAGED_BYTE_MARK } from '../text/damagedBytes';
import { childPath } from './destination';
import { quotedName } from './fileFailure';
import type { FileEntry, FileLocation } from './fileRef';
import type { FileService, OnExisting } from './fileService';
import { copy, createFile, move } from './operations';
import { isPlainName, joinPath, parentPath, resolvePath } from './paths';
import { checkedPath, isSamePlace, locationAt, toEntry, type Visit } from './places';
import { existingFacts, MAX_READ_BYTES } from './saveFile';
import type { Site } from './site';
import { type Placed, transfer, transferBytes } from './transfer';
import type { Transfers } from './transfers';

const ALL_MODE_BITS = 0o7777;

export interface FileServiceParts {
    visit: Visit;
    transfers: Transfers;
    connection(id: string): Connection;
    onMoved(from: FileLocation, to: FileLocation): void;
}

export function createFileService({ visit, transfers, connection, onMoved }: FileServiceParts): FileService {
    /** Waits for the saves under way, so that a file is not seen in the middle of one. */
    const settled: Visit = (location, access, work) =>
        visit(location, access, (site, path) => site.saves.drained().then(() => work(site, path)));

    /** Runs an operation that puts something in a folder, and describes what it put there. */
    async function place(
        folder: FileLocation,
        name: string,
        put: (site: Site, to: string) => Promise<string | Placed>,
    ): Promise<FileEntry> {
        const to = childPath(checkedPath(folder), name);
        return settled(folder, 'write', async (site) => {
            const result = await put(site, to);
            const placed: Placed = typeof result === 'string' ? { name: result } : result;
            const path = joinPath(parentPath(to), placed.name);
            return toEntry(folder, path, placed.facts ?? (await existingFacts(site.source, path)));
        });
    }

    async function carry(
        isMove: boolean,
        from: FileLocation,
        folder: FileLocation,
        name: string,
        onExisting: OnExisting,
    ): Promise<FileEntry> {
        const path = belowRoot(from);
        if (isSamePlace(from, folder)) {
            const sudo = folder.sudo ?? (isMove || from.sudo === 'reading' ? from.sudo : undefined);
            return place({ ...folder, sudo }, name, (site, to) => (isMove ? move : copy)(site, path, to, onExisting));
        }
        return transfers.run(name, (progress) =>
            settled(from, isMove ? 'write' : 'read', ({ source: origin }) =>
                place(folder, name, (site, to) => transfer({ origin, path, site, to, onExisting, isMove, progress })),
            ),
        );
    }

    async function resolve(from: FileLocation, path: string): Promise<FileLocation> {
        const home = (): Promise<string> => visit({ ...from, sudo: undefined }, 'read', ({ source }) => source.home());
        const found = locationAt(from, await resolvePath(checkedPath(from), path, home));
        if (!DAMAGED_BYTE_MARK.test(path)) return found;
        return locationAt(from, await visit(found, 'read', async ({ raw }, exact) => raw?.shownAs(exact) ?? exact));
    }

    return {
        resolve,
        async home(connectionId) {
            if (connectionId === undefined) return resolve({ source: 'local', path: '/' }, '~');
            const { type, startPath: start } = connection(connectionId);
            return resolve(
                { source: sourceOf({ type }), connectionId, path: '/' },
                /^(\/|~\/|~$)/.test(start) ? start : `~/${start}`,
            );
        },
        stat: (location) =>
            settled(location, 'read', async ({ source }, path) => {
                const facts = await source.stat(path);
                return facts && toEntry(location, path, facts);
            }),
        list: (folder) =>
            settled(folder, 'read', async ({ source }, path) =>
                (await source.list(path))
                    .filter(({ name }) => isPlainName(name))
                    .map((entry) => toEntry(folder, joinPath(path, entry.name), entry)),
            ),
        read: (file) =>
            settled(file, 'read', async ({ source }, path) => (await source.read(path, MAX_READ_BYTES)).bytes),
        createFile: (folder, name, bytes, onExisting) =>
            folder.connectionId !== undefined && bytes.length > 0
                ? transfers.run(name, (progress) =>
                      place(folder, name, (site, to) => transferBytes({ site, to, onExisting, progress }, bytes)),
                  )
                : place(folder, name, (site, to) => site.saves.run(() => createFile(site, to, bytes, onExisting))),
        createFolder: (folder, name) =>
            place(folder, name, ({ source }, to) => source.createFolder(to).then(() => name)),
        async move(from, folder, name, onExisting) {
            const moved = await carry(true, from, folder, name, onExisting);
            const origin = locationAt(from, checkedPath(from));
            if (!isSamePlace(origin, moved) || origin.path !== moved.path)
                onMoved(origin, locationAt(moved, moved.path));
            return moved;
        },
        copy: (from, folder, name, onExisting) => carry(false, from, folder, name, onExisting),
        async remove(location) {
            const path = belowRoot(location);
            await settled(location, 'write', ({ source }) => source.remove(path));
        },
        async setMode(location, mode) {
            if ((mode & ALL_MODE_BITS) !== mode) throw new Failure('invalid-input', 'A mode is from 0000 to 7777.');
            await settled(location, 'write', ({ source }, path) => {
                if (!source.setMode)
                    throw new Failure('invalid-input', `${quotedName(path)} has no permissions to set.`);
                return source.setMode(path, mode);
            });
        },
        cancelTransfer: async (id) => transfers.cancel(id),
    };
}

function belowRoot(location: FileLocation): string {
    const path = checkedPath(location);
    if (path === '/') throw new Failure('invalid-input', 'The top folder cannot be moved, copied or deleted.');
    return path;
}
