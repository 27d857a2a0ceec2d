import { linkSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { CHANGES } from '@text-editor/core/testing/interruptions';
import { storageContract } from '@text-editor/core/testing/platformContract';
import { bytesOf } from '@text-editor/core/testing/startFiles';
import { describe, expect, it } from 'vitest';
import { modeOf, openDisk, runChild } from './testing/disk';

storageContract({ describe, it, expect }, async () => (await openDisk()).platform);

it('keeps records and drafts private, and across a restart', async () => {
    const { platform, dataDir, chmod, restart } = await openDisk();
    await platform.records.set('settings', '{}');
    await platform.drafts.write('a', bytesOf('draft'));
    chmod('../drafts', 0o755);
    const { records, drafts } = (await restart()).platform;
    expect([await records.get('settings'), await drafts.read('a')]).toEqual(['{}', bytesOf('draft')]);
    const modes = ['records', 'drafts', 'journal', 'records/settings', 'drafts/a'].map((name) =>
        modeOf(join(dataDir, name)),
    );
    expect(modes).toEqual([0o700, 0o700, 0o700, 0o600, 0o600]);
});

describe('after kill -9 at any step', { timeout: 120_000 }, () => {
    /** Yields a fresh disk for each step at which the change was killed. */
    async function* killed(change: string, prepare: (disk) => Promise<void>) {
        for (let fatalStep = 0; ; fatalStep++) {
            const disk = await openDisk();
            await prepare(disk);
            const outcome = runChild({ dataDir: disk.dataDir, call: [change], fatalStep });
            if (!outcome.killed) return expect([fatalStep > 5, outcome.message]).toEqual([true, undefined]);
            yield disk;
        }
    }

    it.each(Object.entries(CHANGES))('%s is all or nothing, with nothing left over', async (name, change) => {
        for await (const disk of killed(name, ({ given }) => given(change.before))) {
            expect([change.before, change.after]).toContainEqual(await (await disk.restart()).tree());
            expect(readdirSync(join(disk.dataDir, 'journal'))).toEqual([]);
        }
    });

    it('a save leaves the file whole at once, and no copy that others can read', async () => {
        const { before, after } = CHANGES['a save'];
        let temporaries = 0;
        const prepare = ({ given, chmod }) => given(before).then(() => chmod('a', 0o600));
        for await (const { tree, path } of killed('a save', prepare)) {
            const { a, ...left } = await tree();
            expect([before.a, after.a]).toContain(a);
            for (const name of Object.keys(left)) expect(modeOf(path(name))).toBe(0o600);
            temporaries += Object.keys(left).length;
        }
        expect(temporaries).toBeGreaterThan(0);
    });

    it('a write in place is repaired, and keeps its hard link', async () => {
        const { before, after } = CHANGES['a save'];
        let torn = 0;
        const prepare = ({ given, path }) => given(before).then(() => linkSync(path('a'), path('b')));
        for await (const { tree, path, restart } of killed('a save', prepare)) {
            if (![before.a, after.a].includes((await tree()).a)) torn++;
            const { a, ...rest } = await (await restart()).tree();
            expect([before.a, after.a]).toContain(a);
            expect([rest, statSync(path('a')).nlink]).toEqual([{ b: a }, 2]);
        }
        expect(torn).toBeGreaterThan(0);
    });
});
