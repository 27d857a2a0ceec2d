import {
    chownSync,
    linkSync,
    readFileSync,
    readlinkSync,
    statSync,
    symlinkSync,
    utimesSync,
    writeFileSync,
} from 'node:fs';
import { bytesOf } from '@text-editor/core/testing/startFiles';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { canMount, hasTool, isRoot, modeOf, NOBODY, openDisk, run } from './testing/disk';

const STORED = { result: { outcome: 'stored' } };

describe('a save keeps', () => {
    it.each([0o750, 0o600, 0o666, 0o4755])('the mode %o, and is a rename', async (mode) => {
        const { given, chmod, unprivileged, path, tree } = await openDisk();
        await given({ a: 'old' });
        const call = unprivileged();
        chmod('a', mode);
        utimesSync(path('a'), 1000, 1000);
        const { ino } = statSync(path('a'));
        expect(call('edit', 'a', '')).toMatchObject(STORED);
        expect([modeOf(path('a')), await tree()]).toEqual([mode, { a: '' }]);
        expect(statSync(path('a')).ino).not.toBe(ino);
        expect(statSync(path('a')).mtime.getFullYear()).toBeGreaterThan(2020);
    });

    it('chains of links, dangling links and hard links', async () => {
        const { given, edit, store, path, at, tree } = await openDisk();
        await given({ on: null, all: null, 'all/a': 'old', b: 'old' });
        const links = { 'on/a': '../all/a', chain: 'on/a', 'on/new': '../all/new', dangling: path('on/new') };
        for (const [name, target] of Object.entries(links)) symlinkSync(target, path(name));
        linkSync(path('b'), path('c'));
        await edit('chain', 'A');
        await store(at('dangling'), bytesOf('N'), 'absent');
        await edit('b', 'B');
        expect(Object.keys(links).map((name) => readlinkSync(path(name)))).toEqual(Object.values(links));
        expect(await tree('all')).toEqual({ 'all/a': 'A', 'all/new': 'N' });
        expect(readFileSync(path('c'), 'utf8')).toBe('B');
    });

    it.skipIf(!isRoot)('the owner and group, for root and for a member of the group (needs root)', async () => {
        const { given, edit, chmod, unprivileged, path, tree } = await openDisk();
        await given({ page: 'old' });
        const call = unprivileged([4002]);
        chownSync(path('page'), 4001, 4002);
        chmod('page', 0o664);
        for (const save of [() => edit('page', 'by root'), () => call('edit', 'page', 'by a member').result]) {
            expect(await save()).toMatchObject(STORED.result);
            expect(statSync(path('page'))).toMatchObject({ uid: 4001, gid: 4002, mode: 0o100664 });
        }
        expect(await tree()).toEqual({ page: 'by a member' });
    });

    it.skipIf(!hasTool('setfacl')).each(['works', 'does nothing', 'fails'])(
        'its own ACL and takes none from the folder, where cp %s (needs setfacl)',
        async (cp) => {
            const { given, edit, path, tree } = await openDisk();
            await given({ dir: null, 'dir/acl': 'old', 'dir/plain': 'old', bin: null });
            run('setfacl', '-m', `u:${NOBODY}:rw,g::-`, path('dir/acl'));
            run('setfacl', '-dm', 'u:4001:r', path('dir'));
            if (cp !== 'works') {
                writeFileSync(path('bin/cp'), `#!/bin/sh\nexit ${Number(cp === 'fails')}\n`, { mode: 0o755 });
                vi.stubEnv('PATH', `${path('bin')}:${process.env.PATH}`);
                onTestFinished(() => void vi.unstubAllEnvs());
            }
            const acls = () => run('getfacl', '-p', path('dir/acl'), path('dir/plain'));
            const before = acls();
            for (const name of ['dir/acl', 'dir/plain']) await edit(name, 'new');
            expect([acls(), await tree('dir')]).toEqual([before, { 'dir/acl': 'new', 'dir/plain': 'new' }]);
        },
    );

    it.skipIf(process.platform !== 'linux' || !hasTool('python3'))('extended attributes (needs python3)', async () => {
        const { given, edit, path } = await openDisk();
        await given({ a: 'old' });
        const python = (code: string) => run('python3', '-c', `import os, sys; print(os.${code})`, path('a'));
        python('setxattr(sys.argv[1], "user.tag", b"red")');
        await edit('a', 'new');
        expect(python('getxattr(sys.argv[1], "user.tag")')).toBe("b'red'\n");
    });
});

it('sees a change that kept the size and the time, and ignores a touch', async () => {
    const { given, load, store, path, at } = await openDisk();
    await given({ a: 'one' });
    utimesSync(path('a'), 1000, 1000);
    const { version } = await load(at('a'), 100);
    const saveOver = (text: string, time: number) => {
        writeFileSync(path('a'), text);
        utimesSync(path('a'), time, time);
        return store(at('a'), bytesOf('mine'), { version });
    };
    expect((await saveOver('two', 1000)).outcome).toBe('changed');
    expect((await saveOver('one', 2000)).outcome).toBe('stored');
});

describe('permissions', () => {
    it('allow a writable file in a folder that is not, but no new file there', async () => {
        const { given, chmod, unprivileged, tree, at } = await openDisk();
        await given({ dir: null, 'dir/a': 'old' });
        chmod('dir', 0o555);
        const call = unprivileged();
        expect(call('edit', 'dir/a', 'new')).toMatchObject(STORED);
        expect(call('copy', at('dir/a'), at('dir'), 'b', 'fail')).toMatchObject({ code: 'permission-denied' });
        expect(await tree()).toEqual({ dir: null, 'dir/a': 'new' });
    });

    it('refuse a read-only file, to root too', async () => {
        const { given, edit, chmod, unprivileged, tree, path } = await openDisk();
        await given({ a: 'old', linked: 'old' });
        linkSync(path('linked'), path('twin'));
        const call = unprivileged();
        for (const name of ['a', 'linked']) {
            chmod(name, 0o444);
            const refusal = { code: 'read-only', message: `“${name}” is read-only.` };
            expect(call('edit', name, 'new')).toEqual(refusal);
            await expect(edit(name, 'new')).rejects.toMatchObject(refusal);
        }
        expect(await tree()).toEqual({ a: 'old', linked: 'old', twin: 'old' });
    });

    it.skipIf(!isRoot)('refuse another user’s file in our own folder (needs root)', async () => {
        const { given, unprivileged, path, tree } = await openDisk();
        await given({ a: 'old' });
        const call = unprivileged();
        chownSync(path('a'), 4001, 4001);
        expect(call('edit', 'a', 'new')).toEqual({ code: 'permission-denied', message: 'Permission denied for “a”.' });
        expect(await tree()).toEqual({ a: 'old' });
    });
});

describe.skipIf(!canMount)('on a small disk (needs to mount)', () => {
    it('names a full disk and leaves the old file whole, also with hard links', async () => {
        const { mount, given, edit, path, tree, platform } = await openDisk();
        mount('small', '64k');
        const start = { 'small/a': 'port=80\n', 'small/linked': 'port=81\n' };
        await given(start);
        linkSync(path('small/linked'), path('small/twin'));
        for (const name of ['a', 'linked']) {
            await expect(edit(`small/${name}`, 'x'.repeat(100_000))).rejects.toMatchObject({
                code: 'disk-full',
                message: `The disk is full, so “${name}” could not be written.`,
            });
        }
        expect(await tree('small')).toEqual({ ...start, 'small/twin': 'port=81\n' });
        expect(await platform.journal.keys()).toEqual([]);
    });

    it('saves elsewhere while the data folder is full', async () => {
        const { mount, given, edit, tree } = await openDisk();
        mount('../journal', '4k');
        await given({ '../journal/filler': 'x'.repeat(4096), a: 'old' });
        await edit('a', 'new');
        expect(await tree()).toEqual({ a: 'new' });
    });

    it('saves a file that is a mount point, as in a container', async () => {
        const { given, edit, path, tree } = await openDisk();
        await given({ real: 'old', mounted: '' });
        run('mount', '--bind', path('real'), path('mounted'));
        onTestFinished(() => void run('umount', path('mounted')));
        await edit('mounted', 'new');
        expect(await tree()).toEqual({ real: 'new', mounted: 'new' });
    });
});
