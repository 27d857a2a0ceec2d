import { Failure } from '../failure';
import type { FileEntry, FileLocation, FileRef, SourceKind } from './fileRef';
import { locationId } from './fileRef';
import type { FileFacts } from './fileSource';
import { baseName, tidyPath } from './paths';
import type { Place, Site } from './site';

const LATEST_TIME = 8.64e15;

export type Access = 'read' | 'write';

/** Runs `work` at a location's site, with its path checked and tidied. */
export type Visit = <T>(
    location: FileLocation,
    access: Access,
    work: (site: Site, path: string) => Promise<T>,
) => Promise<T>;

export function createVisit(local: Place, serverOf: (source: SourceKind, connectionId: string) => Place): Visit {
    return async (location, access, work) => {
        const { source, connectionId, sudo } = location;
        const path = checkedPath(location);
        const atPath = (site: Site): ReturnType<typeof work> => work(site, path);
        if (source === 'local') return local.use(false, atPath);
        if (connectionId === undefined) throw notConnected();
        return serverOf(source, connectionId).use(
            sudo === 'reading' || (sudo === 'saving' && access === 'write'),
            atPath,
        );
    };
}

function notConnected(): Failure {
    return new Failure('unreachable', 'This source is not connected.');
}

export function checkedPath({ path }: FileLocation): string {
    if (!path.startsWith('/') || path.includes('\0')) {
        throw new Failure('invalid-input', `“${path}” is not a full path.`);
    }
    return tidyPath(path);
}

export function isSamePlace(one: FileLocation, other: FileLocation): boolean {
    return one.source === other.source && one.connectionId === other.connectionId;
}

/** Another path in the same place, reached in the same way. */
export function locationAt({ source, connectionId, sudo }: FileLocation, path: string): FileLocation {
    const location: FileLocation = { source, path };
    if (connectionId !== undefined) location.connectionId = connectionId;
    if (sudo) location.sudo = sudo;
    return location;
}

export function toRef(place: FileLocation, path: string, { size, modified }: FileFacts): FileRef {
    const location = locationAt(place, path);
    // A disk or server can give a time that no date holds.
    const modifiedAt = new Date(Math.abs(modified) <= LATEST_TIME ? modified : 0).toISOString();
    return Object.assign(location, { id: locationId(location), name: baseName(path), size, modifiedAt });
}

export function toEntry(place: FileLocation, path: string, facts: FileFacts): FileEntry {
    const entry: FileEntry = Object.assign(toRef(place, path, facts), { kind: facts.kind });
    if (facts.linkTarget !== undefined) entry.linkTarget = facts.linkTarget;
    if (facts.mode !== undefined) entry.mode = facts.mode;
    if (facts.owner !== undefined) entry.owner = facts.owner;
    if (facts.group !== undefined) entry.group = facts.group;
    return entry;
}
