import { existsSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { startCloned } from './testing/startGit';

describe('beside real git', { timeout: 30_000 }, () => {
    test('respects its lock, holds it during a pull, and takes over its own after a crash', async () => {
        const { git, id, server, real, read, write, changes, expectClean } = await startCloned('desktop', { a: '1' });
        write({ '.git/index.lock': '', a: '2' });
        await expect(git.stage(id, ['a'], true)).rejects.toThrow('Another Git program');
        expect(await changes()).toEqual(['a modified no']);
        write({ '.git/index.lock': null });

        let lock = '';
        server.intercept = () => void (lock = read('.git/index.lock'));
        await git.pull(id);
        write({ '.git/index.lock': lock });
        expect(() => real('add', 'a')).toThrow('index.lock');
        await git.stage(id, ['a'], true);
        real('commit', '-m', 'By git');
        await expectClean();
    });

    test('keeps out of a rebase, finishes a merge, and strands no detached commit', async () => {
        const { git, id, server, root, real, commit, expectClean } = await startCloned('desktop', { a: '1' });
        await commit({ a: 'ours' });
        server.commit({ a: 'theirs' });
        real('fetch', server.bare, 'main');
        expect(() => real('rebase', 'FETCH_HEAD')).toThrow();
        await expect(git.checkout(id, 'main')).rejects.toThrow('A rebase is under way');
        real('rebase', '--abort');

        expect(() => real('merge', 'FETCH_HEAD')).toThrow();
        await expect(git.abortMerge(id)).rejects.toThrow('begun by git');
        await commit({ a: 'both' });
        expect(existsSync(`${root}/.git/MERGE_MSG`)).toBe(false);
        expect(real('rev-parse', 'HEAD^2')).toBe(server.git('rev-parse', 'main'));

        real('switch', '--detach');
        real('commit', '--allow-empty', '-m', 'Adrift');
        await expect(git.checkout(id, 'main')).rejects.toThrow('on no branch');
        real('branch', 'kept');
        await git.checkout(id, 'main');
        await expectClean();
    });

    test('takes no sparse file for deleted, and names the cure for an index that it cannot read', async () => {
        const { git, id, real, expectClean } = await startCloned('desktop', { link: '1', 'in/a': '1', 'out/b': '1' });
        real('update-index', '--refresh');
        real('sparse-checkout', 'set', 'in');
        expect(real('ls-files', '-t', 'out')).toBe('S out/b');
        await expectClean();
        for (const cause of [
            'update-index --split-index',
            'update-index --index-version 4',
            'sparse-checkout reapply --sparse-index',
        ]) {
            real(...cause.split(' '));
            const refusal = await git.status(id).then(String, String);
            expect(refusal, cause).toContain('cannot read');
            real(.../“git (.*)”/.exec(refusal)![1].split(' '));
            await expectClean();
        }
    });

    test.each(['false', 'true'])('stores line ends as git does, with autocrlf %s', async (autocrlf) => {
        const { real, write, commit, changes } = await startCloned('desktop', { 'old.auto': 'a\r\n', plain: 'a\n' });
        real('config', 'core.autocrlf', autocrlf);
        const names = ['plain', 'old.auto', 'a.auto', 'a.bat', 'a.bin', 'a.txt', 'in/a.txt', 'b.txt/c', 'deep/x/y'];
        const rules = '*.auto text=auto\r\n*.bat eol=crlf\n*.bin binary\n*.txt text\ndeep/** text\n';
        write({ '.gitattributes': rules, 'in/.gitattributes': '/a.txt -text', 'nul.auto': '\0\r\n' });
        write(Object.fromEntries(names.map((name) => [name, 'a\r\nb\r\n'])));
        real('add', '--all');
        const byGit = real('write-tree');
        real('reset');

        await commit({});

        expect(real('rev-parse', 'HEAD^{tree}')).toBe(byGit);
        expect([await changes(), real('status', '--porcelain')]).toEqual([[], '']);
    });

    test('refuses to stage a file that needs a filter', async () => {
        const rules = '[attr]big filter=lfs -text\n*.psd filter=lfs\nart/** big\nmy[[:space:]]file filter=crypt\n';
        const { git, id, real, write } = await startCloned('phone', { '.gitattributes': rules });
        for (const path of ['in/a.psd', 'art/x/y', 'my file']) {
            write({ [path]: 'content', plain: '1' });
            await expect(git.stage(id, ['plain', path], true)).rejects.toThrow(`sets for “${path}”`);
        }
        expect(real('diff', '--cached')).toBe('');
    });

    test('aborts a merge, and keeps the changes that were not the pull’s', async () => {
        const files = { a: '1', b: '1', dropped: '1', gone: '1', staged: '1', edited: '1' };
        const { git, id, server, real, read, write, commit } = await startCloned('phone', files);
        await commit({ a: 'ours', b: 'ours', dropped: null });
        server.commit({ a: 'theirs', b: 'theirs', dropped: '2', gone: null, 'new/file': '1' });
        write({ staged: '2', edited: '2', untracked: '2' });
        await git.stage(id, ['staged'], true);
        const before = real('status', '--porcelain');
        await git.pull(id);
        // As after a crash just before the pull's last step.
        write({ '.git/MERGE_HEAD': null });
        expect(await git.pull(id)).toBe('conflicts');
        await git.resolve(id, 'b', 'theirs');
        write({ a: 'half resolved', 'new/file': 'my edit' });

        await expect(git.abortMerge(id)).rejects.toThrow('uncommitted changes to “new/file”');
        write({ 'new/file': '1' });
        await git.abortMerge(id);

        expect([real('status', '--porcelain'), read('a'), read('b')]).toEqual([before, 'ours', 'ours']);
        expect((await git.status(id)).merging).toBe(false);
    });

    test('lists a removed repository again, as it is', async () => {
        const { git, id, server, login, folder, commit } = await startCloned('phone', { a: '1' });
        await commit({ a: 'unpushed' });
        await expect(git.clone(server.url, login, folder, 'project')).rejects.toMatchObject({ code: 'exists' });
        await git.forget(id);
        await expect(git.clone(`${server.url}/x`, login, folder, 'project')).rejects.toMatchObject({ code: 'exists' });
        expect(await git.push((await git.clone(server.url, login, folder, 'project')).id)).toBe('pushed');
    });
});
