import { codeOf, Failure, isFailure, messageOf } from '../failure';
import { sameBytes } from '../text/bytes';
import { quotedName } from './fileFailure';
import type { FileFacts, FileSource } from './fileSource';
import type { Versions } from './journal';
import { noteFirst } from './scratch';
import type { Site } from './site';

/** Keeps both versions in the journal until the file is wholly one of them. */
export async function writeInPlace(site: Site, path: string, versions: Versions): Promise<FileFacts> {
    const { source, journal } = site;
    const id = site.randomId();
    await noteFirst(site, id, 'overwrite', path, versions);
    try {
        const facts = await overwrite(source, path, versions.after);
        await journal.drop(id);
        return facts;
    } catch (error) {
        try {
            const found = await readBack(source, path, versions);
            if (found && isOurs(source, found, versions) && !sameBytes(found, versions.before)) {
                await undo(site, path, versions);
            }
        } catch {
            const when = site.isRemote ? 'on reconnecting' : 'when the app next starts';
            const warning = `${quotedName(path)} may be partly written, and will be repaired ${when}.`;
            throw new Failure(codeOf(error), `${messageOf(error)} ${warning}`);
        }
        await journal.drop(id);
        throw error;
    }
}

/** Finishes a write that was cut short, or undoes it if it still cannot be done. Anyone else's content is left. */
export async function repairInPlace(site: Site, path: string, versions: Versions): Promise<void> {
    const { source } = site;
    const found = await readBack(source, path, versions);
    if (
        !found ||
        sameBytes(found, versions.before) ||
        sameBytes(found, versions.after) ||
        !isOurs(source, found, versions)
    )
        return;
    await overwrite(source, path, versions.after).catch((error: unknown) => {
        if (isFailure(error, 'unreachable')) throw error;
        return undo(site, path, versions);
    });
}

async function undo(site: Site, path: string, { before, after }: Versions): Promise<void> {
    const { source, journal } = site;
    const id = site.randomId();
    // The start of the old content is ours only once we have begun to put it back: anyone may cut a file's end off.
    if (source.saveWays?.cutsFirst) await noteFirst(site, id, 'overwrite', path, { before: after, after: before });
    await overwrite(source, path, before);
    await journal.drop(id);
}

function overwrite({ saveWays }: FileSource, path: string, bytes: Uint8Array): Promise<FileFacts> {
    if (!saveWays) throw new Error('This source cannot write in place.');
    return saveWays.overwrite(path, bytes);
}

/** Null if the file is gone or cannot be a mixture of the two versions. */
async function readBack(source: FileSource, path: string, { before, after }: Versions): Promise<Uint8Array | null> {
    try {
        return (await source.read(path, Math.max(before.length, after.length))).bytes;
    } catch (error) {
        if (isFailure(error, 'not-found') || isFailure(error, 'not-a-file') || isFailure(error, 'too-large'))
            return null;
        throw error;
    }
}

/** Byte by byte, since a disk that loses power may have stored the blocks in any order. */
function isOurs(source: FileSource, found: Uint8Array, { before, after }: Versions): boolean {
    const cutsFirst = source.saveWays?.cutsFirst;
    if (cutsFirst && sameBytes(found, after.subarray(0, found.length))) return true;
    if (cutsFirst === true) return false;
    const hasOurLength = found.length >= before.length || found.length === after.length;
    return hasOurLength && found.every((byte, index) => byte === after[index] || byte === before[index]);
}
