import { closeSync, openSync, readdirSync, readlinkSync, symlinkSync, truncateSync, writeFileSync } from 'node:fs';
import { bytesOf } from '@text-editor/core/testing/startFiles';
import { describe, expect, it } from 'vitest';
import { canMount, modeOf, openDisk, run } from './testing/disk';

it('refuses pipes, sparse giants and loops of links without hanging', async () => {
    const { given, load, store, list, path, at } = await openDisk();
    await given({ giant: '' });
    truncateSync(path('giant'), 2 ** 36);
    run('mkfifo', path('pipe'));
    symlinkSync('loop', path('loop'));
    await expect(load(at('pipe'), 100)).rejects.toThrow('“pipe” is not a regular file.');
    await expect(store(at('pipe'), bytesOf('x'), 'any')).rejects.toMatchObject({ code: 'not-a-file' });
    await expect(load(at('giant'), 50 * 2 ** 20)).rejects.toThrow('“giant” is too large: the limit is 50 MB.');
    await expect(store(at('loop'), bytesOf('x'), 'any')).rejects.toThrow(/“loop”: too many symbolic links/);
    const kinds = Object.fromEntries((await list(at(''))).map(({ name, kind }) => [name, kind]));
    expect(kinds).toEqual({ giant: 'file', pipe: 'other', loop: 'other' });
});

it('refuses to open a device', async () => {
    const { load } = await openDisk();
    await expect(load({ source: 'local', path: '/dev/zero' }, 100)).rejects.toMatchObject({ code: 'not-a-file' });
});

describe('links', () => {
    it('are listed as their targets, and deleted without them', async () => {
        const { given, stat, remove, path, at, tree } = await openDisk();
        await given({ dir: null, 'dir/a': 'A', holder: null });
        const links = { toDir: 'dir', toFile: 'dir/a', broken: 'none', 'holder/inner': '../dir' };
        for (const [name, target] of Object.entries(links)) symlinkSync(target, path(name));
        expect(await stat(at('toDir'))).toMatchObject({ kind: 'folder', linkTarget: 'dir' });
        expect(await stat(at('toFile'))).toMatchObject({ kind: 'file', size: 1 });
        expect(await stat(at('broken'))).toMatchObject({ kind: 'other', linkTarget: 'none' });
        for (const name of ['toDir/', 'toFile', 'broken', 'holder']) await remove(at(name));
        expect(await tree()).toEqual({ dir: null, 'dir/a': 'A' });
    });

    it('do not hide that origin and destination are one', async () => {
        const { given, move, copy, path, at, tree } = await openDisk();
        await given({ dir: null, 'dir/a': 'A' });
        symlinkSync('dir', path('alias'));
        symlinkSync('dir/a', path('link'));
        await expect(copy(at('dir'), at('alias'), 'x', 'fail')).rejects.toThrow('inside itself');
        await expect(copy(at('dir/a'), at('alias'), 'a', 'replace')).rejects.toThrow('cannot replace itself');
        await expect(move(at('link'), at('dir'), 'a', 'replace')).rejects.toThrow('cannot replace itself');
        await move(at('dir/a'), at('alias'), 'a', 'replace');
        expect(await tree('dir')).toEqual({ 'dir/a': 'A' });
    });

    it('and modes are kept by a copy', async () => {
        const { given, copy, chmod, path, at } = await openDisk();
        await given({ dir: null, 'dir/run': '', 'dir/locked': null, 'dir/locked/key': '' });
        symlinkSync('../none', path('dir/link'));
        run('mkfifo', path('dir/pipe'));
        const modes = { '/run': 0o750, '/locked/key': 0o400, '/locked': 0o500, '': 0o710 };
        for (const [name, mode] of Object.entries(modes)) chmod(`dir${name}`, mode);
        await copy(at('dir'), at(''), 'copy', 'fail');
        await copy(at('dir/link'), at(''), 'link', 'fail');
        expect(Object.keys(modes).map((name) => modeOf(path(`copy${name}`)))).toEqual(Object.values(modes));
        expect([readlinkSync(path('copy/link')), readlinkSync(path('link'))]).toEqual(['../none', '../none']);
    });
});

it('loses and leaves nothing when a replace is refused half way', async () => {
    const { given, chmod, unprivileged, path, at, tree } = await openDisk();
    await given({ x: null, 'x/locked': null, 'x/locked/a': 'A', 'x/secret': 'S', y: null, 'y/a': 'kept' });
    const call = unprivileged();
    chmod('x/secret', 0);
    chmod('x/locked', 0o555);
    expect(call('copy', at('x'), at(''), 'y', 'replace')).toMatchObject({ code: 'permission-denied' });
    expect(call('move', at('x/locked/a'), at('y'), 'a', 'replace')).toMatchObject({ code: 'permission-denied' });
    expect([readdirSync(path('')), await tree('y')]).toEqual([['x', 'y'], { 'y/a': 'kept' }]);
});

describe.skipIf(!canMount)('a move to another device (needs to mount)', () => {
    it('asks before replacing, and keeps modes and links', async () => {
        const { mount, given, move, chmod, path, at, tree } = await openDisk();
        mount('usb', '64k');
        await given({ dir: null, 'dir/a': 'A', 'usb/dir': null, 'usb/dir/old': 'old' });
        chmod('dir/a', 0o700);
        symlinkSync('a', path('dir/link'));
        await expect(move(at('dir'), at('usb'), 'dir', 'fail')).rejects.toMatchObject({ code: 'exists' });
        await move(at('dir'), at('usb'), 'dir', 'replace');
        expect(await tree()).toEqual({ usb: null, 'usb/dir': null, 'usb/dir/a': 'A', 'usb/dir/link': 'A' });
        expect([modeOf(path('usb/dir/a')), readlinkSync(path('usb/dir/link'))]).toEqual([0o700, 'a']);
    });

    it('loses nothing when it does not fit', async () => {
        const { mount, given, move, at, tree } = await openDisk();
        mount('usb', '64k');
        const start = { big: 'x'.repeat(100_000), 'usb/big': 'old' };
        await given(start);
        await expect(move(at('big'), at('usb'), 'big', 'replace')).rejects.toThrow('The disk is full, so “big”');
        expect(await tree()).toEqual({ ...start, usb: null });
    });
});

it.skipIf(process.platform !== 'linux')('lists, saves and copies names that are not UTF-8 (needs Linux)', async () => {
    const { list, edit, copy, remove, path, at, tree } = await openDisk();
    const rawNames = [[0x63, 0xe8], [0x63, 0xe9], [...Buffer.from('c\u{10fee9}')]].map((bytes) => Buffer.from(bytes));
    for (const name of rawNames) writeFileSync(Buffer.concat([Buffer.from(`${path('')}/`), name]), 'old');
    const entries = await list(at(''));
    for (const [index, { name }] of entries.entries()) await edit(name, `new ${index}`);
    expect(readdirSync(path(''), 'buffer').sort(Buffer.compare)).toEqual(rawNames);
    await copy(entries[0], at(''), 'copy', 'fail');
    await remove(entries[0]);
    expect(await tree()).toEqual({ copy: 'new 0', [entries[1].name]: 'new 1', [entries[2].name]: 'new 2' });
});

it('lists a folder of more entries than it looks up at once', async () => {
    const { list, path, at } = await openDisk();
    for (let index = 0; index < 1201; index++) closeSync(openSync(path(`f${index}`), 'w'));
    expect(new Set((await list(at(''))).map(({ id }) => id)).size).toBe(1201);
});
