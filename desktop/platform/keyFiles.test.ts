import { expect, it, vi } from 'vitest';
import { modeOf, openDisk } from './testing/disk';

it('writes a private key file under ~/, and never over another', async () => {
    const { platform, path } = await openDisk();
    vi.stubEnv('HOME', path(''));
    const { keyFiles } = platform;
    await keyFiles.create('~/.ssh/id', 'first');
    await expect(keyFiles.create('~/.ssh/id', 'second')).rejects.toMatchObject({ code: 'exists' });
    expect(Buffer.from(await keyFiles.read('~/.ssh/id')).toString()).toBe('first');
    expect([modeOf(path('.ssh')), modeOf(path('.ssh/id'))]).toEqual([0o700, 0o600]);
    await expect(keyFiles.read('id')).rejects.toThrow('not a full path');
    await expect(keyFiles.read('~/missing')).rejects.toMatchObject({ code: 'not-found' });
});
