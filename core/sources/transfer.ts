import { Failure } from '../failure';
import { chooseDestination, type Destination, isRealFolder } from './destination';
import { quotedName } from './fileFailure';
import type { OnExisting } from './fileService';
import type { FileFacts, FileSource, Reader } from './fileSource';
import { build, createFile, removeOrigin } from './operations';
import { baseName, joinPath, parentPath } from './paths';
import { piecesOf } from './readers';
import { keepMode, MAX_SAVED_BYTES, takesSave } from './replacing';
import type { Site } from './site';
import { type Item, severalAtOnce, summaryOf, survey } from './survey';
import type { Progress } from './transfers';

/** A file's set-user and set-group bits stay behind, since the copy has another owner. */
const FILE_BITS = 0o777;
const OWNER_BITS = 0o700;

export interface Delivery {
    site: Site;
    to: string;
    onExisting: OnExisting;
    progress: Progress;
}

export interface TransferRequest extends Delivery {
    origin: FileSource;
    path: string;
    isMove: boolean;
}

/** The name that a result was given, and its facts if they are known already. */
export interface Placed {
    name: string;
    facts?: FileFacts | void;
}

/** Sends content that is in memory as a transfer. It takes the mode of a file that it replaces. */
export async function transferBytes(delivery: Delivery, bytes: Uint8Array): Promise<Placed> {
    const { site, to, onExisting, progress } = delivery;
    progress.setTotal(bytes.length);
    const saved = await saveOver(delivery, await replacedFile(delivery), bytes.length, async () => bytes);
    if (saved) return saved;
    const destination = await progress.unlessCancelled(() => chooseDestination(site.source, to, false, onExisting));
    const mode = destination.occupant?.kind === 'file' ? destination.occupant.mode : undefined;
    let facts: Placed['facts'];
    const name = await build(site, to, async (staged) => {
        facts = await sendFile(delivery, piecesOf(bytes), staged, mode, true);
        return progress.unlessCancelled(async () => destination);
    });
    return { name, facts };
}

/** Copies or moves from one source to another. */
export async function transfer(request: TransferRequest): Promise<Placed> {
    const { origin, path, site, to, onExisting, isMove, progress } = request;
    const levels = await survey(origin, path, progress);
    const items = levels.flat();
    const ways = items.map((item) => wayOf(request, item));
    const read = async (): Promise<Uint8Array> => (await origin.read(path, MAX_SAVED_BYTES)).bytes;
    const old = ways[0] === 'file' && !isMove ? await replacedFile(request) : null;
    const saved = await saveOver(request, old, items[0]!.size, read);
    if (saved) return saved;
    const files = items.filter((_, index) => ways[index] === 'file');
    const links = items.filter((_, index) => ways[index] === 'link');
    const folders = levels.map((level) => level.filter(isRealFolder));
    const choosing = chooseDestination(site.source, to, ways[0] === 'folder', onExisting);
    // A lone file is opened on both sides meanwhile, but no content is sent before its name is known to be free.
    if (ways[0] === 'file' && site.isRemote) choosing.catch(() => {});
    else await choosing;
    progress.setTotal(files.reduce((sum, { size }) => sum + size, 0));

    const each = (some: Item[], work: (item: Item) => Promise<void>): Promise<void> =>
        severalAtOnce(some, (item) => progress.unlessCancelled(async () => {}).then(() => work(item)));

    let facts: Placed['facts'];
    const name = await build(site, to, async (staged) => {
        const { source } = site;
        for (const level of folders) {
            await each(level, async ({ below, mode }) => {
                await source.createFolder(staged + below);
                await keepMode(source, staged + below, mode === undefined ? mode : mode | OWNER_BITS);
            });
        }
        await each(files, async ({ below, mode }) => {
            const reader = await origin.openReader(path + below);
            const content: Reader = { next: () => choosing.then(() => reader.next()), close: () => reader.close() };
            const sent = await sendFile(request, content, staged + below, old?.mode ?? mode, below === '');
            if (below === '') facts = sent;
        });
        // After the files, so that nothing is ever written through a link.
        await each(links, async ({ below, linkTarget = '' }) => source.createLink?.(staged + below, linkTarget));
        for (const level of [...folders].reverse()) {
            const locked = level.filter(({ mode = OWNER_BITS }) => (mode & OWNER_BITS) !== OWNER_BITS);
            await each(locked, ({ below, mode }) => keepMode(source, staged + below, mode));
        }
        return progress.unlessCancelled(async (): Promise<Destination> => {
            const destination = await choosing;
            if (isMove) await assertRemovable(request, levels, staged, destination.path);
            return destination;
        });
    });
    if (isMove) await removeOrigin(origin, path);
    return { name, facts };
}

async function replacedFile({ site, to, onExisting }: Delivery): Promise<FileFacts | null> {
    const old = onExisting === 'replace' ? await site.source.stat(to) : null;
    return old?.kind === 'file' ? old : null;
}

/** Replaces a file as a save does, so that it keeps its mode, owner and links. Null where a new file will do. */
async function saveOver(
    { site, to, progress }: Delivery,
    old: FileFacts | null,
    size: number,
    read: () => Promise<Uint8Array>,
): Promise<Placed | null> {
    if (!old || !(await takesSave(site, to, old, size))) return null;
    progress.setTotal(size);
    const bytes = await progress.unlessCancelled(read);
    const name = await site.saves.run(async () => {
        progress.beginSave();
        return createFile(site, to, bytes, 'replace');
    });
    return { name };
}

function wayOf({ site, path }: TransferRequest, { kind, linkTarget, below }: Item): 'file' | 'folder' | 'link' {
    if (linkTarget !== undefined && site.source.createLink) return 'link';
    if (kind === 'file' || (kind === 'folder' && linkTarget === undefined)) return kind;
    const what = linkTarget === undefined ? 'is not a regular file' : 'is a link, which the destination cannot hold';
    throw new Failure('not-a-file', `${quotedName(path + below)} ${what}, so nothing was copied.`);
}

/** Closes the reader. */
async function sendFile(
    { site, to: wanted, onExisting, progress }: Delivery,
    reader: Reader,
    to: string,
    fileMode: number | undefined,
    isLone: boolean,
): Promise<Placed['facts']> {
    const mode = fileMode === undefined ? undefined : fileMode & FILE_BITS;
    const counted: Reader = {
        async next() {
            const piece = await progress.unlessCancelled(() => reader.next());
            if (piece) progress.advance(piece.length);
            return piece;
        },
        close() {},
    };
    const replaced = isLone && onExisting === 'replace' ? wanted : undefined;
    const facts = await site.source.receive(to, counted, mode, replaced).finally(() => reader.close());
    if (mode === undefined || facts?.mode === mode) return facts;
    await keepMode(site.source, to, mode);
}

/** Two sources may be one disk. The origin then sees the copy inside itself, or beside itself and about to replace it. */
async function assertRemovable(request: TransferRequest, copied: Item[][], staged: string, to: string): Promise<void> {
    const { origin, path, progress } = request;
    const isSameName = baseName(to).toLowerCase() === baseName(path).toLowerCase();
    if (isSameName && (await origin.stat(joinPath(parentPath(path), baseName(staged))))) {
        throw new Failure('invalid-input', `${quotedName(path)} cannot replace itself.`);
    }
    if (summaryOf(await survey(origin, path, progress)) !== summaryOf(copied)) {
        throw new Failure('other', `${quotedName(path)} changed while it was being moved, so it was left where it is.`);
    }
}
