import { ChangeSet } from '@codemirror/state';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { at } from '../documents/testing/editorRun';
import { createMemoryPlatform } from '../testing/memoryPlatform';
import { createWindows, RELOAD_GRACE_MS } from './createWindows';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const waitOutGrace = () => vi.advanceTimersByTimeAsync(RELOAD_GRACE_MS);

async function joinAs(windows, name, former?) {
    const events = [];
    const { services, leave } = await windows.join((event) => events.push(event), { name, former });
    const { documents } = services;
    await documents.state();
    const open = async (path) => (await documents.open(at(path))).id;
    return {
        ...services,
        events,
        leave,
        open,
        async type(path, insert) {
            const id = await open(path);
            const { generation, revision, length } = await documents.head(id);
            const changes = JSON.stringify(ChangeSet.of({ from: length, insert }, length));
            await documents.edit(id, { generation, revision: revision + 1, changes });
            return id;
        },
        /** The text of each tab. */
        async texts() {
            const { tabIds } = (await documents.state()).workspace;
            return Promise.all(tabIds.map(async (id) => documents.slice(id, 0, (await documents.head(id)).length)));
        },
    };
}

async function twoWindows() {
    const disk = createMemoryPlatform();
    for (const name of 'abc') disk.putFile(`/${name}`, name);
    const windows = await createWindows(disk);
    const restart = async () => {
        await windows.flush();
        vi.clearAllTimers();
        return joinAs(await createWindows(disk), 'later');
    };
    return { disk, windows, restart, one: await joinAs(windows, 'one'), two: await joinAs(windows, 'two') };
}

test('each window has its own tabs, and all share settings and recent files', async () => {
    const { one, two } = await twoWindows();
    await one.type('/a', '1');
    await two.type('/a', '2');
    await two.open('/b');
    await two.settings.update({ fontSize: 20 });

    expect([await one.texts(), await two.texts()]).toEqual([['a1'], ['a2', 'b']]);
    expect(one.events.at(-2).state.recentFiles.map(({ name }) => name)).toEqual(['b', 'a']);
    expect(one.events.at(-1).settings.fontSize).toBe(20);
});

test('the second save of a file says that another window saved it, and only then', async () => {
    const { disk, one, two } = await twoWindows();
    const [first, second] = [await one.type('/a', '1'), await two.type('/a', '2')];
    expect(await one.documents.save(first)).toEqual({ outcome: 'saved' });
    expect(await two.documents.save(second)).toEqual({ outcome: 'changed', savedInAnother: 'window' });
    expect(await two.documents.storedText(at('/a'))).toBe('a1');

    await two.documents.save(second, { overwrite: true });
    disk.putFile('/a', 'from outside');
    expect(await two.documents.save(second)).toEqual({ outcome: 'changed' });
});

test('with both copies in one window, the second save says that another tab saved it', async () => {
    const { one, two } = await twoWindows();
    const [first, second] = [await one.type('/a', '1'), await two.type('/a', '2')];
    two.leave();
    await waitOutGrace();
    await one.documents.save(first);
    expect(await one.documents.save(second)).toEqual({ outcome: 'changed', savedInAnother: 'tab' });
});

test('of two saves at the same moment, one is refused', async () => {
    const { one, two } = await twoWindows();
    const [first, second] = [await one.type('/a', '1'), await two.type('/a', '2')];
    const results = await Promise.all([one.documents.save(first), two.documents.save(second)]);
    expect(results.map(({ outcome }) => outcome).sort()).toEqual(['changed', 'saved']);
});

test('a rename in one window is followed in all', async () => {
    const { one, two } = await twoWindows();
    const id = await two.type('/a', '2');
    await one.files.move(at('/a'), at('/'), 'z', 'fail');
    expect(two.events.at(-1).state.documents[id].fileRef.name).toBe('z');
});

test('a reloaded page gets its own window back, and a copy of a page gets a new one', async () => {
    const { windows, one, two } = await twoWindows();
    await one.open('/a');
    await two.type('/b', '2');
    one.leave();
    two.leave();
    const reloaded = await joinAs(windows, 'two again', 'two');
    expect(await (await joinAs(windows, 'one again', 'one')).texts()).toEqual(['a']);
    await waitOutGrace();
    expect(await reloaded.texts()).toEqual(['b2']);
    expect(await (await joinAs(windows, 'copy', 'two again')).texts()).toEqual([]);
});

test("a closed window's unsaved tabs go to the oldest left, and stay in recovery", async () => {
    const { one, two, restart } = await twoWindows();
    await two.type('/a', '2');
    await two.open('/b');
    await one.type('/a', '1');
    await one.type('/b', '1');
    await one.open('/c');
    one.leave();
    await waitOutGrace();

    expect(await two.texts()).toEqual(['a2', 'a1', 'b1']);
    expect(two.events.filter(({ type }) => type === 'notice')).toEqual([
        { type: 'notice', message: 'A window closed with unsaved changes to 2 files. They are now open here.' },
    ]);
    expect(await (await restart()).texts()).toEqual(['a2', 'a1', 'b1']);
});

test('with every window closed, the next page gets all that was unsaved', async () => {
    const { windows, one, two } = await twoWindows();
    await one.open('/a');
    await two.type('/b', '2');
    one.leave();
    two.leave();
    await waitOutGrace();
    expect(await (await joinAs(windows, 'next')).texts()).toEqual(['a', 'b2']);
});

test('after a crash the first window has the tabs of all, each file once unless both were edited', async () => {
    const { one, two, restart } = await twoWindows();
    await one.open('/a');
    await one.type('/b', '1');
    await two.open('/a');
    await two.type('/b', '2');
    await two.open('/c');
    expect((await (await restart()).texts()).sort()).toEqual(['a', 'b1', 'b2', 'c']);
});
