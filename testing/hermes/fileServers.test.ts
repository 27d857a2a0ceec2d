import { describe, expect, test } from 'vitest';
import { forThisTest, userOf } from '../../core/ssh/testing/startLogins';
import { startVsftpd } from '../servers/vsftpd';
import { editFile, saveConnection } from './scenes';
import { canRunHermes, startPhone } from './startPhone';

describe.skipIf(!canRunHermes)('File servers on Hermes (needs an x86-64 machine)', { timeout: 120_000 }, () => {
    test.each([
        ['FTP', 'none'],
        ['FTPS', 'explicit'],
        ['FTPS', 'implicit'],
    ] as const)('lists, opens and saves a file over %s with TLS: %s', async (type, tls) => {
        const server = await forThisTest(startVsftpd({ tls }));
        const phone = await startPhone(userOf(server));

        await editFile(phone, server, await saveConnection(phone, server, { type, implicitTls: tls === 'implicit' }));

        const pins = (await phone.services.logins.pinnedHosts()).flatMap(({ keys }) => keys);
        expect(pins.map(({ fingerprint }) => fingerprint)).toEqual(type === 'FTPS' ? [server.fingerprint] : []);
    });
});
