import { inTurns, rest } from '../async/steps';
import { Failure } from '../failure';
import { type DecodeOptions, decodeTextInSteps, looksBinary } from '../text/decodeFile';
import { place } from './checkOut';
import type { FilePair } from './gitEngine';
import { hasConflictMarkers } from './merge';
import { commitAt, refusalNaming, type Repo } from './repo';
import { clashesIn, contentOf, foldersAbove, type Item, MODES, readSnapshot } from './snapshot';
import { type Staging, withStaging } from './staging';
import { WorkTree } from './workTree';

export function stage(repo: Repo, paths: string[]): Promise<void> {
    return withStaging(repo, async (staging) => {
        const tree = new WorkTree(repo);
        for (const path of paths) {
            const known = staging.known(path);
            const file = await tree.read(path, known);
            if (file && staging.conflicts.has(path) && hasConflictMarkers(file.bytes)) {
                throw refusalNaming('There are still conflict markers in', [path], 'Edit it, or choose one side.');
            }
            if (file && file.oid !== known?.oid && (await tree.attributes.isFiltered(path))) {
                const problem = 'This app cannot run the filter, such as Git LFS, that “.gitattributes” sets for';
                throw refusalNaming(problem, [path], 'Stage it with git. Nothing was staged.');
            }
            if (file) await repo.git.writeBlob({ ...repo.at, blob: file.bytes });
            staging.set(path, known?.mode === MODES.submodule ? known : file && { oid: file.oid, mode: file.mode });
        }
        dropDisplaced(staging, paths);
    });
}

export function unstage(repo: Repo, paths: string[]): Promise<void> {
    return withStaging(repo, async (staging) => {
        const head = await readSnapshot(repo, await commitAt(repo, 'HEAD'));
        for (const path of paths) if (!staging.conflicts.has(path)) staging.set(path, head.get(path));
        dropDisplaced(staging, paths);
    });
}

/** A file that takes a folder's place, or the reverse, takes it in the index too. */
function dropDisplaced(staging: Staging, paths: string[]): void {
    for (const clash of clashesIn(new Set(staging.files.keys()))) {
        const inside = [...staging.files.keys()].filter((path) => foldersAbove(path).includes(clash));
        for (const path of paths.includes(clash) ? inside : [clash]) staging.set(path, undefined);
    }
}

export function resolve(repo: Repo, path: string, side: 'ours' | 'theirs'): Promise<void> {
    return withStaging(repo, async (staging) => {
        const conflict = staging.conflicts.get(path);
        if (!conflict) throw new Failure('invalid-input', `“${path}” has no conflict.`);
        await place(repo, new WorkTree(repo), path, conflict[side], true);
        staging.set(path, conflict[side]);
    });
}

export function diff(repo: Repo, path: string, options: DecodeOptions): Promise<FilePair> {
    async function sides({ conflicts }: Staging): Promise<[Uint8Array, Uint8Array]> {
        const content = (item?: Item): Promise<Uint8Array> => contentOf(repo, item);
        const conflict = conflicts.get(path);
        if (conflict) return [await content(conflict.ours), await content(conflict.theirs)];
        const committed = (await readSnapshot(repo, await commitAt(repo, 'HEAD'))).get(path);
        const file = await new WorkTree(repo).read(path, committed);
        return [await content(committed), file?.bytes ?? new Uint8Array()];
    }
    async function textOf(bytes: Uint8Array): Promise<string> {
        await rest();
        return (await inTurns(decodeTextInSteps(bytes, options))).text;
    }
    return withStaging(repo, async (staging) => {
        const [left, right] = await sides(staging);
        if (looksBinary(left) || looksBinary(right)) return 'binary';
        return { left: await textOf(left), right: await textOf(right) };
    });
}
