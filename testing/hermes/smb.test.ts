import { chownSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { ChangeSet } from '@codemirror/state';
import { describe, expect, test } from 'vitest';
import { forThisTest, userOf } from '../../core/ssh/testing/startLogins';
import { type SambaOptions, startSamba } from '../servers/samba';
import { saveConnection } from './scenes';
import { canRunHermes, startPhone } from './startPhone';

describe.skipIf(!canRunHermes)('SMB on Hermes (needs an x86-64 machine)', { timeout: 120_000 }, () => {
    test.each<[string, SambaOptions]>([
        ['HMAC-SHA256', { highestDialect: 'SMB2_10', requireSigning: true }],
        ['AES-CMAC', { requireSigning: true }],
        ['AES-CCM', { highestDialect: 'SMB3_02', requireEncryption: 'share' }],
        ['AES-GCM', { requireEncryption: 'server' }],
    ])('lists, opens and saves a file under %s', async (_, options) => {
        const server = await forThisTest(startSamba(options));
        const phone = await startPhone(userOf(server));
        const { files, documents } = phone.services;
        const path = `${server.folder}/日本語 🙂.txt`;
        writeFileSync(path, 'héllo\n'.repeat(2000), { mode: 0o640 });
        chownSync(path, server.uid, server.gid);
        const connectionId = await saveConnection(phone, server, { type: 'SMB', startPath: '/share' });

        const [entry] = await files.list(await files.home(connectionId));
        const { id } = (await documents.open(entry)) as { id: string };
        const { generation, revision, length } = await documents.head(id);
        const changes = JSON.stringify(ChangeSet.of({ from: 6, to: length, insert: '✓' }, length));
        await documents.edit(id, { generation, revision: revision + 1, changes });

        expect(await documents.save(id)).toEqual({ outcome: 'saved' });
        expect(entry.name).toBe('日本語 🙂.txt');
        expect([readFileSync(path, 'utf8'), statSync(path).mode & 0o777]).toEqual(['héllo\n✓', 0o640]);
    });
});
