import { chmodSync, statSync, symlinkSync, utimesSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { runGit } from '../../testing/servers/git';
import { DISKS, startCloned, startGit } from './testing/startGit';

describe.each(DISKS)('changes on the %s', { timeout: 30_000 }, (disk) => {
    test('clones, stages, commits and pushes', async () => {
        const files = { 'a.txt': 'one\r\n', 'src/gone.txt': 'x', 'src/が.txt': '', '🙂': '1', ｚ: '2' };
        const { git, id, server, real, write, changes, expectClean } = await startCloned(disk, files);
        await expectClean();
        write({ 'a.txt': 'one\r\ntwo\r\n', 'src/gone.txt': null, 'new/b c.txt': 'new' });
        expect(await changes()).toEqual(['a.txt modified no', 'new/b c.txt added no', 'src/gone.txt deleted no']);
        expect(await git.diff(id, 'a.txt')).toEqual({ left: 'one\n', right: 'one\ntwo\n' });

        await git.stage(id, ['a.txt', 'new/b c.txt', 'src/gone.txt'], true);
        expect(real('status', '--porcelain')).toBe('M  a.txt\nA  "new/b c.txt"\nD  src/gone.txt');
        await git.stage(id, ['new/b c.txt', 'src/gone.txt'], false);
        write({ 'a.txt': 'one\r\n2\r\n' });
        expect(await changes()).toEqual(['a.txt modified partly', 'new/b c.txt added no', 'src/gone.txt deleted no']);
        await git.stage(id, ['a.txt', 'new/b c.txt', 'src/gone.txt'], true);
        await git.commit(id, '日本語\n\nBody');

        await expectClean();
        expect(await git.status(id)).toMatchObject({ branch: 'main', unpushed: 1, merging: false });
        expect([await git.push(id), await git.push(id), await git.pull(id)]).toEqual([
            'pushed',
            'up-to-date',
            'up-to-date',
        ]);
        expect((await git.status(id)).unpushed).toBe(0);
        server.git('fsck', '--strict');
        expect(server.git('log', '--format=%s %an %ae', '-1')).toBe('日本語 Tester tester@example.com');
        expect(server.git('show', 'main:a.txt')).toBe('one\r\n2');
        expect(await git.log(id, 5)).toMatchObject([
            { id: server.git('rev-parse', 'main'), message: '日本語\n\nBody', author: 'Tester' },
            { message: 'First commit' },
        ]);
    });

    test('sees an edit that keeps the size and the time', async () => {
        const { root, write, changes } = await startCloned(disk, { 'a.txt': 'one' });
        const second = Math.floor(Date.now() / 1000) + 30;
        utimesSync(`${root}/a.txt`, second, second);
        expect(await changes()).toEqual([]);
        write({ 'a.txt': 'two' });
        utimesSync(`${root}/a.txt`, second, second);
        expect(await changes()).toEqual(['a.txt modified no']);
    });

    test('reads a settled file only once', async () => {
        const { root, platform, write, changes, expectClean } = await startCloned(disk, { 'a.txt': 'one' });
        utimesSync(`${root}/a.txt`, 1_700_000_000.123, 1_700_000_000.123);
        await expectClean();
        const { read } = platform.localFiles;
        const paths: string[] = [];
        platform.localFiles.read = (path, limit) => (paths.push(path), read(path, limit));
        await changes();
        expect(paths).toContain(`${root}/.git/index`);
        expect(paths).not.toContain(`${root}/a.txt`);
        write({ 'a.txt': 'two' });
        expect(await changes()).toEqual(['a.txt modified no']);
    });

    test('keeps exec bits, links and submodules', async () => {
        const { server, clone, git, root, real, write } = await startGit(disk, { files: { 'run.sh': 'a' } });
        chmodSync(`${server.other}/run.sh`, 0o755);
        symlinkSync('run.sh', `${server.other}/link`);
        runGit(server.other, 'clone', server.bare, 'sub');
        server.commit({});
        const { id, commit, expectClean } = await clone();
        await expectClean();
        write({ 'sub/kept.txt': 'mine', 'run.sh': 'b' });
        await git.stage(id, ['link', 'sub'], true);
        await commit({});
        expect(real('ls-tree', '--format=%(objectmode) %(path)', 'HEAD')).toBe(
            '120000 link\n100755 run.sh\n160000 sub',
        );
        await git.push(id);

        if (disk === 'desktop') chmodSync(`${root}/run.sh`, 0o700);
        server.commit({ sub: null, 'run.sh': 'c' });
        await git.pull(id);
        expect(real('status', '--porcelain', '-uall')).toBe('?? sub/kept.txt');
        if (disk === 'desktop') expect(statSync(`${root}/run.sh`).mode & 0o777).toBe(0o700);
    });

    test('ignores what git ignores', async () => {
        const { real, write, commit, changes } = await startCloned(disk, { 'build/kept': '1' });
        await commit({ '.gitignore': '*.log\r\nbuild/\r\n/top\r\n', 'src/.gitignore': '!keep.log\ncache/\n' });
        const names = [
            'a.log',
            'A.LOG',
            'build/new',
            'build/kept',
            'top',
            'src/top',
            'src/keep.log',
            'src/cache/x',
            '...',
        ];
        write({ ...Object.fromEntries(names.map((name) => [name, '2'])), '.git/info/exclude': 'own', own: '' });
        const byGit = real('status', '--porcelain', '-uall')
            .split('\n')
            .map((line) => line.slice(3));
        expect((await changes()).map((line) => line.split(' ')[0])).toEqual(byGit.sort());
        expect(byGit).toHaveLength(5);
    });

    test('lets a file and a folder change places', async () => {
        const { git, id, real, write, commit, expectClean } = await startCloned(disk, { a: '1', 'b/c': '2' });
        write({ a: null, b: null, 'a/x': '3' });
        write({ b: '4' });
        await git.stage(id, ['a/x', 'b'], true);
        expect(real('ls-files')).toBe('a/x\nb');
        await commit({});
        await expectClean();
    });

    test('says why it cannot commit', async () => {
        const { git, id, services, commit } = await startCloned(disk, { a: '1' });
        await expect(git.commit(id, 'Nothing')).rejects.toThrow('nothing to commit');
        await expect(commit({ a: '2' }, ' ')).rejects.toThrow('Enter a commit message');
        await services.settings.update({ gitAuthorName: ' ' });
        await expect(git.commit(id, 'No one')).rejects.toThrow('author name and e-mail');
        await services.settings.update({ gitAuthorName: 'A <b>' });
        await expect(git.commit(id, 'Odd')).rejects.toThrow('cannot contain');
        await expect(git.stage(id, ['../outside'], true)).rejects.toThrow('not a path in the repository');
        await expect(git.diff(id, '.git/config')).rejects.toThrow('not a path in the repository');
        expect(await git.log(id, 5)).toHaveLength(1);
    });
});
