import { latin1fromString, latin1toString } from '@exodus/bytes/single-byte.js';
import { loadDiff3 } from './loadGit.cjs';
import { refusalNaming, type Repo } from './repo';
import { clashesIn, contentOf, isRegular, isSame, type Item, pathsOf, type Snapshot } from './snapshot';
import type { Conflict } from './staging';

export interface Merged {
    /** A conflicted file is here too: with markers if it is text, and else as ours or as the side that kept it. */
    files: Snapshot;
    conflicts: Map<string, Conflict>;
}

export function hasConflictMarkers(bytes: Uint8Array): boolean {
    return /^(<{7}|>{7}) /m.test(latin1toString(bytes));
}

/** `bases` are the nearest common ancestors. Where they disagree on a file, it is merged as if it had no past. */
export async function mergeSnapshots(repo: Repo, bases: Snapshot[], left: Snapshot, right: Snapshot): Promise<Merged> {
    const files: Snapshot = new Map();
    const conflicts = new Map<string, Conflict>();
    for (const path of pathsOf(left, right)) {
        const [ours, theirs, first] = [left.get(path), right.get(path), bases[0]?.get(path)];
        const isAgreed = bases.every((each) => isSame(each.get(path), first));
        const base = isAgreed ? first : undefined;
        let item = ours;
        if (isAgreed && isSame(ours, base)) item = theirs;
        else if (!isSame(ours, theirs) && !(isAgreed && isSame(theirs, base))) {
            const merged = await mergeFile(repo, { base, ours, theirs });
            if (!merged.isClean) conflicts.set(path, { base, ours, theirs });
            item = merged.item;
        }
        if (item) files.set(path, item);
    }
    const clashes = clashesIn(new Set(files.keys()));
    if (clashes.length === 0) return { files, conflicts };
    const advice = 'Rename yours, commit, and pull again.';
    throw refusalNaming('One side has a file and the other a folder at', clashes, advice);
}

async function mergeFile(repo: Repo, { base, ours, theirs }: Conflict): Promise<{ item?: Item; isClean: boolean }> {
    const unmerged = { item: ours ?? theirs, isClean: false };
    if (!isRegular(ours) || !isRegular(theirs)) return unmerged;
    const mode = ours.mode === base?.mode ? theirs.mode : ours.mode;
    if (ours.oid === base?.oid) return { item: { oid: theirs.oid, mode }, isClean: true };
    if (theirs.oid === base?.oid || theirs.oid === ours.oid) return { item: { oid: ours.oid, mode }, isClean: true };

    const sides = await Promise.all([contentOf(repo, ours), contentOf(repo, base), contentOf(repo, theirs)]);
    if (sides.some((bytes) => bytes.includes(0))) return unmerged;
    const { blob, isClean } = mergeLines(...sides);
    return { item: { oid: await repo.git.writeBlob({ ...repo.at, blob }), mode }, isClean };
}

/** Latin-1 gives each byte a character of its own, so text in any encoding comes through unchanged. */
function mergeLines(ours: Uint8Array, base: Uint8Array, theirs: Uint8Array): { blob: Uint8Array; isClean: boolean } {
    const linesOf = (bytes: Uint8Array): string[] => latin1toString(bytes).match(/[^\n]*\n|[^\n]+/g) ?? [];
    const ourLines = linesOf(ours);
    const end = ourLines[0]?.endsWith('\r\n') ? '\r\n' : '\n';
    const block = (lines: string[]): string => lines.join('') + (lines.at(-1)?.endsWith('\n') === false ? end : '');
    const regions = loadDiff3()(ourLines, linesOf(base), linesOf(theirs));
    const parts = regions.map((region) => {
        if ('ok' in region) return region.ok.join('');
        const { a, b } = region.conflict;
        return `<<<<<<< ours${end}${block(a)}=======${end}${block(b)}>>>>>>> theirs${end}`;
    });
    return { blob: latin1fromString(parts.join('')), isClean: regions.every((region) => 'ok' in region) };
}
