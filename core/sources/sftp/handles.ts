import type { Handle } from './loadSftp.cjs';
import { inFlight, unlessRefused } from './refusals';
import type { Wire } from './wire';

export const OPEN = { read: 0x01, write: 0x02, create: 0x08 | 0x20 };

const OPENSSH_HANDLE_BYTES = 4;

/**
 * OpenSSH gives the handle that was closed last to the next file. So a spare one, fetched while we look at a file,
 * tells us the file's handle a round trip early. Null on other servers.
 */
export async function spareHandle(wire: Wire): Promise<Handle | null> {
    const handle = wire.sftp._isOpenSSH ? await unlessRefused(wire.ask('opendir', '/')) : null;
    if (handle?.length === OPENSSH_HANDLE_BYTES) return handle;
    wire.release(handle);
    return null;
}

const stocked = new WeakMap<Wire, Promise<Handle | null>>();

/** A spare that was fetched ahead, for work that has nothing to look at first. It fetches the next one too. */
export function stockedHandle(wire: Wire): Promise<Handle | null> {
    const spare = stocked.get(wire) ?? spareHandle(wire);
    stocked.set(wire, inFlight(spareHandle(wire)));
    return spare;
}

/**
 * Opens a file or folder, and makes the requests of `start` right behind the opening where there is a spare handle. They
 * must all be made at once: then the guess names this file or nothing. If it was wrong, `start` is run again.
 */
export async function openAndStart<T>(
    wire: Wire,
    spare: Handle | null,
    open: () => Promise<Handle>,
    start: (handle: Handle) => T,
): Promise<{ handle: Handle; started: T }> {
    wire.release(spare);
    const opening = inFlight(open());
    const early = spare && { handle: spare, started: start(spare) };
    const handle = await opening;
    return early && early.handle.join() === handle.join() ? early : { handle, started: start(handle) };
}

/** The same memory as a Buffer. The core has no Buffer class of its own, so it borrows the handle's. */
export function asBuffer(handle: Handle, { buffer, byteOffset, length }: Uint8Array): Uint8Array {
    const bufferClass = handle.constructor as unknown as {
        from(memory: ArrayBufferLike, start: number, length: number): Uint8Array;
    };
    return bufferClass.from(buffer, byteOffset, length);
}
