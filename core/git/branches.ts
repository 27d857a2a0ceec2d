import { Failure } from '../failure';
import { checkOut, type Move } from './checkOut';
import { commitAt, commonAncestors, endMerge, localRef, mergeHead, REMOTE, remoteRef, type Repo, setRef } from './repo';
import { readSnapshot } from './snapshot';

export async function listBranches({ git, at }: Repo): Promise<string[]> {
    const current = await git.currentBranch(at);
    const names = [...(await git.listBranches(at)), ...(await git.listBranches({ ...at, remote: REMOTE }))];
    return [...new Set(current ? [current, ...names] : names)].filter((name) => name !== 'HEAD').sort();
}

export async function assertNotMerging(repo: Repo): Promise<void> {
    // What a crash left of a committed merge would count again once HEAD has moved.
    if (!(await mergeHead(repo))) return endMerge(repo);
    throw new Failure('invalid-input', 'The last pull is not finished. Resolve its conflicts and commit, or abort it.');
}

/** Only HEAD leads to commits made while it was detached. */
async function assertNoneStranded(repo: Repo): Promise<void> {
    const head = await commitAt(repo, 'HEAD');
    if (!head || (await repo.git.currentBranch(repo.at))) return;
    for (const ref of (await listBranches(repo)).flatMap((name) => [localRef(name), remoteRef(name)])) {
        const tip = await commitAt(repo, ref);
        if (tip && (await commonAncestors(repo, head, tip)).includes(head)) return;
    }
    const advice = 'Give it one first, with “git branch <name>”.';
    throw new Failure('invalid-input', `Commit ${head.slice(0, 7)} is on no branch, and would be lost. ${advice}`);
}

/** A branch that only the remote has becomes a local one that follows it. */
export async function switchBranch(repo: Repo, branch: string, onProgress?: Move['onProgress']): Promise<void> {
    if (!(await listBranches(repo)).includes(branch)) throw new Failure('not-found', `There is no branch “${branch}”.`);
    await assertNotMerging(repo);
    await assertNoneStranded(repo);
    const local = await commitAt(repo, localRef(branch));
    const target = local ?? (await commitAt(repo, remoteRef(branch)));
    await checkOut(repo, {
        from: await readSnapshot(repo, await commitAt(repo, 'HEAD')),
        to: await readSnapshot(repo, target),
        onProgress,
        async finish() {
            if (!local) {
                await repo.git.setConfig({ ...repo.at, path: `branch.${branch}.remote`, value: REMOTE });
                await repo.git.setConfig({ ...repo.at, path: `branch.${branch}.merge`, value: localRef(branch) });
                if (target) await setRef(repo, localRef(branch), target);
            }
            await setRef(repo, 'HEAD', localRef(branch));
        },
    });
}
