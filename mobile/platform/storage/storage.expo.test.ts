import AsyncStorage from '@react-native-async-storage/async-storage';
import { CHANGES } from '@text-editor/core/testing/interruptions';
import { platformContract } from '@text-editor/core/testing/platformContract';
import { bytesOf, startFiles } from '@text-editor/core/testing/startFiles';
import { createPlatform } from '../createPlatform';
import { device } from './testing/nativeFileSystem';

async function install() {
    device.reset();
    await AsyncStorage.clear();
    return createPlatform();
}

const start = async () => startFiles(await createPlatform());
const privateFiles = () => [...device.items.keys()].filter((path) => /\/(drafts|journal)\//.test(path));

/** Runs `work` with the app dying after that many changes to the disk, and tells whether it died. */
async function dies(steps: number, work: () => Promise<unknown>) {
    device.stepsLeft = steps;
    await work().catch(() => {});
    const hasDied = device.stepsLeft < 0;
    device.stepsLeft = Infinity;
    return hasDied;
}

platformContract({ describe, it, expect }, install);

it.each(Object.entries(CHANGES))(
    '%s survives a crash at any step, and at any step of its repair',
    async (_, change) => {
        let steps = 0;
        for (let crashed = true; crashed; steps++) {
            const files = await startFiles(await install());
            await files.given(change.before);
            crashed = await dies(steps, () => change.run(files));
            const left = new Map(device.items);
            for (let repairSteps = 0, crashedAgain = true; crashedAgain; repairSteps++) {
                device.items = new Map(left);
                crashedAgain = await dies(repairSteps, async () => (await start()).tree());
                expect(crashed ? [change.before, change.after] : [change.after]).toContainEqual(
                    await (await start()).tree(),
                );
                expect(privateFiles()).toEqual([]);
            }
        }
        expect(steps).toBeGreaterThan(8);
    },
);

it('keeps the old or the new draft after a crash at any step', async () => {
    const seen = new Set();
    for (let steps = 0, crashed = true; crashed; steps++) {
        const { drafts } = await install();
        await drafts.write('a', bytesOf('old draft'));
        crashed = await dies(steps, () => drafts.write('a', bytesOf('new draft')));
        const restarted = (await createPlatform()).drafts;
        expect(await restarted.keys()).toEqual(['a']);
        seen.add(Buffer.from(await restarted.read('a')).toString());
        expect(privateFiles()).toHaveLength(1);
    }
    expect([...seen]).toEqual(['old draft', 'new draft']);
});

it('names a full disk, and keeps the old file and the old draft', async () => {
    const { given, edit, tree, platform } = await startFiles(await install());
    await given({ a: 'old' });
    await platform.drafts.write('a', bytesOf('old'));
    device.capacity = 2 ** 21;
    const tooMuch = 'x'.repeat(2 ** 21);
    await expect(edit('a', tooMuch)).rejects.toThrow('The disk is full, so “a” could not be written.');
    await expect(platform.drafts.write('a', bytesOf(tooMuch))).rejects.toMatchObject({ code: 'disk-full' });
    expect([await tree(), await platform.drafts.read('a')]).toEqual([{ a: 'old' }, bytesOf('old')]);
    expect(privateFiles()).toHaveLength(1);
});

it('gives paths that name no container and cannot leave the user’s folder', async () => {
    const { home, stat, at } = await startFiles(await install());
    expect((await home()).path).toBe('/');
    expect([await stat(at('../drafts')), await stat(at('%2e%2e/drafts'))]).toEqual([null, null]);
});
