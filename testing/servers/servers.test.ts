import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import { promisify } from 'node:util';
import { describe, expect, onTestFinished, test } from 'vitest';
import { canSwitchUsers, programsEnv, type SshServer, startDropbear, startOpenSsh } from '.';

async function started<Server extends SshServer>(starting: Promise<Server>) {
    const server = await starting;
    onTestFinished(() => server.stop());
    return server;
}

/** Runs a command through OpenSSH's client. `answers` maps part of a prompt to its answer. */
async function ssh(server: SshServer, command: string, { key = true, answers = {}, flags = [] as string[] } = {}) {
    const askpass = `${server.keyFile}.askpass`;
    const cases = Object.entries(answers).map(([prompt, answer]) => `*'${prompt}'*) echo '${answer}';;`);
    writeFileSync(askpass, `#!/bin/sh\ncase "$1" in ${cases.join(' ')} esac`, { mode: 0o700 });
    const options = ['StrictHostKeyChecking=no', 'UserKnownHostsFile=/dev/null', `PubkeyAuthentication=${key}`];
    const args = ['-F', 'none', '-i', server.keyFile, '-p', `${server.port}`, ...options.map((each) => `-o${each}`)];
    const env = { ...programsEnv(), TERM: 'xterm', SSH_ASKPASS: askpass, SSH_ASKPASS_REQUIRE: 'force' };
    const target = `${server.username}@${server.host}`;
    const { stdout } = await promisify(execFile)('ssh', [...args, ...flags, target, command], { env });
    return stdout.trim();
}

describe.each([
    ['OpenSSH', startOpenSsh],
    ['Dropbear', startDropbear],
])('%s', (_, start) => {
    test('takes its key and its password, and no other', async () => {
        const server = await started(start());
        expect(await ssh(server, 'echo $(whoami) $PWD', { flags: ['-tt'] })).toBe(`tester ${server.home}`);
        expect(await ssh(server, 'whoami', { key: false, answers: { assword: server.password } })).toBe('tester');
        await expect(ssh(server, 'true', { key: false, answers: { assword: 'wrong' } })).rejects.toThrow('denied');
    });

    test('has the programs', async () => {
        const server = await started(start());
        const programs = ['tmux -V', 'vim --version', 'nano -V', 'less -V', 'htop -V', 'zsh -c "zmodload zsh/zle"'];
        expect(await ssh(server, `bash -lc '${programs.join(' && ')} && echo all'`)).toMatch(/all$/);
    });

    test('keeps, adds and replaces host keys on a restart, and keeps tmux', async () => {
        const server = await started(start());
        const first = server.fingerprint;
        await ssh(server, `bash -lc 'tmux new -d -s kept'`);
        await server.restart({ hostKeys: ['ed25519', 'rsa', 'ecdsa'] });
        expect(server.fingerprint).toBe(first);
        const flags = ['-oHostKeyAlgorithms=rsa-sha2-256'];
        expect(await ssh(server, `bash -lc 'tmux ls'`, { flags })).toContain('kept');
        await server.restart({ hostKeys: 'new' });
        expect(server.fingerprint).not.toBe(first);
        await expect(ssh(server, 'false', { flags: ['-v'] })).rejects.toThrow(server.fingerprint);
    });
});

test('logs in to zsh, under extra configuration', async () => {
    const server = await started(startOpenSsh({ shell: 'zsh', config: ['Match User tester', 'ForceCommand echo $0'] }));
    expect(await ssh(server, 'true')).toMatch(/zsh$/);
});

test('leaves nothing behind when the tests are killed', async () => {
    const script = `import('${import.meta.dirname}/index.ts').then((servers) => servers.startOpenSsh())
        .then((server) => console.log(JSON.stringify(server)))`;
    const child = spawn(process.execPath, ['--import', 'tsx', '-e', script]);
    const { port, host, home } = JSON.parse(String(await once(child.stdout, 'data')));
    child.kill('SIGKILL');
    await expect.poll(() => existsSync(home), { timeout: 10_000 }).toBe(false);
    const isOpen = () =>
        once(connect(port, host).unref(), 'connect').then(
            () => true,
            () => false,
        );
    await expect.poll(isOpen, { timeout: 10_000 }).toBe(false);
});

describe.skipIf(!canSwitchUsers)('as root', () => {
    test('sudo asks for the password, and changes only the server’s /etc', async () => {
        const server = await started(startOpenSsh({ sudo: 'withPassword' }));
        await expect(ssh(server, 'sudo -n true')).rejects.toThrow('a password is required');
        const command = `echo ${server.password} | sudo -S sh -c 'touch /etc/only-here && nginx -t && whoami'`;
        expect(await ssh(server, command)).toBe('root');
        expect(existsSync('/etc/only-here')).toBe(false);
        expect(readFileSync('/etc/passwd', 'utf8')).not.toContain(server.home);
    });

    test('sudo can go without a password', async () => {
        expect(await ssh(await started(startOpenSsh({ sudo: 'withoutPassword' })), 'sudo -n whoami')).toBe('root');
    });

    test.each(['alone', 'afterPassword', 'afterKey'] as const)('asks for a code: %s', async (oneTimeCode) => {
        const server = await started(startOpenSsh({ oneTimeCode }));
        const answer = (code: string) => ({ answers: { Password: server.password, 'Verification code': code } });
        expect(await ssh(server, 'whoami', answer(server.code()))).toBe('tester');
        await expect(ssh(server, 'whoami', answer('1'))).rejects.toThrow('denied');
    });

    test('has an expired password changed at login', async () => {
        const server = await started(startOpenSsh({ expiredPassword: true }));
        const answers = { 'ew password': 'a-fresh-one', assword: server.password };
        expect(await ssh(server, 'whoami', { key: false, answers })).toBe('tester');
        expect(await ssh(server, 'whoami', { key: false, answers: { assword: 'a-fresh-one' } })).toBe('tester');
    });
});
