import type { Note } from '../journal';
import type { Site } from '../site';
import { versionOf } from '../version';

/**
 * OpenSSH exits between two requests once its link has closed, so a copy into a longer file can miss its cut to
 * length. Given the note of an unconfirmed save, this cuts a file that is the new content followed by the old tail.
 */
export async function finishCopy(
    site: Site,
    { path, base, saving }: Pick<Note, 'path' | 'base' | 'saving'>,
): Promise<void> {
    if (!base || !saving) return;
    const [oldSize, newSize] = [parseInt(base), parseInt(saving)];
    if (newSize >= oldSize || (await site.source.stat(path))?.size !== oldSize) return;
    const { bytes } = await site.source.read(path, oldSize);
    const head = bytes.subarray(0, newSize);
    const isUncut = (await versionOf(site, head)) === saving && (await versionOf(site, bytes)) !== base;
    // The head is written over itself, so another cut does no harm.
    if (isUncut) await site.source.saveWays?.overwrite(path, head);
}
