import { Failure } from '../failure';
import type { Settings } from '../settings/settings';
import type { Commit } from './gitEngine';
import {
    commitAt,
    currentBranch,
    endMerge,
    localRef,
    mergeHead,
    refusalNaming,
    REMOTE,
    remoteRef,
    setRef,
} from './repo';
import type { Repo } from './repo';
import { differingPaths, readSnapshot, type Snapshot, writeSnapshot } from './snapshot';
import { withStaging } from './staging';

export type Author = Pick<Settings, 'gitAuthorName' | 'gitAuthorEmail'>;

/** Resolves to the id of a new commit, to which no ref points yet. */
export async function writeCommit(
    repo: Repo,
    { gitAuthorName, gitAuthorEmail }: Author,
    { files, parent, message }: { files: Snapshot; parent: string[]; message: string },
): Promise<string> {
    const [name, email] = [gitAuthorName.trim(), gitAuthorEmail.trim()];
    if (!name || !email) throw new Failure('invalid-input', 'Set your Git author name and e-mail in Settings first.');
    if (/[<>\r\n\0]/.test(name + email)) {
        throw new Failure('invalid-input', 'The Git author name and e-mail cannot contain “<”, “>” or a line break.');
    }
    const now = new Date();
    const timestamp = Math.floor(now.getTime() / 1000);
    // The library writes a negative zero as -0000.
    const author = { name, email, timestamp, timezoneOffset: now.getTimezoneOffset() || 0 };
    const tree = await writeSnapshot(repo, files);
    return repo.git.writeCommit({ ...repo.at, commit: { tree, parent, message, author, committer: author } });
}

export async function commitStaged(repo: Repo, author: Author, text: string): Promise<void> {
    const message = text.replaceAll('\0', '').trim();
    if (!message) throw new Failure('invalid-input', 'Enter a commit message.');
    const branch = await currentBranch(repo);
    const [head, theirs] = [await commitAt(repo, 'HEAD'), await mergeHead(repo)];
    const { files, conflicts } = await withStaging(repo, async (staging) => staging);
    if (conflicts.size > 0) {
        throw refusalNaming('There are conflicts in', [...conflicts.keys()], 'Resolve them first.');
    }
    if (!theirs && differingPaths(await readSnapshot(repo, head), files).length === 0) {
        throw new Failure('invalid-input', 'There is nothing to commit. Stage a change first.');
    }
    const parent = [head, theirs].filter((id) => id !== null);
    await setRef(repo, localRef(branch), await writeCommit(repo, author, { files, parent, message }));
    await endMerge(repo);
}

export async function readLog(repo: Repo, count: number): Promise<Commit[]> {
    const head = await commitAt(repo, 'HEAD');
    if (!head || count < 1) return [];
    return (await repo.git.log({ ...repo.at, ref: head, depth: count })).map(({ oid, commit }) => ({
        id: oid,
        message: commit.message.trimEnd(),
        author: commit.author.name,
        date: new Date(commit.author.timestamp * 1000).toISOString(),
    }));
}

/** Walks back from both ends, newest first, only until the rest is known to be shared. */
export async function countUnpushed(repo: Repo, branch: string): Promise<number> {
    const head = await commitAt(repo, 'HEAD');
    const remote = (await commitAt(repo, remoteRef(branch))) ?? (await commitAt(repo, `refs/remotes/${REMOTE}/HEAD`));
    if (!head || head === remote) return 0;
    const pushed = new Set<string>();
    const unpushed = new Set<string>();
    const queue: { oid: string; time: number; parent: string[] }[] = [];
    let oldest = Infinity;

    async function reach(oid: string, isPushed: boolean): Promise<void> {
        if (pushed.has(oid) || (!isPushed && unpushed.has(oid))) return;
        unpushed.delete(oid);
        (isPushed ? pushed : unpushed).add(oid);
        const { committer, parent } = (await repo.git.readCommit({ ...repo.at, oid })).commit;
        if (!isPushed) oldest = Math.min(oldest, committer.timestamp);
        queue.push({ oid, time: committer.timestamp, parent });
        queue.sort((one, other) => other.time - one.time);
    }

    if (remote) await reach(remote, true);
    await reach(head, false);
    while (queue.some(({ oid, time }) => unpushed.has(oid) || time >= oldest)) {
        const { oid, parent } = queue.shift()!;
        for (const each of parent) await reach(each, pushed.has(oid));
    }
    return unpushed.size;
}
