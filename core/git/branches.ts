import { Failure } from '../failure';
import { checkOut, type Move } from './checkOut';
import { commitAt, localRef, mergeHead, REMOTE, remoteRef, type Repo, setRef } from './repo';
import { readSnapshot } from './snapshot';

export async function listBranches({ git, at }: Repo): Promise<string[]> {
    const current = await git.currentBranch(at);
    const names = [...(await git.listBranches(at)), ...(await git.listBranches({ ...at, remote: REMOTE }))];
    return [...new Set(current ? [current, ...names] : names)].filter((name) => name !== 'HEAD').sort();
}

export async function assertNotMerging(repo: Repo): Promise<void> {
    if (!(await mergeHead(repo))) return;
    throw new Failure('invalid-input', 'The last pull is not finished. Resolve its conflicts and commit first.');
}

/** A branch that only the remote has becomes a local one that follows it. */
export async function switchBranch(repo: Repo, branch: string, onProgress?: Move['onProgress']): Promise<void> {
    if (!(await listBranches(repo)).includes(branch)) throw new Failure('not-found', `There is no branch “${branch}”.`);
    await assertNotMerging(repo);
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
