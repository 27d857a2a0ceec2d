import { expect, test } from 'vitest';
import { startOpenSsh } from '../../../testing/servers';
import { forThisTest } from '../../ssh/testing/startLogins';
import type { Site } from '../site';
import { versionOf } from '../version';
import { finishCopy } from './finishCopy';
import { digest, SFTP_ONLY, startSftp } from './testing/startSftp';

test('cuts a copy that kept the old tail, and nothing else', async () => {
    const { source, given, text } = await startSftp(await forThisTest(startOpenSsh({ config: SFTP_ONLY })));
    const site = { source, sha256: async (bytes) => digest(bytes) } as Site;
    const base = await versionOf(site, Buffer.from('old text'));
    for (const [saved, found, repaired] of [
        ['new', 'new text', 'new'],
        ['new', 'old text', 'old text'],
        ['old', 'old text', 'old text'],
        ['new', 'new and more', 'new and more'],
        ['new', 'any text', 'any text'],
    ]) {
        await finishCopy(site, { path: given('a', found), base, saving: await versionOf(site, Buffer.from(saved)) });
        expect(text('a')).toBe(repaired);
    }
});
