import { isFailure } from '../failure';
import type { Expectation, StoreResult } from './fileService';
import type { Site } from './site';

/** Stops a save whose expectation does not hold. */
export class Conflict extends Error {
    constructor(readonly outcome: Exclude<StoreResult['outcome'], 'stored'>) {
        super(`The save was stopped: ${outcome}.`);
    }
}

/** `size:SHA-256`. Times play no part: they miss quick changes, and change when the content does not. */
export async function versionOf({ sha256 }: Pick<Site, 'sha256'>, bytes: Uint8Array): Promise<string> {
    return `${bytes.length}:${await sha256(bytes)}`;
}

/** Whether a stored copy is no longer the content that a version was made from. */
export async function isDamagedCopy(
    site: Pick<Site, 'sha256'>,
    bytes: Uint8Array,
    version?: string | null,
): Promise<boolean> {
    return /^\d+:[\da-f]{64}$/.test(version ?? '') && (await versionOf(site, bytes)) !== version;
}

/**
 * Rejects with a `Conflict` unless the file is as expected. A file that already holds the `saving` version is no
 * conflict. Resolves to the content, if it had to be read.
 */
export async function checkExpectation(
    site: Site,
    path: string,
    expected: Expectation,
    saving: string,
): Promise<Uint8Array | null> {
    if (expected === 'any') return null;
    if (expected === 'absent') {
        const facts = await site.source.stat(path);
        // A dangling link stands for a file that has yet to be made.
        if (facts && (await site.source.stat(await site.source.realPath(path)))) throw new Conflict('exists');
        return null;
    }
    const accepted = [expected.version, saving];
    try {
        const { bytes } = await site.source.read(path, Math.max(...accepted.map((version) => parseInt(version) || 0)));
        if (accepted.includes(await versionOf(site, bytes))) return bytes;
    } catch (error) {
        if (isFailure(error, 'not-found')) throw new Conflict('deleted');
        if (!isFailure(error, 'too-large')) throw error;
    }
    throw new Conflict('changed');
}
