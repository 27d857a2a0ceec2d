import { isOverdue, type Note } from './journal';
import { parentPath } from './paths';
import { clearSwap } from './saveFile';
import { clearNoted, clearScratch, scratchFor } from './scratch';
import type { Site } from './site';
import { versionOf } from './version';
import { repairInPlace } from './writeInPlace';

/** Makes whole every file that a crash or a cut caught in the middle of a change, and removes what it left. Never rejects. */
export async function repairFiles(site: Site): Promise<void> {
    for (const note of await site.journal.notes()) {
        if (note.kind === 'unconfirmed') {
            // The note stays, so that the next save knows the content for its own.
            await finishSave(site, note).catch(() => {});
            continue;
        }
        await attempt(site, note);
    }
}

/**
 * Tries again the writes in place that a login could not finish, as while the server kept the lock of the session
 * that was cut. Call it in the queue of saves. Never rejects.
 */
export async function finishWrites(site: Site, onlyPath?: string): Promise<void> {
    for (const note of await site.journal.notes()) {
        if (note.kind === 'overwrite' && (onlyPath ?? note.path) === note.path) await attempt(site, note);
    }
}

async function attempt(site: Site, note: Note): Promise<void> {
    const isReachable = await site.source.stat(parentPath(note.path)).catch(() => null);
    if (isReachable) await clearNoted(site, note.id, () => repair(site, note));
    else if (isOverdue(note)) await site.journal.drop(note.id);
}

/** Finishes a file that is exactly in the halfway state that was noted. Anyone else's content is left. */
async function finishSave(site: Site, { path, saving, uncut }: Note): Promise<void> {
    const { source } = site;
    const ways = source.saveWays;
    if (!uncut || !saving || !ways?.halfway) return;
    const size = parseInt(uncut);
    if ((await source.stat(path))?.size !== size) return;
    const { bytes } = await source.read(path, size);
    if ((await versionOf(site, bytes)) !== uncut) return;
    await ways.overwrite(path, ways.halfway.intended(bytes, parseInt(saving)));
}

async function repair(site: Site, { id, kind, path }: Note): Promise<void> {
    const { source, journal } = site;
    switch (kind) {
        case 'scratch':
            return clearScratch(site.raw?.source ?? source, path, scratchFor(path, id));
        case 'swap':
            return clearSwap(source, path, id);
        case 'unconfirmed':
            return;
        case 'overwrite': {
            const versions = await journal.versions(id);
            if (versions) await repairInPlace(site, path, versions);
        }
    }
}
