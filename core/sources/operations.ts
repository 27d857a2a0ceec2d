import { Failure, messageOf } from '../failure';
import { assertApart, chooseDestination, entryPath, isRealFolder, listedPath, type Destination } from './destination';
import { quotedName } from './fileFailure';
import type { OnExisting } from './fileService';
import type { FileSource } from './fileSource';
import { baseName } from './paths';
import { existingFacts } from './saveFile';
import { putInPlace, withScratch } from './scratch';
import type { Site } from './site';
import { storeFile } from './storeFile';

// Each operation resolves to the name that its result was given.

export async function createFile(site: Site, to: string, bytes: Uint8Array, onExisting: OnExisting): Promise<string> {
    const destination = await chooseDestination(site.source, to, false, onExisting);
    if (destination.occupant?.kind === 'file') await storeFile(site, to, bytes, 'any');
    else await build(site, destination.path, (staged) => site.source.createFile(staged, bytes).then(() => destination));
    return baseName(destination.path);
}

export async function copy(site: Site, from: string, to: string, onExisting: OnExisting): Promise<string> {
    const [origin, wanted] = await entryPaths(site, from, to);
    return buildCopy(site, origin, await plan(site, origin, wanted, onExisting));
}

export async function move(site: Site, from: string, to: string, onExisting: OnExisting): Promise<string> {
    const { source } = site;
    const [origin, wanted] = await entryPaths(site, from, to);
    if (origin === wanted) return baseName(to);
    if (origin === (await listedPath(source, wanted))) {
        // Only the spelling changes. Samba allows that in one step, and would restore the old spelling after two.
        if (await source.rename(origin, wanted).catch(() => false)) return baseName(to);
        // Other sources take the new name for one that is in use.
        await withScratch(site, origin, async ({ aside }) => {
            await source.rename(origin, aside);
            await source.rename(aside, wanted);
        });
        return baseName(to);
    }

    const destination = await plan(site, origin, wanted, onExisting);
    if (!(await rename(site, origin, destination))) {
        await buildCopy(site, origin, destination);
        await removeOrigin(source, origin);
    }
    return baseName(destination.path);
}

/** The last step of a move that had to copy. */
export async function removeOrigin(source: FileSource, origin: string): Promise<void> {
    await source.remove(origin).catch((error: unknown) => {
        const summary = `${quotedName(origin)} was copied, but the original could not be removed.`;
        throw new Failure('other', `${summary} ${messageOf(error)}`);
    });
}

function entryPaths({ source }: Site, from: string, to: string): Promise<[string, string]> {
    return Promise.all([entryPath(source, from), entryPath(source, to)]);
}

async function plan({ source }: Site, origin: string, wanted: string, onExisting: OnExisting): Promise<Destination> {
    const isFolder = isRealFolder(await existingFacts(source, origin));
    const destination = await chooseDestination(source, wanted, isFolder, onExisting);
    await assertApart(source, origin, destination);
    return destination;
}

/**
 * Makes something under a temporary name, so that it appears whole or not at all. `make` resolves to where it goes:
 * `wanted`, or a free name beside that.
 */
export function build(site: Site, wanted: string, make: (staged: string) => Promise<Destination>): Promise<string> {
    return withScratch(site, wanted, async (scratch, leftNothing) => {
        const { path, occupant } = await make(scratch.staged);
        await putInPlace(site.source, path, scratch, occupant !== null);
        if (!occupant) leftNothing();
        return baseName(path);
    });
}

function buildCopy(site: Site, origin: string, destination: Destination): Promise<string> {
    const replaced = destination.occupant?.kind === 'file' ? destination.path : undefined;
    return build(site, destination.path, (staged) =>
        site.source.copy(origin, staged, replaced).then(() => destination),
    );
}

function rename(site: Site, origin: string, { path, occupant }: Destination): Promise<boolean> {
    if (!occupant) return site.source.rename(origin, path);
    return withScratch(site, path, async ({ aside }) => {
        await site.source.rename(path, aside);
        return site.source.rename(origin, path);
    });
}
