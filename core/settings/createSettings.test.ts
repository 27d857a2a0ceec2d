import { expect, test } from 'vitest';
import { startRun } from '../documents/testing/editorRun';
import { createMemoryPlatform } from '../testing/memoryPlatform';
import { DEFAULT_SETTINGS } from './settings';

test('changes are announced and kept; an invalid one changes nothing', async () => {
    const run = await startRun(createMemoryPlatform());
    await Promise.all([run.settings.update({ fontSize: 20 }), run.settings.update({ theme: 'dark' })]);
    await expect(run.settings.update({ fontSize: 99 })).rejects.toThrow('fontSize');

    const settings = { ...DEFAULT_SETTINGS, fontSize: 20, theme: 'dark' };
    expect(run.events.at(-1)).toEqual({ type: 'settings', settings });
    expect(await (await run.restart()).settings.get()).toEqual(settings);
});

test.each([
    ['cut short', '{"format":1,"da', 'damaged'],
    ['of the wrong shape', '{"format":1,"data":{"fontSize":"big"}}', 'damaged'],
    ['of a newer format', '{"format":2,"data":{"fontSize":20}}', 'newer version'],
])('a record that is %s is set aside, not overwritten', async (_name, stored, reason) => {
    const disk = createMemoryPlatform();
    await disk.records.set('settings', stored);
    const run = await startRun(disk);
    expect(await run.settings.get()).toEqual(DEFAULT_SETTINGS);
    await run.settings.update({ fontSize: 12 });

    await run.documents.state();
    const [problem] = run.problems();
    expect(problem).toContain(reason);
    expect(await disk.records.get(/kept as (\S+)\.$/.exec(problem)[1])).toBe(stored);
});
