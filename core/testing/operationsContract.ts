import type { FilesTest, Runner } from './platformContract';
import { bytesOf } from './startFiles';

const omitOwners = (entry: object) =>
    Object.fromEntries(Object.entries(entry).filter(([key]) => key !== 'owner' && key !== 'group'));

export function operationsContract(test: FilesTest, expect: Runner['expect']) {
    const fails = (work: Promise<unknown>, code: string) => expect(work).rejects.toMatchObject({ code });

    test('lists and describes files and folders', async ({ given, list, stat, at }) => {
        await given({ dir: null, 'dir/a.txt': 'abc' });
        const entry = await stat(at('dir/a.txt'));
        expect(entry).toMatchObject({ ...at('dir/a.txt'), name: 'a.txt', kind: 'file', size: 3 });
        expect(Date.parse(entry!.modifiedAt)).toBeGreaterThan(Date.UTC(2020, 0));
        // SFTP gives an owner's name only in a listing.
        expect(await list(at('dir/./x/..//'))).toMatchObject([omitOwners(entry!)]);
        expect(await stat(at('dir'))).toMatchObject({ kind: 'folder', size: 0 });
        expect(await stat(at('dir/a.txt/below'))).toBeNull();
        await fails(list(at('none')), 'not-found');
        await fails(list(at('dir/a.txt')), 'not-found');
    });

    test('overwrites nothing unless asked', async (files) => {
        const { at } = files;
        const start = { a: 'A', b: 'B', dir: null, empty: null };
        await files.given(start);
        for (const name of ['b', 'empty']) {
            await expect(files.createFile(at(''), name, bytesOf('x'), 'fail')).rejects.toThrow(`“${name}” already`);
            await fails(files.createFolder(at(''), name), 'exists');
            for (const from of ['a', 'dir']) {
                await fails(files.move(at(from), at(''), name, 'fail'), 'exists');
                await fails(files.copy(at(from), at(''), name, 'fail'), 'exists');
            }
        }
        expect(await files.tree()).toEqual(start);
    });

    test('lets only one of two simultaneous moves take a name', async ({ given, move, tree, at }) => {
        await given({ a: 'A', b: 'B' });
        await Promise.allSettled(['a', 'b'].map((from) => move(at(from), at(''), 'c', 'fail')));
        expect(Object.values(await tree()).sort()).toEqual(['A', 'B']);
    });

    test('replaces files and whole folders when asked', async ({ given, createFile, move, copy, tree, at }) => {
        await given({ a: 'A', b: 'B', c: 'C', x: null, 'x/1': '1', y: null, 'y/2': '2', z: null, 'z/3': '3' });
        await createFile(at(''), 'a', bytesOf('new'), 'replace');
        await copy(at('a'), at(''), 'b', 'replace');
        await move(at('a'), at(''), 'c', 'replace');
        await copy(at('x'), at(''), 'y', 'replace');
        await move(at('x'), at(''), 'z', 'replace');
        expect(await tree()).toEqual({ b: 'new', c: 'new', y: null, 'y/1': '1', z: null, 'z/1': '1' });
    });

    test('keeps both by numbering the newcomer', async ({ given, createFile, move, copy, tree, at }) => {
        await given({ 'a.txt': 'A', b: 'B', 'v1.0': null });
        expect((await copy(at('a.txt'), at(''), 'a.txt', 'keep-both')).name).toBe('a 2.txt');
        await createFile(at(''), 'a.txt', bytesOf('new'), 'keep-both');
        await move(at('b'), at(''), 'a.txt', 'keep-both');
        await copy(at('v1.0'), at(''), 'v1.0', 'keep-both');
        const texts = { 'a.txt': 'A', 'a 2.txt': 'A', 'a 3.txt': 'new', 'a 4.txt': 'B' };
        expect(await tree()).toEqual({ ...texts, 'v1.0': null, 'v1.0 2': null });
    });

    test('refuses what would destroy or swallow the origin', async ({ given, createFile, move, copy, tree, at }) => {
        const start = { a: 'A', dir: null, 'dir/dir': null, 'dir/dir/b': 'B' };
        await given(start);
        for (const operation of [move, copy]) {
            await expect(operation(at('dir'), at('dir'), 'x', 'fail')).rejects.toThrow('inside itself');
            await expect(operation(at('dir'), at('dir/dir'), 'x', 'fail')).rejects.toThrow('inside itself');
            await expect(operation(at('dir/dir'), at(''), 'dir', 'replace')).rejects.toThrow('folder that holds it');
            await expect(operation(at('a'), at(''), 'dir', 'replace')).rejects.toThrow('is a folder');
            await fails(operation(at('none'), at(''), 'a', 'replace'), 'not-found');
            await fails(operation(at('a'), at('none'), 'a', 'replace'), 'not-found');
        }
        await expect(copy(at('a'), at(''), 'a', 'replace')).rejects.toThrow('cannot replace itself');
        await expect(createFile(at(''), 'dir', bytesOf(''), 'replace')).rejects.toThrow('is a folder');
        expect((await move(at('a'), at(''), 'a', 'replace')).name).toBe('a');
        expect(await tree()).toEqual(start);
    });

    test('changes only the case of a name', async ({ given, move, tree, at }) => {
        await given({ readme: 'R', dir: null, 'dir/a': 'A' });
        await move(at('readme'), at(''), 'README', 'fail');
        await move(at('dir'), at(''), 'Dir', 'replace');
        expect(await tree()).toEqual({ README: 'R', Dir: null, 'Dir/a': 'A' });
    });

    test('refuses bad names and paths', async ({ given, createFile, createFolder, move, remove, tree, at }) => {
        await given({ a: 'A' });
        for (const name of ['', '.', '..', '../x', 'x\0', 'é'.repeat(128)]) {
            await fails(createFile(at(''), name, bytesOf(''), 'replace'), 'invalid-input');
            await fails(createFolder(at(''), name), 'invalid-input');
            await fails(move(at('a'), at(''), name, 'replace'), 'invalid-input');
        }
        await fails(remove({ source: 'local', path: 'a' }), 'invalid-input');
        await fails(remove({ source: 'smb', path: at('a').path }), 'unreachable');
        expect(await tree()).toEqual({ a: 'A' });
    });

    test('removes a folder with what it holds, and tells of moves', async (files) => {
        const { at } = files;
        const moves: unknown[] = [];
        files.onMoved((from, to) => moves.push([from, to]));
        await files.given({ dir: null, 'dir/a': 'A', dir2: 'kept' });
        await files.move(at('dir'), at(''), 'other', 'fail');
        await files.remove(at('other'));
        await fails(files.remove(at('other')), 'not-found');
        expect(moves).toEqual([[at('dir'), at('other')]]);
        expect(await files.tree()).toEqual({ dir2: 'kept' });
    });
}
