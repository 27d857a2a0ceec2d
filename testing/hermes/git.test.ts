import { describe, expect, test } from 'vitest';
import { forThisTest } from '../../core/ssh/testing/startLogins';
import { startGitServer } from '../servers';
import { canRunHermes, startPhone } from './startPhone';

const lines = (first: string, last: string) => Buffer.from(`${first}\r\n\x93\xfa\x96\x7b\r\n${last}\r\n`, 'latin1');

describe.skipIf(!canRunHermes)('Git on Hermes (needs an x86-64 machine for the VM)', { timeout: 120_000 }, () => {
    test('clones, commits, merges and pushes', async () => {
        const long = 'A line that the pack can share.\n'.repeat(50);
        const files = { 'src/日本語.txt': lines('a', 'z'), '.gitignore': '*.log', long };
        const server = await forThisTest(startGitServer({ files }));
        server.commit({ long: `${long}more` });
        const { services, platform } = await startPhone(() => undefined);
        const { git, settings } = services;
        await settings.update({ gitAuthorName: 'Tëster', gitAuthorEmail: 'tester@example.com' });
        const login = { username: server.username, password: server.password };

        const { id } = await git.clone(server.url, login, { source: 'local', path: '/' }, 'project');
        platform.putFile('/project/src/日本語.txt', lines('mine', 'z'));
        platform.putFile('/project/a.log', 'ignored');
        expect((await git.status(id)).changes).toEqual([{ path: 'src/日本語.txt', change: 'modified', staged: 'no' }]);
        await git.stage(id, ['src/日本語.txt'], true);
        await git.commit(id, 'From the phone 🙂');
        server.commit({ 'src/日本語.txt': lines('a', 'theirs') });
        expect([await git.push(id), await git.pull(id), await git.push(id)]).toEqual([
            'pull-first',
            'pulled',
            'pushed',
        ]);

        server.git('fsck', '--strict');
        expect(server.git('log', '-1', '--format=%an %s', 'main^')).toBe('Tëster From the phone 🙂');
        expect(Buffer.from(platform.getFile('/project/src/日本語.txt')!)).toEqual(lines('mine', 'theirs'));
        expect(await git.status(id)).toEqual({ branch: 'main', changes: [], unpushed: 0, merging: false });
        expect(await git.log(id, 9)).toHaveLength(5);
    });
});
