import { fileFailure } from '../fileFailure';
import type { FileFacts, Reader } from '../fileSource';
import { forEachPiece, piecesOf } from '../readers';
import type { Request } from './messages';
import { PIECES_AHEAD } from './reading';
import { countOf, factsOf } from './replies';
import { CHAINED, close, type Handle, lockAll, setAcl, setLength, write } from './requests';
import type { Shares, Target } from './shares';
import { accepted, STATUS } from './statuses';

/** `before` goes in the same frame. The write comes last, as only a chain's last request may keep the server waiting. */
async function writePiece(
    file: Target,
    handle: Handle,
    position: number,
    bytes: Uint8Array,
    ...before: Request[]
): Promise<void> {
    const replies = await file.send(...before, write(handle, position, bytes));
    for (const reply of replies) accepted(reply, file.path);
    if (countOf(replies[before.length]!) !== bytes.length) throw fileFailure('disk-full', file.path);
}

/** Nothing is still under way when it rejects. */
async function upload(file: Target, handle: Handle, content: Reader): Promise<void> {
    const writes: Promise<void>[] = [];
    let position = 0;
    try {
        await forEachPiece(content, async (bytes) => {
            for (let rest = bytes; rest.length > 0;) {
                const piece = rest.subarray(0, file.pieceBytes);
                const written = writePiece(file, handle, position, piece);
                written.catch(() => {});
                position += piece.length;
                rest = rest.subarray(piece.length);
                if (writes.push(written) >= PIECES_AHEAD) await writes.shift();
            }
        });
    } finally {
        await Promise.allSettled(writes);
    }
    await Promise.all(writes);
}

/** Closes the file after `work`, whether or not that succeeds. */
async function finish(file: Target, handle: Handle, work: () => Promise<void>): Promise<FileFacts> {
    try {
        await work();
    } catch (error) {
        await file.release(handle);
        throw error;
    }
    return factsOf(accepted((await file.send(close(handle)))[0], file.path));
}

/** The file gets `acl` before it holds anything, where the server lets us set one. */
export async function createFile(shares: Shares, path: string, content: Reader, acl?: Uint8Array): Promise<FileFacts> {
    const file = await shares.at(path);
    const { handle } = await file.open('newFile', ...(acl ? [setAcl(CHAINED, acl)] : []));
    return finish(file, handle, () => upload(file, handle, content));
}

/** It stays the same file, so its mode, owner, ACL, streams and links stay too. */
export async function overwrite(shares: Shares, path: string, bytes: Uint8Array): Promise<FileFacts> {
    const file = await shares.at(path);
    // The lock finds another client's before any byte changes, and hides the file's halfway states from clients.
    const { handle, opened, replies } = await file.open('overwrite', lockAll(CHAINED));
    return finish(file, handle, async () => {
        if (replies[0].status === STATUS.lockNotGranted) accepted(replies[0], path);
        const cut = factsOf(opened).size > bytes.length ? [setLength(handle, bytes.length)] : [];
        // A server acts on a frame only once it has all of it, so a lost link cannot split this.
        if (bytes.length > 0 && bytes.length <= file.pieceBytes) return writePiece(file, handle, 0, bytes, ...cut);
        await upload(file, handle, piecesOf(bytes));
        for (const request of cut) accepted((await file.send(request))[0], path);
    });
}
