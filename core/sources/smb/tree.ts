import { Failure, isFailure } from '../../failure';
import { fileFailure, quotedName } from '../fileFailure';
import { isWithin, joinPath, parentPath } from '../paths';
import type { Reply } from './messages';
import { childrenAmong, entriesIn, openReader, stat } from './reading';
import { type Entry, outputOf } from './replies';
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

const idOf = (entries: Entry[], name: string): string | null => entries.find((each) => each.name === name)?.id ?? null;

/**
 * Samba shows a link to a folder as that folder, and removes it only once the folder is empty. Such a link gives itself
 * away by the ids in listings: it is the share's root, its `..` is not its parent, or a neighbour is the same folder.
 */
function mayBeLink(inside: Entry[], around: Entry[], rootId: string | null): boolean {
    const [own, above, parent] = [idOf(inside, '.'), idOf(inside, '..'), idOf(around, '.')];
    if (!own) return false;
    const liesElsewhere = above !== null && parent !== null && above !== own && above !== parent;
    return own === rootId || liesElsewhere || childrenAmong(around).filter(({ id }) => id === own).length > 1;
}

/** Looks into a folder only once the server has refused it as not empty, so that a junction's target is left. */
export async function remove(shares: Shares, top: string): Promise<void> {
    let rootEntries: Entry[] | undefined;
    const unlink = async (path: string): Promise<Reply> =>
        (await leaving(shares, path)).visit('unlink', setDeleted(CHAINED));

    async function removeAll(path: string, around?: Entry[]): Promise<void> {
        const reply = await unlink(path);
        if (reply.status !== STATUS.folderNotEmpty) return void accepted(reply, path);
        rootEntries ??= await entriesIn(shares, `/${splitPath(path).share}`);
        const inside = await entriesIn(shares, path);
        if (mayBeLink(inside, around ?? (await entriesIn(shares, parentPath(path))), idOf(rootEntries, '.'))) {
            const cause = 'may be a link to another folder, which removing it over SMB would empty.';
            throw new Failure('other', `${quotedName(path)} ${cause} Remove it on the server.`);
        }
        for (const { name } of childrenAmong(inside)) await removeAll(joinPath(path, name), inside);
        accepted(await unlink(path), path);
    }

    await removeAll(top);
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

export async function copy(shares: Shares, from: string, to: string): Promise<void> {
    // The core checks this too, but not for another spelling.
    if (isWithin(from.toLowerCase(), to.toLowerCase())) {
        throw new Failure('invalid-input', `${quotedName(from)} cannot be put inside itself.`);
    }
    const facts = await stat(shares, from);
    if (!facts) throw fileFailure('not-found', from);
    await (facts.kind === 'file' ? copyFile(shares, from, to) : copyFolder(shares, from, to, []));
}

async function copyFile(shares: Shares, from: string, to: string): Promise<void> {
    const acl = await aclOf(shares, from);
    const reader = await openReader(shares, from);
    await createFile(shares, to, reader, acl).finally(reader.close);
}

async function copyFolder(shares: Shares, from: string, to: string, outerIds: (string | null)[]): Promise<void> {
    const [entries, acl] = await Promise.all([entriesIn(shares, from), aclOf(shares, from)]);
    const id = idOf(entries, '.');
    if (id && outerIds.includes(id)) {
        throw new Failure(
            'invalid-input',
            `${quotedName(from)} links to a folder that holds it, so it cannot be copied.`,
        );
    }
    await createFolder(shares, to, acl);
    for (const { name, facts } of childrenAmong(entries)) {
        const paths = [joinPath(from, name), joinPath(to, name)] as const;
        await (facts.kind === 'file' ? copyFile(shares, ...paths) : copyFolder(shares, ...paths, [...outerIds, id]));
    }
}
