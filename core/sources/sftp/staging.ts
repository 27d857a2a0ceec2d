import { fileFailure } from '../fileFailure';
import type { SwapRequest } from '../fileSource';
import { realPath, typeOf } from './facts';
import { OPEN, openAndStart, spareHandle } from './handles';
import type { Attributes, Handle } from './loadSftp.cjs';
import { changing, inFlight, storing, unlessRefused } from './refusals';
import { STATUS, type Wire } from './wire';
import { orRelease, uploadAt, WRITE_AHEAD, writeAt } from './writing';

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
    /** Makes requests that follow the content. */
    after: (handle: Handle) => Promise<T>;
}

/** Uploads to a new temporary file, which is left open. Null if its folder does not allow one. */
export async function stage<T>(
    save: Save,
    { path, mode, after }: Staging<T>,
): Promise<{ handle: Handle; result: T } | null> {
    const { wire, bytes, spare } = save;
    save.spare = null;
    const isSmall = bytes.length <= WRITE_AHEAD;
    const start = (handle: Handle): Promise<[unknown, T | null]> =>
        inFlight(
            Promise.all([writeAt(wire, handle, bytes.subarray(0, WRITE_AHEAD), 0), isSmall ? after(handle) : null]),
        );
    const opening = openAndStart(
        wire,
        spare,
        { path, flags: OPEN.read | OPEN.write | OPEN.create, attributes: { mode } },
        start,
    );
    const opened = await unlessRefused(changing(wire, save.target, opening));
    if (!opened) return null;

    const { handle, started } = opened;
    const fill = async (): Promise<T> => {
        if (isSmall) return (await started)[1] as T;
        await Promise.all([started, uploadAt(wire, handle, bytes.subarray(WRITE_AHEAD), WRITE_AHEAD)]);
        return after(handle);
    };
    return { handle, result: await orRelease(wire, handle, storing(save.path, fill())) };
}
