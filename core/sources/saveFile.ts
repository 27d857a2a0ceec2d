import { isFailure } from '../failure';
import { fileFailure } from './fileFailure';
import type { Expectation } from './fileService';
import type { FileFacts, FileSource, SwapRequest } from './fileSource';
import { baseName } from './paths';
import { clearNoted, clearScratch, putInPlace, scratchFor, unlessBarred, withScratch } from './scratch';
import type { Site } from './site';
import { checkExpectation } from './version';
import { writeInPlace } from './writeInPlace';

/** The most that is ever held in memory for one file. */
export const MAX_READ_BYTES = 256 * 2 ** 20;

type Save = Omit<SwapRequest, 'temporaryName'>;

export interface Saved {
    facts: FileFacts;
    version: string;
}

/** Takes the first way that keeps the file's mode, owner, ACL and links. Rejects with a `Conflict` or a `Failure`. */
export async function saveFile(
    site: Site,
    path: string,
    bytes: Uint8Array,
    expected: Expectation,
    version: string,
    onChecked?: (old: Uint8Array) => Promise<void>,
): Promise<Saved> {
    const { source } = site;
    const checkedContent = (): Promise<Uint8Array | null> => checkExpectation(site, path, expected, version);
    async function check(): Promise<void> {
        // An overwrite has nothing to check, but `onChecked` still needs what it replaces.
        const old = onChecked && expected === 'any' ? await contentIfReadable(source, path) : await checkedContent();
        if (old) await onChecked?.(old);
    }
    const save: Save = { path, bytes, expected, saving: version, check };

    if (!source.saveWays) return { version, facts: await exchange(site, save) };

    const facts = (await viaTemporaryFile(site, 'swap', save)) ?? (await viaTemporaryFile(site, 'copyOver', save));
    if (facts) return { version, facts };

    const before = await checkedContent();
    if (!before && !(await source.stat(path))) return { version, facts: await exchange(site, save) };
    const versions = { before: before ?? (await source.read(path, MAX_READ_BYTES)).bytes, after: bytes };
    return { version, facts: await writeInPlace(site, path, versions) };
}

async function contentIfReadable(source: FileSource, path: string): Promise<Uint8Array | null> {
    try {
        return (await source.read(path, MAX_READ_BYTES)).bytes;
    } catch (error) {
        if (isFailure(error, 'unreachable')) throw error;
        return null;
    }
}

async function viaTemporaryFile(site: Site, way: 'swap' | 'copyOver', save: Save): Promise<FileFacts | null> {
    const ways = site.source.saveWays;
    if (!ways?.[way]) return null;
    const id = site.randomId();
    // The note only serves to clear up, so a full data folder does not stop a save to another disk.
    await site.journal.add(id, { kind: 'swap', path: save.path }).catch(() => {});
    let facts: FileFacts | null = null;
    try {
        facts = await ways[way]({ ...save, temporaryName: baseName(scratchFor(save.path, id).staged) });
        return facts;
    } finally {
        const cleared = facts
            ? site.journal.drop(id)
            : clearNoted(site, id, () => clearSwap(site.source, save.path, id));
        // On a server, clearing up takes round trips that the save need not wait for.
        if (!site.isRemote) await cleared;
    }
}

export async function clearSwap(source: FileSource, path: string, id: string): Promise<void> {
    const target = await unlessBarred(source.realPath(path));
    if (target) await clearScratch(source, target, scratchFor(target, id));
}

/** Puts a new file in the old one's place. For use where there is no metadata to keep. */
async function exchange(site: Site, { path, bytes, check }: Save): Promise<FileFacts> {
    const { source } = site;
    await check();
    const old = await source.stat(path);
    if (old && old.kind !== 'file') throw fileFailure('not-a-file', path);
    await withScratch(site, path, async (scratch) => {
        await source.createFile(scratch.staged, bytes);
        await putInPlace(source, path, scratch, old !== null);
    });
    return existingFacts(source, path);
}

export async function existingFacts(source: FileSource, path: string): Promise<FileFacts> {
    const facts = await source.stat(path);
    if (!facts) throw fileFailure('not-found', path);
    return facts;
}
