import { Failure } from '../../failure';
import { fileFailure, quotedName } from '../fileFailure';
import type { FileFacts, SwapRequest } from '../fileSource';
import { joinPath, parentPath } from '../paths';
import { factsOf } from './facts';
import type { Attributes, Handle, Volume } from './loadSftp.cjs';
import { inFlight, isRefusal, unlessRefused, volumeOf } from './refusals';
import { openTarget, type Save, stage, startSave } from './staging';
import type { Wire } from './wire';
import { finish, orRelease, restoreSetId, writeAt } from './writing';

const BLOCK = 4096;
/** Relative paths start at the user's home. */
const SPARE_FOLDERS = ['/tmp', '.'];

export async function copyOver(wire: Wire, request: SwapRequest): Promise<FileFacts | null> {
    if (!wire.offers('copy-data')) return null;
    return startSave(wire, request, async (save) => {
        return save.old && copyFromStaged(save, save.old, [parentPath(save.target), ...SPARE_FOLDERS]);
    });
}

/** Uploads to the first of the `folders` that allows it, then has the server copy that into the file. */
export async function copyFromStaged(save: Save, old: Attributes, folders: string[]): Promise<FileFacts | null> {
    const { wire } = save;
    const opening = openTarget(save);
    let staged: Handle | null = null;
    let isClosed = false;
    try {
        for (const folder of folders) staged ??= await stageIn(save, old, joinPath(folder, save.temporaryName));
        const [target] = await Promise.all([opening, save.checked]);
        if (!staged) return null;
        isClosed = true;
        return factsOf(wire, await commit(save, old, staged, target));
    } finally {
        wire.release(staged);
        if (!isClosed) wire.release(await opening.catch(() => null));
    }
}

/** The file loses its name at once, so that nothing is left behind. It also holds room for the target to grow. */
async function stageIn(save: Save, old: Attributes, path: string): Promise<Handle | null> {
    const { wire, bytes } = save;
    const growth = bytes.length - (old.size ?? 0);
    const after = (handle: Handle): Promise<[Attributes, Volume | null, unknown]> =>
        Promise.all([
            wire.ask('fstat', handle),
            growth > 0 ? volumeOf(wire, save.target) : null,
            growth > 0 && writeAt(wire, handle, new Uint8Array(growth + BLOCK), bytes.length),
        ]);
    const staging = stage(save, { path, mode: (old.mode ?? 0) & 0o600, after });
    const unlinked = inFlight(unlessRefused(wire.ask('unlink', path)));
    const staged = await staging;
    if (!staged) return null;

    const [{ size }, volume] = await orRelease(wire, staged.handle, staged.filled);
    // Some systems keep the name of an open file.
    if ((await unlinked) === null) void inFlight(wire.ask('unlink', path));
    if (size === bytes.length && (!volume || hasRoom(volume, old.size ?? 0, bytes.length))) return staged.handle;
    wire.release(staged.handle);
    throw fileFailure('disk-full', save.path);
}

function hasRoom({ f_frsize: block, f_blocks: total, f_bavail: free }: Volume, from: number, to: number): boolean {
    return total === 0 || Math.ceil(to / block) - Math.ceil(from / block) <= free;
}

/** One packet holds the copy and the cut to length, so the link delivers both or neither. Closes the target. */
async function commit(
    { wire, bytes, path }: Save,
    old: Attributes,
    staged: Handle,
    target: Handle,
): Promise<Attributes> {
    const size = bytes.length;
    try {
        const [, , , , attributes] = await wire.together(() =>
            Promise.all([
                unlessRefused(wire.ask('fsetstat', staged, { size })),
                size > 0 && wire.ask('ext_copy_data', staged, 0, size, target, 0),
                wire.ask('fsetstat', target, { size }),
                restoreSetId(wire, target, old),
                finish(wire, target),
            ]),
        );
        return attributes;
    } catch (error) {
        if (!isRefusal(error)) throw error;
        throw new Failure(
            'other',
            `The server failed while writing ${quotedName(path)}, which may be partly written. Save again.`,
        );
    }
}
