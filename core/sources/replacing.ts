// How a lone file that is sent replaces another, so that only the content changes.
import { Failure, isFailure } from '../failure';
import { NO_BYTES } from '../text/bytes';
import { quotedName } from './fileFailure';
import type { FileFacts, FileSource } from './fileSource';
import { withScratch } from './scratch';
import type { Site } from './site';

/** A save shows no progress and cannot be cancelled, so a larger file is streamed wherever that loses nothing. */
const QUICK_SAVE_BYTES = 2 * 2 ** 20;
/** A save holds the content in memory. */
export const MAX_SAVED_BYTES = 50 * 2 ** 20;

/** Whether it takes a save for `old` to keep its mode, owner and links. Rejects if so, and no save can be that large. */
export async function takesSave(site: Site, path: string, old: FileFacts, size: number): Promise<boolean> {
    if (size <= QUICK_SAVE_BYTES) return true;
    const ways = site.source.saveWays;
    if (!ways) return false;
    const hasTies = old.linkTarget !== undefined || ((await ways.hasTies?.(path)) ?? null);
    const canSave = Math.max(size, old.size) <= MAX_SAVED_BYTES;
    if (hasTies === null && site.isRemote && canSave) return true;
    if (!hasTies && (await canBeMadeAlike(site, path, old))) return false;
    if (canSave) return true;
    throw new Failure(
        'too-large',
        `${quotedName(path)} was not replaced: at over ${MAX_SAVED_BYTES / 2 ** 20} MB it would lose its owner, ` +
            'permissions or links. Delete it first, or keep both.',
    );
}

/** Tries it with an empty file. */
async function canBeMadeAlike(site: Site, path: string, { mode }: FileFacts): Promise<boolean> {
    const { source } = site;
    if (mode === undefined) return true;
    if (mode > 0o777) return false;
    try {
        return await withScratch(site, path, async ({ staged }) => {
            await source.createFile(staged, NO_BYTES);
            await keepMode(source, staged, mode);
            // Together, since SFTP gives an owner as a number until it has learnt the name.
            const [made, old] = await Promise.all([source.stat(staged), source.stat(path)]);
            return made?.mode === mode && made.owner === old?.owner && made.group === old?.group;
        });
    } catch (error) {
        if (isFailure(error, 'permission-denied')) return false;
        throw error;
    }
}

/** Some disks have no modes, and refuse them. */
export async function keepMode(source: FileSource, path: string, mode: number | undefined): Promise<void> {
    if (mode === undefined) return;
    await source.setMode?.(path, mode).catch((error: unknown) => {
        if (isFailure(error, 'unreachable')) throw error;
    });
}
