import { Failure, isFailure } from '../failure';
import { isRealFolder } from './destination';
import { fileFailure, otherFailure, quotedName } from './fileFailure';
import type { FileSource } from './fileSource';
import type { Note, Versions } from './journal';
import { baseName, isPlainName, joinPath, parentPath } from './paths';
import type { Site } from './site';

const PREFIX = '.text-editor-';

/** Two unused paths beside a target. */
export interface Scratch {
    /** For what is being made. Whatever is left here is removed. */
    staged: string;
    /** For what had the target's name. It goes back there unless something took its place. */
    aside: string;
}

/** Leaves out the target's own name, which may already be as long as a name can be. */
export function scratchFor(target: string, id: string): Scratch {
    const stem = joinPath(parentPath(target), PREFIX + id);
    return { staged: `${stem}.new`, aside: `${stem}.old` };
}

export function isAside(path: string): boolean {
    return baseName(path).startsWith(PREFIX) && path.endsWith('.old');
}

/** Splits a path after the staged folder that it lies in. The second part is empty if there is none. */
export function splitAtStaged(path: string): [string, string] {
    const start = path.indexOf(`/${PREFIX}`);
    const end = start < 0 ? -1 : path.indexOf('/', start + 1);
    return end < 0 ? [path, ''] : [path.slice(0, end), path.slice(end)];
}

/** Notes a change that must not start unless a crash in the middle of it can be repaired. */
export async function noteFirst(
    { journal }: Site,
    id: string,
    kind: Note['kind'],
    path: string,
    versions?: Versions,
): Promise<void> {
    try {
        await journal.add(id, { kind, path }, versions);
    } catch (error) {
        if (!(error instanceof Failure)) throw error;
        if (error.code === 'disk-full') throw fileFailure('disk-full', path);
        throw new Failure('other', `${quotedName(path)} was not changed: the app cannot write to its data folder.`);
    }
}

/**
 * Runs `work`, then clears its scratch paths, unless it has called `leftNothing`. If the app dies first, the next start
 * does.
 */
export async function withScratch<T>(
    site: Site,
    target: string,
    work: (scratch: Scratch, leftNothing: () => void) => Promise<T>,
): Promise<T> {
    const id = site.randomId();
    const scratch = scratchFor(target, id);
    // Once the target is set aside, nothing else tells how its name was spelt.
    await noteFirst(site, id, 'scratch', site.raw ? await site.raw.pathOf(target) : target);
    let isClear = false;
    try {
        return await work(scratch, () => (isClear = true));
    } catch (error) {
        if (!(error instanceof Failure)) throw error;
        const message = error.message.replace(new RegExp(`${PREFIX}${id}.(new|old)`), () => baseName(target));
        throw new Failure(error.code, message);
    } finally {
        await (isClear
            ? site.journal.drop(id)
            : clearNoted(site, id, () => clearScratch(site.source, target, scratch)));
    }
}

/** Drops a note once `clear` has worked. Otherwise the note stays, and the next start tries again. */
export function clearNoted({ journal }: Site, id: string, clear: () => Promise<void>): Promise<void> {
    return clear().then(
        () => journal.drop(id),
        () => {},
    );
}

/** For a look into a folder that is missing or closed to us, where nothing of ours can have been made. */
export function unlessBarred<T>(look: Promise<T>): Promise<T | null> {
    return look.catch((error: unknown) => {
        if (isFailure(error, 'not-found') || isFailure(error, 'permission-denied')) return null;
        throw error;
    });
}

export async function clearScratch(source: FileSource, target: string, { staged, aside }: Scratch): Promise<void> {
    const [isSetAside, isStaged] = await Promise.all([aside, staged].map((path) => unlessBarred(source.stat(path))));
    const isReplaced = isSetAside && (await source.stat(target));
    if (isSetAside && !isReplaced) await source.rename(aside, target);
    if (isStaged) await discard(source, staged);
    if (isReplaced) {
        // Renamed first, so that a half-removed folder is never taken for one to put back.
        await source.rename(aside, staged);
        await discard(source, staged);
    }
}

/** A failed copy or a replaced folder may hold read-only folders, which cannot be emptied as they are. */
async function discard(source: FileSource, path: string): Promise<void> {
    async function unlock(folder: string): Promise<void> {
        await source.setMode?.(folder, 0o700).catch(() => {});
        for (const { name } of (await source.list(folder)).filter(isRealFolder)) {
            if (isPlainName(name)) await unlock(joinPath(folder, name));
        }
    }

    try {
        await source.remove(path);
    } catch (error) {
        const facts = await source.stat(path);
        // The shell of a login that was cut clears up too.
        if (!facts) return;
        if (!isRealFolder(facts)) throw error;
        await unlock(path);
        await source.remove(path);
    }
}

/** Gives the staged file the target's name. With `replace`, what has that name is set aside. */
export async function putInPlace(
    source: FileSource,
    target: string,
    scratch: Scratch,
    replace: boolean,
): Promise<void> {
    if (replace) await source.rename(target, scratch.aside);
    if (!(await source.rename(scratch.staged, target))) throw otherFailure(target, 'it could not be put in place.');
}
