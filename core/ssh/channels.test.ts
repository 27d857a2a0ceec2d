import { randomBytes } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { PROMPT, type SshServer, startDropbear, startOpenSsh, startRelay } from '../../testing/servers';
import { collect, forThisTest, outputOf, startLogins } from './testing/startLogins';

const SIZE = { cols: 50, rows: 20 };
const keys = (text: string) => new TextEncoder().encode(text);

async function connect(server: SshServer, port = server.port) {
    const app = await startLogins(server);
    return app.share(await app.save({ port })).connect();
}

describe.each([
    ['OpenSSH', startOpenSsh],
    ['Dropbear', startDropbear],
])('%s', (_, start) => {
    let server: SshServer;
    beforeAll(async () => void (server = await start()));
    afterAll(() => server.stop());

    test('a shell has its terminal, follows a resize and reports its exit', async () => {
        const shell = await (await connect(server)).shell(SIZE);
        const output = collect(shell);
        shell.write(keys('echo $TERM $(stty size)\r'));
        await expect.poll(() => output.stdout).toContain('xterm-256color 20 50');
        shell.resize({ cols: 90, rows: 30 });
        shell.write(keys('stty size; exit 3\r'));
        expect(await shell.ended).toEqual({ lost: false, status: 3 });
        expect(output.stdout).toContain('30 90');
    });

    test('a command’s output is held for its listener, with errors apart', async () => {
        const channel = await (await connect(server)).exec('echo out; echo err >&2; kill -9 $$');
        expect(await channel.ended).toEqual({ lost: false, status: null });
        expect(collect(channel)).toEqual({ stdout: 'out\n', stderr: 'err\n' });
    });

    test('megabytes pass both ways unchanged', async () => {
        const bytes = new Uint8Array(randomBytes(5 << 20));
        const channel = await (await connect(server)).exec('cat');
        const output = collect(channel);
        channel.write(bytes);
        channel.endInput();
        expect(await channel.ended).toEqual({ lost: false, status: 0 });
        expect(output.stderr).toBe('');
        expect(output.stdout.length).toBe(bytes.length);
        expect(Buffer.from(output.stdout, 'latin1').equals(bytes)).toBe(true);
    });

    test('a paused flood stops at the server, holds up nothing else, and leaves little behind Ctrl-C', async () => {
        const relay = await forThisTest(startRelay(server.port));
        const remote = await connect(server, relay.port);
        const shell = await remote.shell(SIZE);
        const output = collect(shell);
        await expect.poll(() => output.stdout).toMatch(PROMPT);
        shell.pause();
        output.stdout = '';
        shell.write(keys('yes\r'));
        await expect.poll(() => relay.bytes.toClient).toBeGreaterThan(100_000);
        expect(await outputOf(remote, 'sleep 0.3; echo free')).toBe('free');
        expect(output.stdout).toBe('');
        expect(relay.bytes.toClient).toBeLessThan(300_000);

        shell.write(keys('\x03'));
        await outputOf(remote, 'true');
        shell.resume();
        await expect.poll(() => output.stdout.slice(-100)).toMatch(PROMPT);
        expect(output.stdout.length).toBeLessThan(300_000);
    });

    test('a lost link ends its channels and refuses new ones', async () => {
        const relay = await forThisTest(startRelay(server.port));
        const remote = await connect(server, relay.port);
        const shell = await remote.shell(SIZE);
        relay.goSilent();
        const opening = remote.exec('true');
        relay.drop();
        await expect(opening).rejects.toMatchObject({ code: 'unreachable' });
        expect(await shell.ended).toEqual({ lost: true });
        shell.write(keys('ignored'));
        await expect(remote.shell(SIZE)).rejects.toMatchObject({ code: 'unreachable' });
    });
});

test('a full server says so, and has room once a channel is closed', async () => {
    const remote = await connect(await forThisTest(startOpenSsh({ config: ['MaxSessions 1'] })));
    const first = await remote.shell(SIZE);
    await expect(remote.shell(SIZE)).rejects.toThrow('MaxSessions');
    first.close();
    await expect.poll(() => outputOf(remote, 'echo room')).toBe('room');
});

test('a refused terminal says so, and commands still run', async () => {
    const remote = await connect(await forThisTest(startOpenSsh({ config: ['PermitTTY no'] })));
    await expect(remote.shell(SIZE)).rejects.toThrow('refused to give this user a terminal');
    expect(await outputOf(remote, 'whoami')).toBe('tester');
});

test('output survives rekeying', async () => {
    const remote = await connect(await forThisTest(startOpenSsh({ config: ['RekeyLimit 64K'] })));
    expect(await outputOf(remote, 'head -c 3000000 /dev/zero | tr "\\0" x')).toHaveLength(3_000_000);
});
