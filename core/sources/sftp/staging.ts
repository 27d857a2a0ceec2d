import { fileFailure } from '../fileFailure';
import type { SwapRequest } from '../fileSource';
import { realPath, typeOf } from './facts';
import { OPEN, openAndStart, spareHandle } from './handles';
import type { Attributes, Handle } from './loadSftp.cjs';
import { changing, inFlight, storing, unlessRefused } from './refusals';
import { STATUS, type Wire } from './wire';
import { contentOf, upload, WRITE_AHEAD, writeAt } from './writing';

/** A save after its first round trip. */
export interface Save extends SwapRequest {
    wire: Wire;
    /** The path with its links followed. */
    target: string;
    /** Null for a new file. */
    old: Attributes | null;
    /** The version check, which is under way. */
    checked: Promise<void>;
    /** For the first temporary file. */
    spare: Handle | null;
}

/** Looks at the file and starts the version check, then takes the `way`. A conflict wins over any other failure. */
export async function startSave<T>(wire: Wire, request: SwapRequest, way: (save: Save) => Promise<T>): Promise<T> {
    const { path } = request;
    const checked = inFlight(request.check());
    const looking = inFlight(
        Promise.all([realPath(wire, path), unlessRefused(wire.ask('stat', path), STATUS.notFound)]),
    );
    const save: Save = { ...request, wire, checked, target: path, old: null, spare: await spareHandle(wire) };
    try {
        [save.target, save.old] = await looking;
        if (save.old && typeOf(save.old) !== 'file') throw fileFailure('not-a-file', path);
        return await way(save);
    } catch (error) {
        await checked;
        throw error;
    } finally {
        wire.release(save.spare);
    }
}

/** Also shows that the file may be written, which a rename would not ask. */
export function openTarget({ wire, target }: Save): Promise<Handle> {
    return inFlight(changing(wire, target, wire.ask('open', target, OPEN.write, {})));
}

interface Staging<T> {
    path: string;
    /** Absent for the server's usual mode. */
    mode?: number;
    /** Makes the requests that follow the content, even if that failed. */
    after: (handle: Handle) => Promise<T>;
}

/** Starts an upload to a new temporary file, which the caller closes. Null if its folder does not allow one. */
export async function stage<T>(
    save: Save,
    { path, mode, after }: Staging<T>,
): Promise<{ handle: Handle; filled: Promise<T> } | null> {
    const { wire, bytes, spare } = save;
    // A large upload does not go out all at once, so it must wait for the real handle.
    const isSmall = bytes.length <= WRITE_AHEAD;
    if (isSmall) save.spare = null;

    async function fill(handle: Handle): Promise<T> {
        const written = isSmall ? writeAt(wire, handle, bytes, 0) : upload(wire, handle, contentOf(bytes));
        if (!isSmall) await Promise.allSettled([written]);
        const [, result] = await Promise.all([written, after(handle)]);
        return result;
    }

    const create = (): Promise<Handle> => wire.ask('open', path, OPEN.read | OPEN.write | OPEN.create, { mode });
    const opening = openAndStart(wire, isSmall ? spare : null, create, (handle) =>
        inFlight(storing(save.path, fill(handle))),
    );
    const opened = await unlessRefused(changing(wire, save.target, opening));
    return opened && { handle: opened.handle, filled: opened.started };
}
