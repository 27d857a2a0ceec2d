import { Failure } from '../failure';
import { checkOut } from './checkOut';
import { mergeSnapshots } from './merge';
import { commitAt, commonAncestors, endMerge, mergeHead, type Repo } from './repo';
import { readSnapshot } from './snapshot';

/** Merges again to learn which files the pull changed, since the user's own staged changes lie among them. */
export async function abortMerge(repo: Repo): Promise<void> {
    const [ours, theirs] = [await commitAt(repo, 'HEAD'), await mergeHead(repo)];
    if (!ours || !theirs) throw new Failure('invalid-input', 'There is no merge to abort.');
    const bases = await Promise.all((await commonAncestors(repo, ours, theirs)).map((id) => readSnapshot(repo, id)));
    const to = await readSnapshot(repo, ours);
    const { files, conflicts } = await mergeSnapshots(repo, bases, to, await readSnapshot(repo, theirs));
    // A merge that `git` began follows renames, so it may have changed other files.
    if (await repo.site.source.stat(`${repo.at.gitdir}/MERGE_MSG`)) {
        throw new Failure('invalid-input', 'This merge was begun by git. Abort it with “git merge --abort”.');
    }
    await checkOut(repo, { from: files, to, discarded: new Set(conflicts.keys()), finish: () => endMerge(repo) });
}
