import { readdirSync } from 'node:fs';
import { expect, onTestFinished, test } from 'vitest';
import { startSamba } from '.';

test("Samba serves its folder to Samba's own client, also after a restart", async () => {
    const server = await startSamba({ requireSigning: true, requireEncryption: 'share', domain: 'OFFICE' });
    onTestFinished(() => server.stop());
    await server.smbclient('mkdir made');
    expect(readdirSync(server.folder)).toEqual(['made']);
    await server.restart();
    expect(await server.smbclient('ls')).toContain('made');
});
