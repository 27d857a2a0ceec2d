import { rmSync, symlinkSync } from 'node:fs';
import { statfs } from 'node:fs/promises';
import { expect, it, vi } from 'vitest';
import { listFolder, readListed } from './listedFiles';
import { openDisk, run } from './testing/disk';

vi.mock('node:fs/promises', async (original) => ({ ...(await original()), statfs: vi.fn() }));

const [EXT4, NFS] = [0xef53, 0x6969];

it('blocks only for a plain file on the computer’s own disk', async () => {
    const { given, path } = await openDisk();
    await given({ plain: 'abc', piped: '' });
    symlinkSync('plain', path('link'));
    const listOn = (type) => (vi.mocked(statfs).mockResolvedValue({ type }), listFolder(path('')));
    const readOf = (entries) => entries.filter((facts) => readListed(path(facts.name), facts)).map(({ name }) => name);
    expect(readOf(await listOn(NFS))).toEqual([]);

    const entries = await listOn(EXT4);
    rmSync(path('piped'));
    run('mkfifo', path('piped'));
    expect(readOf(entries)).toEqual(['plain']);
});
