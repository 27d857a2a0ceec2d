import { chmodSync, lstatSync, readdirSync } from 'node:fs';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { expect, it } from 'vitest';
import type { Relay } from '../../../testing/servers';
import type { StartedSource } from './startSource';

const modeOf = (path: string) => lstatSync(path).mode & 0o7777;

/** The files in a folder that anyone but their owner could open. Some vanish as they are looked at. */
function exposedIn(folder: string): string[] {
    return readdirSync(folder, { withFileTypes: true }).flatMap((entry) => {
        const path = `${folder}/${entry.name}`;
        try {
            if ((modeOf(path) & 0o077) === 0) return [];
            return entry.isDirectory() ? exposedIn(path) : [entry.name];
        } catch {
            return [];
        }
    });
}

/** For a source whose files lie on this machine's disk, and so have modes. */
export function diskContract(start: () => Promise<StartedSource & { relay?: Relay }>) {
    it('keeps the mode of a file that it saves', async () => {
        const { given, edit, pathOnDisk, treeOnDisk, settle } = await start();
        for (const mode of [0o600, 0o640, 0o666, 0o750, 0o755]) {
            await given({ a: 'old' });
            chmodSync(pathOnDisk('a'), mode);
            await edit('a', 'new');
            await settle();
            expect([modeOf(pathOnDisk('a')).toString(8), await treeOnDisk()]).toEqual([mode.toString(8), { a: 'new' }]);
        }
    });

    it('never lets others read a private file’s text while it is saved', async () => {
        const { given, edit, list, at, pathOnDisk, settle, relay } = await start();
        await given({ 'app.env': 'KEY=old' });
        chmodSync(pathOnDisk('app.env'), 0o600);
        await list(at(''));
        // Whatever one command leaves for the next to put right then lasts long enough to be seen.
        relay?.setDelay(10);
        const exposed = new Set<string>();
        let isOver = false;
        const saving = edit('app.env', 'KEY=new\n'.repeat(20_000))
            .then(settle)
            .finally(() => (isOver = true));
        for (; !isOver; await nextTurn()) for (const name of exposedIn(pathOnDisk(''))) exposed.add(name);
        await saving;
        expect([...exposed]).toEqual([]);
    });
}
