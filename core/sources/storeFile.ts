import { isFailure } from '../failure';
import type { Expectation } from './fileService';
import { finishWrites } from './repair';
import { saveFile, type Saved } from './saveFile';
import type { Site } from './site';
import { Conflict, versionOf } from './version';

/** As `saveFile`, but what an earlier save wrote before its reply was lost is no conflict, even after a restart. */
export async function storeFile(site: Site, path: string, bytes: Uint8Array, expected: Expectation): Promise<Saved> {
    if (site.write) return site.write(path, bytes, expected);
    const { journal } = site;
    const saving = await versionOf(site, bytes);
    if (!site.isRemote) return saveFile(site, path, bytes, expected, saving);
    await finishWrites(site, path);
    const save = (expecting: Expectation): Promise<Saved> =>
        saveFile(site, path, bytes, expecting, saving, noteHalfway);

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

    async function noteHalfway(old: Uint8Array): Promise<void> {
        const content = site.source.saveWays?.halfway?.content(old, bytes);
        const uncut = content && (await versionOf(site, content));
        if (uncut && !isOver) await (noted = noted.then(() => note(uncut)));
    }

    const id = site.randomId();
    const note = (uncut?: string): Promise<void> =>
        journal.add(id, { kind: 'unconfirmed', path, base, saving, uncut }).catch(() => {});
    let noted = note();
    let isOver = false;
    const forget = (): Promise<void> => noted.then(() => journal.drop(id));
    try {
        const saved = await save(expected)
            .catch(saveOverOurs)
            .finally(() => (isOver = true));
        await Promise.all([forget(), ...earlier.map((each) => journal.drop(each.id))]);
        return saved;
    } catch (error) {
        await (isFailure(error, 'unreachable') ? noted : forget());
        throw error;
    }
}
