import type { FileFacts, SwapRequest } from '../fileSource';
import { baseName, joinPath, parentPath } from '../paths';
import { copyFromStaged } from './copyOver';
import { detailsOf, factsOf, namesIn, PERMISSION_BITS } from './facts';
import type { Attributes, Handle, Name } from './loadSftp.cjs';
import { creating, inFlight, unlessRefused } from './refusals';
import { openTarget, type Save, stage, startSave } from './staging';
import type { Wire } from './wire';
import { finish, SET_ID_BITS } from './writing';

/** SFTP does not show ACLs, so where the server can copy into the existing file, that takes the rename's place. */
export function swap(wire: Wire, request: SwapRequest): Promise<FileFacts | null> {
    const canCopy = wire.offers('copy-data');
    const listing = canCopy ? null : listAround(wire, request.path);
    return startSave(wire, request, async (save) => {
        const { target, old } = save;
        if (!old) return createByRename(save);
        if (canCopy) return copyFromStaged(save, old, [parentPath(target)]);
        if (!wire.offers('posix-rename@openssh.com')) return null;
        return replaceByRename(save, old, (target === request.path && listing) || listAround(wire, target));
    });
}

export async function hasTies(wire: Wire, path: string): Promise<boolean | null> {
    return tiesAmong(await listAround(wire, path), path);
}

function tiesAmong(names: Name[] | null, path: string): boolean | null {
    const name = names?.find(({ filename }) => filename === baseName(path));
    const details = name && detailsOf(name);
    return details ? details.links !== 1 || details.hasAcl : null;
}

function listAround(wire: Wire, path: string): Promise<Name[] | null> {
    return inFlight(unlessRefused(namesIn(wire, parentPath(path))));
}

function stagedPath({ target, temporaryName }: Save): string {
    return joinPath(parentPath(target), temporaryName);
}

async function createByRename(save: Save): Promise<FileFacts | null> {
    const { wire, target } = save;
    const path = stagedPath(save);
    const staged = await stage(save, { path, after: (handle) => finish(wire, handle) });
    if (!staged) return null;
    const [attributes] = await Promise.all([staged.filled, save.checked]);
    await creating(wire, target, wire.ask('rename', path, target));
    return factsOf(wire, attributes);
}

async function replaceByRename(
    save: Save,
    old: Attributes,
    listing: Promise<Name[] | null>,
): Promise<FileFacts | null> {
    const { wire, target } = save;
    const { uid, gid } = old;
    const mode = (old.mode ?? 0) & PERMISSION_BITS;
    const path = stagedPath(save);
    const writable = inFlight(openTarget(save).then((handle) => wire.release(handle)));
    // Until we know that the file has its owner and group, it must grant nothing through them.
    const isPlain = ((mode >> 3) & 0o7) === (mode & 0o7) && !(mode & SET_ID_BITS);
    const earlyMode = isPlain ? mode : mode & 0o700;
    const after = async (handle: Handle): Promise<Attributes> => {
        const changes = [{ uid, gid }, { mode: earlyMode }].map((change) =>
            unlessRefused(wire.ask('fsetstat', handle, change)),
        );
        const [attributes] = await Promise.all([finish(wire, handle), ...changes]);
        return attributes;
    };

    const staged = await stage(save, { path, mode: mode & 0o600, after });
    const [attributes, names] = await Promise.all([staged?.filled, listing, writable, save.checked]);
    if (!attributes || tiesAmong(names, target) !== false) return null;
    const facts = factsOf(wire, attributes);
    if (attributes.uid !== uid || attributes.gid !== gid || facts.mode !== earlyMode) return null;
    await Promise.all([
        mode !== earlyMode && wire.ask('setstat', path, { mode }),
        wire.ask('ext_openssh_rename', path, target),
    ]);
    return { ...facts, mode };
}
