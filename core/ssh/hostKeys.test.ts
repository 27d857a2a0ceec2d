import { describe, expect, test } from 'vitest';
import { startDropbear, startOpenSsh, startRelay } from '../../testing/servers';
import { createMemoryPlatform } from '../testing/memoryPlatform';
import { forThisTest, startLogins } from './testing/startLogins';

describe.each([
    ['OpenSSH', startOpenSsh],
    ['Dropbear', startDropbear],
])('%s', (_, start) => {
    test('a changed key blocks the login until the pin is deliberately replaced', async () => {
        const server = await forThisTest(start());
        const first = await startLogins(server);
        const id = await first.save({}, server.password);
        const old = server.fingerprint;
        expect(await first.logins.test({ id, form: first.book.get(id) })).toEqual({ ok: true });
        expect(first.asked).toMatchObject([{ kind: 'trust', key: { type: 'ssh-ed25519', fingerprint: old } }]);

        await server.restart({ hostKeys: 'new' });
        const logged = server.log().length;
        const app = await startLogins(server, { platform: first.platform });
        const link = app.share(id);
        await expect(link.connect()).rejects.toThrow(`You trusted ${old}, and it now offers ${server.fingerprint}`);
        await expect(link.connect()).rejects.toThrow('has changed');
        expect(app.state.prompts).toMatchObject([
            { kind: 'changed-key', pinned: [{ fingerprint: old }], offered: { fingerprint: server.fingerprint } },
        ]);
        expect(server.log().slice(logged)).not.toContain('tester');

        await app.logins.answer(app.state.prompts[0].id, { values: [] });
        expect(link.status.state).toBe('stopped');
        app.asked.length = 0;
        await link.connect();
        expect(app.asked).toEqual([]);
    });

    test.each(['rsa', 'ecdsa'] as const)('a key type added beside %s raises no alarm', async (type) => {
        const server = await forThisTest(start({ hostKeys: [type] }));
        const app = await startLogins(server);
        const draft = { form: await app.form(), password: server.password };
        await app.logins.test(draft);
        await server.restart({ hostKeys: ['ed25519', 'ecdsa', 'rsa'] });
        expect(await app.logins.test(draft)).toEqual({ ok: true });
        expect(app.kinds()).toEqual(['trust']);
    });

    test('another key type in place of the pinned one is a changed key', async () => {
        const server = await forThisTest(start({ hostKeys: ['ecdsa'] }));
        const app = await startLogins(server);
        const draft = { form: await app.form(), password: server.password };
        await app.logins.test(draft);
        await server.restart({ hostKeys: ['ed25519'] });
        expect(await app.logins.test(draft)).toMatchObject({ ok: false, step: 'host-key' });
        expect(app.kinds()).toEqual(['trust', 'changed-key']);
    });
});

test('only Trust pins, by host and port, until the host is forgotten', async () => {
    const server = await forThisTest(startOpenSsh());
    const relay = await forThisTest(startRelay(server.port));
    const app = await startLogins(server);
    const attempt = async (port: number) =>
        app.logins.test({ form: await app.form({ port }), password: server.password });
    const trusting = app.user;
    app.user = () => null;
    expect(await attempt(server.port)).toMatchObject({ step: 'host-key', message: 'The login was cancelled.' });
    expect(await app.logins.pinnedHosts()).toEqual([]);
    expect(server.log()).not.toContain('tester');

    app.user = trusting;
    await attempt(server.port);
    await attempt(relay.port);
    await app.logins.forgetHost(server.host, relay.port);
    expect(app.kinds()).toEqual(['trust', 'trust', 'trust']);
    const data = [
        { host: server.host, port: server.port, keys: [{ type: 'ssh-ed25519', fingerprint: server.fingerprint }] },
    ];
    expect(await app.logins.pinnedHosts()).toEqual(data);
    expect(JSON.parse((await app.platform.hostKeys.get('host-keys'))!)).toEqual({ format: 1, data });
});

test('pins that cannot be read or saved stop the login and say so', async () => {
    const server = await forThisTest(startOpenSsh());
    const platform = createMemoryPlatform();
    await platform.hostKeys.set('host-keys', '{"format":1,"da');
    const app = await startLogins(server, { platform });
    const link = app.share(await app.save({}, server.password));

    const { get } = platform.hostKeys;
    platform.hostKeys.get = () => Promise.reject(new Error('The device is locked.'));
    await expect(link.connect()).rejects.toThrow('Could not read your trusted host keys. The device is locked.');
    platform.hostKeys.get = get;
    await expect(link.connect()).rejects.toThrow('Could not restore your trusted host keys: the data is damaged');
    expect(app.asked).toEqual([]);

    platform.failures.hostKeys = new Error('The disk is full.');
    await expect(link.connect()).rejects.toThrow('Could not save your trusted host keys. The disk is full.');
    delete platform.failures.hostKeys;
    await link.connect();
    expect(app.kinds()).toEqual(['trust', 'trust']);
});
