import { expect, test } from 'vitest';
import { Failure } from '../failure';
import { at, startWith } from './testing/editorRun';

const SAVED = { outcome: 'saved' };

test('a save writes the edits made before it, clears the mark and removes the draft', async () => {
    const { disk, run, documents, id } = await startWith({ '/a': 'alpha beta\r\n' });
    await run.edit(id, { from: 0, to: 10, insert: 'ok' });
    expect(await documents.save(id)).toEqual(SAVED);
    expect(disk.getText('/a')).toBe('ok\r\n');
    expect((await run.info(id)).dirty).toBe(false);
    expect(await disk.drafts.keys()).toEqual([]);
});

test('edits that cancel out leave the bytes as they were', async () => {
    const { disk, run, documents, id } = await startWith({ '/a': 'a\r\nb\nc\n' });
    await run.edit(id, { from: 0, to: 6 });
    await run.edit(id, { from: 0, insert: 'a\nb\nc\n' });
    await run.edit(id, { from: 6, insert: 'd' });
    await documents.save(id);
    expect(disk.getText('/a')).toBe('a\r\nb\nc\nd');
});

test.each([
    ['typing', { from: 2, insert: 'c' }, 'abc'],
    ['undoing', { from: 1, to: 2 }, 'a'],
])('%s during a save stays dirty', async (_name, change, expected) => {
    const { disk, run, documents, id } = await startWith({ '/a': 'a' });
    await run.edit(id, { from: 1, insert: 'b' });
    const held = run.holdFileWrites();
    const saving = documents.save(id);
    await held.reached;
    await run.edit(id, change);
    held.release();
    await saving;
    expect([disk.getText('/a'), (await run.info(id)).dirty]).toEqual(['ab', true]);

    const next = await run.restart();
    expect(await next.documents.save(id)).toEqual(SAVED);
    expect(disk.getText('/a')).toBe(expected);
});

test('saves of one document queue', async () => {
    const { disk, run, documents, id } = await startWith({ '/a': '' });
    const saves = [];
    for (const insert of 'abc') {
        await run.edit(id, { from: 0, insert });
        saves.push(documents.save(id));
    }
    expect(await Promise.all(saves)).toEqual([SAVED, SAVED, SAVED]);
    expect(disk.getText('/a')).toBe('cba');
});

test('a changed or deleted file is written only on request', async () => {
    const { disk, run, documents, id } = await startWith({ '/a': 'a' });
    await run.edit(id, { from: 1, insert: 'b' });
    disk.putFile('/a', 'z');
    expect(await documents.save(id)).toEqual({ outcome: 'changed' });
    expect([disk.getText('/a'), (await run.info(id)).dirty]).toEqual(['z', true]);
    await run.files.remove(at('/a'));
    expect(await documents.save(id)).toEqual({ outcome: 'deleted' });
    expect(await documents.save(id, { overwrite: true })).toEqual(SAVED);
    expect(disk.getText('/a')).toBe('ab');
});

test('a refused write gives its cause and leaves the tab dirty, until the edit is undone', async () => {
    const { disk, run, documents, id } = await startWith({ '/a': 'a' });
    await run.edit(id, { from: 1, insert: 'b' });
    disk.failures.write = new Failure('disk-full', 'The disk is full.');
    await expect(documents.save(id)).rejects.toMatchObject({ code: 'disk-full' });
    expect([disk.getText('/a'), (await run.info(id)).dirty]).toEqual(['a', true]);
    await run.edit(id, { from: 1, to: 2 });
    expect((await run.info(id)).dirty).toBe(false);
});

test('a save whose reply was lost is no conflict for the next', async () => {
    const { disk, run, documents, id } = await startWith({ '/a': 'a' });
    await run.edit(id, { from: 1, insert: 'b' });
    disk.failures.write = new Failure('unreachable', 'No reply.');
    await expect(documents.save(id)).rejects.toThrow('No reply.');
    delete disk.failures.write;
    disk.putFile('/a', 'ab');

    await run.edit(id, { from: 1, to: 2 });
    expect((await run.info(id)).dirty).toBe(true);
    expect(await documents.save(id)).toEqual(SAVED);
    expect(disk.getText('/a')).toBe('a');
});

test('a conversion is an unsaved change, and one that cannot hold the text writes nothing', async () => {
    const { disk, run, documents, id } = await startWith({ '/a': 'a\n€' });
    await documents.convert(id, { encoding: { id: 'iso-8859-1', bom: false } });
    expect(await run.info(id)).toMatchObject({ encoding: 'iso-8859-1', dirty: true });
    const characters = [{ line: 2, col: 1, character: '€' }];
    expect(await documents.save(id)).toEqual({ outcome: 'unencodable', characters, total: 1 });
    expect(disk.getText('/a')).toBe('a\n€');
    await documents.convert(id, { encoding: { id: 'utf-8', bom: false }, lineEnding: 'LF' });
    expect((await run.info(id)).dirty).toBe(false);
});

test('a new file appears at its first save, unless its name has been taken since', async () => {
    const { disk, run, documents } = await startWith({});
    const [a, b] = [await run.open('/a', { create: true }), await run.open('/b', { create: true })];
    await documents.flush();
    disk.putFile('/b', 'theirs');
    await run.edit(b, { from: 0, insert: 'ours' });
    expect(await documents.save(b)).toEqual({ outcome: 'changed' });

    const next = await run.restart();
    expect([await next.text(a), disk.getText('/a')]).toEqual(['', undefined]);
    expect(await next.documents.save(a)).toEqual(SAVED);
    expect(disk.getText('/a')).toBe('');
});

test('Save as asks before it overwrites, and takes the place of a clean tab on that file', async () => {
    const { disk, run, documents, id } = await startWith({ '/a.txt': 'a', '/b.css': 'b' });
    await run.edit(id, { from: 1, insert: '!' });
    expect(await documents.save(id, { as: at('/b.css') })).toEqual({ outcome: 'exists' });
    expect(await documents.save(id, { as: at('/b.css'), overwrite: true })).toEqual(SAVED);
    expect([disk.getText('/a.txt'), disk.getText('/b.css')]).toEqual(['a', 'a!']);
    expect((await documents.state()).workspace).toMatchObject({ tabIds: [id], activeTabId: id });
    expect(await run.info(id)).toMatchObject({ language: 'css', dirty: false, fileRef: { name: 'b.css' } });
});

test('unsaved edits in another tab outlast Save as, or a move, onto its file', async () => {
    const { disk, run, documents, ids } = await startWith({ '/a': 'a', '/b': 'b' });
    await run.edit(ids[1], { from: 1, insert: '!' });
    await expect(documents.save(ids[0], { as: at('/b'), overwrite: true })).rejects.toThrow('another tab');
    expect(disk.getText('/b')).toBe('b');

    await run.files.move(at('/a'), at('/'), 'b', 'replace');
    expect(await run.text(ids[1])).toBe('b!');
    expect(await documents.save(ids[1])).toEqual({ outcome: 'changed' });
});
