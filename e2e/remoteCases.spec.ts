import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runProgram, useBusyBox } from '../testing/servers';
import type { App } from './support/app';
import { dirtyMark } from './support/editor';
import { prepend } from './support/remoteFiles';
import { answerLogin, canSwitchUsers, expect, openRemote, type Servers, sftpUrl, test } from './support/servers';

test.skip(!canSwitchUsers, 'Other owners and a small disk need root.');

const [ALPHA, WEB] = [4001, 4002];
const JOIN_WEB = `echo web:x:${WEB}:tester >> /etc/group`;

const KINDS = {
    OpenSSH: (servers: Servers) => servers.openSsh({ setUp: [JOIN_WEB] }),
    'OpenSSH with only SFTP': (servers: Servers) =>
        servers.openSsh({ setUp: [JOIN_WEB], config: ['ForceCommand internal-sftp'] }),
    'Dropbear with BusyBox': (servers: Servers) => servers.dropbear({ setUp: [JOIN_WEB, ...useBusyBox()] }),
};

/** Every name under a folder, with its type, mode, links, owner, group and ACL. */
const metadataIn = (folder: string) =>
    [
        ...runProgram('find', folder, '-printf', '%p %M %n %U:%G %l\n').split('\n'),
        ...runProgram('getfacl', '--recursive', '--absolute-names', '--skip-base', folder).split('\n\n'),
    ].sort();

async function saveWith(app: App, name: string, text: string) {
    await prepend(app, name, text);
    await expect(dirtyMark(app, name)).toBeVisible();
    await app.button('Save').click();
}

for (const [kind, start] of Object.entries(KINDS)) {
    test(`${kind}: saves keep modes, owners, ACLs and links`, async ({ app, servers }) => {
        const server = await start(servers);
        const at = (name = '') => path.join(server.home, 'site', name);
        const modes = { 'deploy.sh': 0o750, 'app.env': 0o600, 'page.html': 0o664, 'acl.txt': 0o640, 'b.txt': 0o644 };
        for (const folder of ['all', 'on', 'locked']) fs.mkdirSync(at(folder), { recursive: true });
        for (const [name, mode] of Object.entries({ ...modes, 'all/a.conf': 0o644, 'locked/d.txt': 0o644 })) {
            fs.writeFileSync(at(name), 'old\n');
            fs.chmodSync(at(name), mode);
        }
        fs.symlinkSync('../all/a.conf', at('on/a.conf'));
        fs.linkSync(at('b.txt'), at('c.txt'));
        runProgram('chown', '-hR', `${server.uid}:${server.gid}`, at());
        runProgram('setfacl', '-m', `u:${ALPHA}:rw`, at('acl.txt'));
        fs.chownSync(at('page.html'), ALPHA, WEB);
        fs.chownSync(at('locked'), 0, 0);
        const before = metadataIn(at());

        const edited = [...Object.keys(modes), 'on/a.conf', 'locked/d.txt'];
        await app.start(...edited.map((name) => sftpUrl(server, at(name))));
        await answerLogin(app, server);
        await expect(app.text('d.txt')).toBeFocused();
        for (const name of edited.map((each) => path.basename(each))) {
            await app.tab(name).click();
            await saveWith(app, name, 'new ');
            await expect(dirtyMark(app, name)).toBeHidden();
        }

        for (const name of [...edited, 'all/a.conf', 'c.txt'])
            expect(fs.readFileSync(at(name), 'utf8'), name).toBe('new old\n');
        await expect.poll(() => metadataIn(at())).toEqual(before);
    });

    test(`${kind}: a full disk leaves the old file, and the save works once there is room`, async ({
        app,
        servers,
    }) => {
        const disk = fs.mkdtempSync(path.join(tmpdir(), 'text-editor-disk-'));
        runProgram('mount', '-t', 'tmpfs', '-o', 'size=64k', 'tmpfs', disk);
        try {
            const server = await start(servers);
            const [file, filler] = [`${disk}/site.conf`, `${disk}/filler`];
            const comment = `# ${'x'.repeat(6000)}\n`;
            fs.writeFileSync(file, 'port=80\n');
            fs.chownSync(file, server.uid, server.gid);
            expect(() => fs.writeFileSync(filler, Buffer.alloc(65_536))).toThrow('ENOSPC');

            await openRemote(app, server, file);
            await saveWith(app, 'site.conf', comment);
            await expect(app.page.getByRole('alert')).toContainText('The disk is full');
            await expect(dirtyMark(app, 'site.conf')).toBeVisible();
            expect(fs.readFileSync(file, 'utf8')).toBe('port=80\n');
            await expect.poll(() => fs.readdirSync(disk).sort()).toEqual(['filler', 'site.conf']);

            fs.rmSync(filler);
            await app.button('Save').click();
            await expect(dirtyMark(app, 'site.conf')).toBeHidden();
            expect(fs.readFileSync(file, 'utf8')).toBe(`${comment}port=80\n`);
        } finally {
            runProgram('umount', '--lazy', disk);
            fs.rmdirSync(disk);
        }
    });
}
