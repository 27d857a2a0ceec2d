import { isFailure } from '../failure';
import type { Expectation } from './fileService';
import { saveFile, type Saved } from './saveFile';
import type { Site } from './site';
import { Conflict, versionOf } from './version';

/** As `saveFile`, but what an earlier save wrote before its reply was lost is no conflict, even after a restart. */
export async function storeFile(site: Site, path: string, bytes: Uint8Array, expected: Expectation): Promise<Saved> {
    const { journal } = site;
    const saving = await versionOf(site, bytes);
    const save = (expecting: Expectation): Promise<Saved> => saveFile(site, path, bytes, expecting, saving);
    if (!site.isRemote) return save(expected);

    const base = typeof expected === 'string' ? undefined : expected.version;
    const earlier = (await journal.notes()).filter((note) => note.kind === 'unconfirmed' && note.path === path);
    // An overwrite names no version, so it may have started from any.
    const ours = earlier.filter((note) => note.base === base || note.base === undefined).map((note) => note.saving);

    async function saveOverOurs(error: unknown): Promise<Saved> {
        if (!(error instanceof Conflict) || error.outcome === 'deleted' || ours.length === 0) throw error;
        const largest = Math.max(...ours.map((version) => parseInt(version ?? '0')));
        const found = await site.source.read(path, largest).catch((cause: unknown) => {
            throw isFailure(cause, 'unreachable') ? cause : error;
        });
        const version = await versionOf(site, found.bytes);
        if (!ours.includes(version)) throw error;
        return save({ version });
    }

    const id = site.randomId();
    const noted = journal.add(id, { kind: 'unconfirmed', path, base, saving }).catch(() => {});
    const forget = (): Promise<void> => noted.then(() => journal.drop(id));
    try {
        const saved = await save(expected).catch(saveOverOurs);
        await Promise.all([forget(), ...earlier.map((note) => journal.drop(note.id))]);
        return saved;
    } catch (error) {
        await (isFailure(error, 'unreachable') ? noted : forget());
        throw error;
    }
}
