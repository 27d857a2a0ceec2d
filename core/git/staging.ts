import type { FileFacts } from '../sources/fileSource';
import { statsOf } from './gitFolder';
import { type Index, type IndexEntry, loadFileSystem, loadIndexManager } from './loadGit.cjs';
import type { Repo } from './repo';
import type { Item } from './snapshot';

const SIDES = ['base', 'ours', 'theirs'] as const;

export type Conflict = Partial<Record<(typeof SIDES)[number], Item>>;

/** Git's index. */
export class Staging {
    readonly files = new Map<string, Item>();
    readonly conflicts = new Map<string, Conflict>();
    private readonly entries = new Map<string, IndexEntry>();

    constructor(private readonly index: Index) {
        for (const entry of index.entriesFlat) {
            const { path, flags } = entry;
            const side = SIDES[flags.stage - 1];
            if (side) this.conflicts.set(path, { ...this.conflicts.get(path), [side]: entry });
            else if (!flags.intentToAdd) this.files.set(path, entry);
            if (!side) this.entries.set(path, entry);
        }
    }

    /** The version that gives a file its mode where the disk keeps none. */
    known(path: string): Item | undefined {
        const conflict = this.conflicts.get(path);
        return conflict ? (conflict.ours ?? conflict.theirs) : this.files.get(path);
    }

    /** `facts` vouch that a file which still has them holds this version. */
    set(path: string, item: Item | undefined, facts?: FileFacts): void {
        if (this.index.has({ filepath: path })) this.index.delete({ filepath: path });
        for (const map of [this.files, this.conflicts, this.entries]) map.delete(path);
        if (!item) return;
        this.files.set(path, item);
        this.index.insert({ filepath: path, oid: item.oid, stage: 0, stats: statsOf(item.mode, facts) });
    }

    setConflict(path: string, conflict: Conflict): void {
        this.set(path, undefined);
        this.conflicts.set(path, conflict);
        for (const [index, side] of SIDES.entries()) {
            const item = conflict[side];
            if (item) this.index.insert({ filepath: path, oid: item.oid, stage: index + 1, stats: statsOf(item.mode) });
        }
    }

    vouchesFor(path: string, { size, modified }: FileFacts): boolean {
        const entry = this.entries.get(path);
        if (!entry?.mtimeSeconds || entry.size !== size) return false;
        return Math.abs(entry.mtimeSeconds * 1000 + entry.mtimeNanoseconds / 1e6 - modified) < 0.01;
    }
}

/** Changes are written once `work` has succeeded. */
export function withStaging<T>({ at }: Repo, work: (staging: Staging) => Promise<T>): Promise<T> {
    // No cache: the library would judge it by the file's size and time.
    const fresh = { fs: new (loadFileSystem())(at.fs), gitdir: at.gitdir, cache: {} };
    return loadIndexManager().acquire(fresh, (index) => work(new Staging(index)));
}
