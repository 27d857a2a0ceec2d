import { appendFileSync, readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { runProgram, type SshServer, startDropbear, startOpenSsh, startRelay } from '../../testing/servers';
import { forThisTest, outputOf, startLogins, userOf } from './testing/startLogins';

const count = (server: SshServer, pattern: RegExp) => server.log().match(new RegExp(pattern, 'g'))?.length ?? 0;

function authorizeNewKey(server: SshServer, name: string, ...flags: string[]): string {
    const file = `${server.keyFile}.${name}`;
    runProgram('ssh-keygen', '-q', '-f', file, ...flags);
    appendFileSync(`${server.home}/.ssh/authorized_keys`, readFileSync(`${file}.pub`));
    return readFileSync(file, 'utf8');
}

describe.each([
    ['OpenSSH', startOpenSsh],
    ['Dropbear', startDropbear],
])('%s', (_, start) => {
    test('takes Ed25519, ECDSA and RSA keys', async () => {
        const server = await forThisTest(start());
        const app = await startLogins(server);
        for (const flags of [['ed25519'], ['ecdsa'], ['rsa', '-b', '2048']]) {
            const key = await app.keys.import(authorizeNewKey(server, flags[0], '-N', '', '-t', ...flags));
            const form = await app.form({ authMethod: 'key', keyId: key.id });
            expect(await app.logins.test({ form }), flags[0]).toEqual({ ok: true });
        }
        expect(app.kinds()).toEqual(['trust']);
        // OpenSSH's word for a key that was first offered unsigned, which costs a round trip.
        expect(server.log()).not.toContain('Postponed');
    });

    test.each([true, false])('stores only a password that worked, and only if remember is %s', async (remember) => {
        const server = await forThisTest(start());
        const app = await startLogins(server);
        const id = await app.save();
        app.user = async (prompt) => {
            if (prompt.kind !== 'password') return { values: [] };
            expect(await app.book.password(id)).toBeNull();
            return prompt.refused ? { values: [server.password], remember } : { values: ['wrong'], remember: true };
        };
        expect(await outputOf(await app.share(id).connect(), 'whoami')).toBe('tester');
        expect(app.kinds()).toEqual(['trust', 'password', 'password']);
        expect(await app.book.password(id)).toBe(remember ? server.password : null);
    });
});

test.each([[[]], [['-Z', 'aes256-gcm@openssh.com']]])('asks for a key file’s passphrase: %j', async (flags) => {
    const server = await forThisTest(startOpenSsh());
    const app = await startLogins(server);
    app.platform.putFile('/key', authorizeNewKey(server, 'locked', '-ted25519', '-a1', '-N', 'blue tree 7', ...flags));
    app.user = (prompt) => ({ values: prompt.kind === 'passphrase' ? [prompt.refused ? 'blue tree 7' : 'red'] : [] });
    await app.share(await app.save({ authMethod: 'key', keyFile: '/key' })).connect();
    expect(app.asked.slice(1)).toMatchObject([{ keyFile: '/key', refused: false }, { refused: true }]);
});

test.each(['publickey,password', 'password,publickey'])('follows AuthenticationMethods %s', async (methods) => {
    const server = await forThisTest(startOpenSsh({ config: [`AuthenticationMethods ${methods}`] }));
    const app = await startLogins(server);
    await app.share(await app.save({ authMethod: 'key' })).connect();
    expect(app.kinds()).toEqual(['trust', 'password']);
});

test.each([[[]], [['MaxAuthTries 1']]])('never sends a refused password again: %j', async (config) => {
    const server = await forThisTest(startOpenSsh({ config }));
    const app = await startLogins(server);
    const id = await app.save({}, 'stale');
    app.user = ({ kind }) => (kind === 'trust' ? { values: [] } : null);
    const link = app.share(id);
    await expect(link.connect()).rejects.toThrow();
    link.release();

    app.user = userOf(server);
    await app.share(id).connect();
    expect(app.asked.at(-1)).toMatchObject({ kind: 'password', refused: true, canRemember: true });
    await expect.poll(() => count(server, /Accepted password/)).toBe(1);
    expect(count(server, /Failed password/)).toBe(1);
    expect(await app.book.password(id)).toBeNull();
});

test('sends no password to another server or user that a connection is edited to', async () => {
    const [server, other] = await Promise.all([forThisTest(startOpenSsh()), forThisTest(startOpenSsh())]);
    const app = await startLogins(server, { timing: { backOff: [20] } });
    const id = await app.save({}, server.password);
    const link = app.share(id);
    await link.connect();

    app.user = ({ kind }) => (kind === 'trust' ? { values: [] } : null);
    const moved = await app.form({ port: other.port });
    for (const form of [moved, await app.form({ username: 'nobody' })]) {
        expect(await app.logins.test({ id, form })).toMatchObject({ ok: false });
        expect(app.asked.at(-1)).toMatchObject({ kind: 'password', refused: false, canRemember: false });
    }

    // The live login keeps to its own server, and a tap goes where the connection now leads.
    await app.connections.save({ id, form: moved, password: other.password });
    await server.restart();
    await expect.poll(() => count(server, /Accepted password/), { timeout: 5000 }).toBe(2);
    await server.stop();
    await expect.poll(() => link.status.state).toBe('retrying');
    expect(await outputOf(await link.connect(), 'pwd')).toBe(other.home);
    expect(count(server, /Failed password/) + count(other, /Failed password/)).toBe(0);
});

test('has no time limit at a prompt, and wastes no answer when the server has one', async () => {
    const server = await forThisTest(startOpenSsh({ config: ['LoginGraceTime 2'] }));
    const relay = await forThisTest(startRelay(server.port));
    const app = await startLogins(server, { timing: { answer: 1500, approval: 1500 } });
    app.user = async (prompt) => {
        await expect.poll(() => relay.openConnections, { timeout: 10_000 }).toBe(0);
        return userOf(server)(prompt);
    };
    await app.share(await app.save({ port: relay.port })).connect();
    expect(app.kinds()).toEqual(['trust', 'password']);
    expect(relay.connections).toBe(3);
});

test('refuses an answer of the wrong length and keeps asking', async () => {
    const server = await forThisTest(startOpenSsh());
    const app = await startLogins(server);
    app.user = () => undefined;
    const link = app.share(await app.save());
    const connecting = link.connect();
    await expect.poll(() => app.state.prompts).toHaveLength(1);
    await expect(app.logins.answer(app.asked[0].id, { values: ['x'] })).rejects.toThrow('Expected 0 answers');
    expect(app.state.prompts).toHaveLength(1);
    link.release();
    await expect(connecting).rejects.toMatchObject({ code: 'cancelled' });
    expect(app.state.prompts).toEqual([]);
});
