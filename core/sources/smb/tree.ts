import { Failure, isFailure } from '../../failure';
import { fileFailure, quotedName } from '../fileFailure';
import type { FileFacts } from '../fileSource';
import { isWithin, joinPath } from '../paths';
import { list, openReader, stat } from './reading';
import { outputOf } from './replies';
import { CHAINED, close, getAcl, setAcl, setDeleted, setName } from './requests';
import { type Shares, splitPath, type Target } from './shares';
import { accepted, STATUS } from './statuses';
import { createFile } from './writing';

export async function createFolder(shares: Shares, path: string, acl?: Uint8Array): Promise<void> {
    const folder = await shares.at(path);
    await (acl ? folder.visit('newFolder', setAcl(CHAINED, acl)) : folder.open('newFolder', close(CHAINED)));
}

/** A path that is about to lose its name. */
async function leaving(shares: Shares, path: string): Promise<Target> {
    if (!splitPath(path).name) {
        throw new Failure(
            'invalid-input',
            `${quotedName(path)} is a share, which only its server can rename or remove.`,
        );
    }
    await shares.released;
    return shares.at(path);
}

export async function rename(shares: Shares, from: string, to: string): Promise<boolean> {
    const [origin, destination] = await Promise.all([leaving(shares, from), shares.at(to)]);
    if (origin.tree !== destination.tree) return false;
    const reply = await origin.visit('unlink', setName(CHAINED, splitPath(to).name));
    if (reply.status === STATUS.notSameDevice) return false;
    accepted(reply, to);
    return true;
}

/** Looks into a folder only once the server has refused it as not empty, so that a junction's target is left. */
export async function remove(shares: Shares, path: string): Promise<void> {
    const unlink = async (): ReturnType<Target['visit']> =>
        (await leaving(shares, path)).visit('unlink', setDeleted(CHAINED));
    let reply = await unlink();
    if (reply.status === STATUS.folderNotEmpty) {
        for (const { name } of await list(shares, path)) await remove(shares, joinPath(path, name));
        reply = await unlink();
    }
    accepted(reply, path);
}

async function aclOf(shares: Shares, path: string): Promise<Uint8Array | undefined> {
    try {
        const reply = await (await shares.at(path)).visit('readAcl', getAcl(CHAINED));
        return reply.status === STATUS.success ? outputOf(reply).all : undefined;
    } catch (error) {
        if (isFailure(error, 'permission-denied')) return undefined;
        throw error;
    }
}

export async function copy(shares: Shares, from: string, to: string, known?: FileFacts): Promise<void> {
    // The core checks this too, but not for another spelling.
    if (isWithin(from.toLowerCase(), to.toLowerCase())) {
        throw new Failure('invalid-input', `${quotedName(from)} cannot be put inside itself.`);
    }
    const [facts, acl] = await Promise.all([known ?? stat(shares, from), aclOf(shares, from)]);
    if (!facts) throw fileFailure('not-found', from);
    if (facts.kind === 'file') {
        const reader = await openReader(shares, from);
        await createFile(shares, to, reader, acl).finally(reader.close);
        return;
    }
    const entries = await list(shares, from);
    await createFolder(shares, to, acl);
    for (const entry of entries) await copy(shares, joinPath(from, entry.name), joinPath(to, entry.name), entry);
}
