import { joinBytes } from '../../text/bytes';
import type { Note } from '../journal';
import type { Site } from '../site';
import { versionOf } from '../version';

// OpenSSH exits between two requests once its link has closed, so a copy into a longer file can miss its cut to length.

/** The version that such a copy leaves, unless that is wholly the old content or the new. */
export async function uncutVersion(site: Site, old: Uint8Array, bytes: Uint8Array): Promise<string | undefined> {
    if (bytes.length >= old.length || bytes.every((byte, index) => byte === old[index])) return undefined;
    return versionOf(site, joinBytes([bytes, old.subarray(bytes.length)]));
}

/** Given the note of an unconfirmed save, cuts the file if it is exactly that version. Anyone else's content is left. */
export async function finishCopy(site: Site, { path, saving, uncut }: Note): Promise<void> {
    if (!uncut || !saving) return;
    const oldSize = parseInt(uncut);
    if ((await site.source.stat(path))?.size !== oldSize) return;
    const { bytes } = await site.source.read(path, oldSize);
    if ((await versionOf(site, bytes)) !== uncut) return;
    // The head is written over itself, so another cut does no harm.
    await site.source.saveWays?.overwrite(path, bytes.subarray(0, parseInt(saving)));
}
