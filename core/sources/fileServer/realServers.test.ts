import { afterEach, expect, test, vi } from 'vitest';
import { startRelay, startSamba, startVsftpd } from '../../../testing/servers';
import { forThisTest, startLogins } from '../../ssh/testing/startLogins';
import { createFiles } from '../createFiles';

afterEach(() => vi.useRealTimers());

const SERVERS = {
    FTPS: () => forThisTest(startVsftpd({ tls: 'explicit', relayed: true })),
    async SMB() {
        const server = await forThisTest(startSamba());
        const relay = await forThisTest(startRelay(server.port));
        return { ...server, relay, port: relay.port };
    },
};

test.each(Object.keys(SERVERS))(
    '%s: a wrong password is asked again, and a silent idle link is replaced',
    async (type) => {
        const server = await SERVERS[type]();
        const app = await startLogins(server);
        const id = await app.save({ type, startPath: server.share ?? '' }, 'wrong');
        const files = createFiles(app.platform, app).service;
        const home = await files.home(id);
        await files.createFolder(home, 'made');
        expect(app.asked.at(-1)).toMatchObject({ kind: 'password', refused: true });
        const { length } = app.asked;

        const { relay } = server;
        const { connections } = relay;
        relay.goSilent();
        vi.setSystemTime(Date.now() + 60_000);
        const making = files.createFolder(home, 'later');
        await expect.poll(() => relay.connections, { timeout: 10_000 }).toBeGreaterThan(connections);
        await relay.restore();
        expect(await making).toMatchObject({ kind: 'folder' });
        expect(app.asked).toHaveLength(length);
    },
    60_000,
);

test('Test names the step that failed', async () => {
    const [samba, plain] = await Promise.all([forThisTest(startSamba()), forThisTest(startVsftpd())]);
    const app = await startLogins(samba);
    const tryOut = async (changes) => app.logins.test({ form: await app.form(changes), password: samba.password });

    expect(await tryOut({ type: 'SMB', startPath: samba.share })).toEqual({ ok: true });
    expect(await tryOut({ type: 'SMB', startPath: '/missing' })).toMatchObject({
        step: 'share',
        message: expect.stringContaining('missing'),
    });
    expect(await tryOut({ type: 'FTPS', port: plain.port })).toMatchObject({
        step: 'handshake',
        message: expect.stringContaining('no password was sent'),
    });
    await samba.stop();
    expect(await tryOut({ type: 'SMB' })).toMatchObject({
        step: 'connect',
        message: expect.stringContaining('refused the connection'),
    });
}, 60_000);
