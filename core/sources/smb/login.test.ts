import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { expect, test, vi } from 'vitest';
import { startRelay } from '../../../testing/servers';
import type { SambaOptions } from '../../../testing/servers/samba';
import { forThisTest } from '../../ssh/testing/startLogins';
import { logIn, sambaWith, startTap } from './testing/startSmb';

vi.setConfig({ testTimeout: 60_000 });

const only = (cipher: string) => [`server smb3 encryption algorithms = ${cipher}`];

test.each<[SambaOptions, number]>([
    [{ highestDialect: 'SMB2_02' }, 0x202],
    [{ highestDialect: 'SMB2_10', requireSigning: true }, 0x210],
    [{ highestDialect: 'SMB3_00', requireSigning: true }, 0x300],
    [{ highestDialect: 'SMB3_02', requireEncryption: 'share' }, 0x302],
    [{ requireSigning: true, config: ['smb2 max credits = 8'] }, 0x311],
    [{ requireEncryption: 'server' }, 0x311],
    [{ requireEncryption: 'share', config: only('AES-256-GCM') }, 0x311],
    [{ requireEncryption: 'server', config: only('AES-256-CCM') }, 0x311],
])('writes, reads and lists with %j', async (options, dialect) => {
    const server = await sambaWith(options);
    const tap = await startTap(server);
    const smb = await logIn(server, { port: tap.port });
    const bytes = randomBytes(5_000_001);

    await smb.createFile('/share/日本🙂', bytes.subarray(1));
    await smb.saveWays!.overwrite('/share/日本🙂', bytes);

    expect(bytes.equals(readFileSync(`${server.folder}/日本🙂`))).toBe(true);
    expect(bytes.equals((await smb.read('/share/日本🙂', bytes.length)).bytes)).toBe(true);
    expect(await smb.list('/share')).toMatchObject([{ name: '日本🙂', kind: 'file', size: bytes.length }]);
    expect(tap.replies[0].readUInt16LE(68)).toBe(dialect);
    for (const frames of [tap.requests, tap.replies]) {
        expect(frames.some((frame) => frame.includes(bytes.subarray(0, 32)))).toBe(!options.requireEncryption);
    }
    expect(tap.requests.slice(3).every((frame) => frame[0] === 0xfd || frame[16] & 8)).toBe(true);
});

test('sends the domain in either form', async () => {
    const server = await sambaWith({ domain: 'OFFICE' });
    const tap = await startTap(server);
    for (const username of [`OFFICE\\${server.username}`, `${server.username}@OFFICE`]) {
        await logIn(server, { username, port: tap.port });
        expect(tap.requests.at(-1)!.includes(Buffer.from(`OFFICE${server.username}`, 'utf16le'))).toBe(true);
    }
});

test.each(['SMB2_10', 'SMB3_11'] as const)('never becomes a guest on %s', async (highestDialect) => {
    const server = await sambaWith({ highestDialect, guests: true, config: ['map to guest = bad password'] });
    for (const changes of [{ password: async () => 'wrong' }, { password: async () => '' }, { username: 'nobody2' }]) {
        await expect(logIn(server, changes)).rejects.toMatchObject({ code: 'permission-denied' });
    }
});

test('names the cause of a failed login or share', async () => {
    const server = await sambaWith({ highestDialect: 'SMB2_10', requireEncryption: 'share' });
    const wrong = logIn(server, { password: async () => 'wrong' });
    await expect(wrong).rejects.toMatchObject({ code: 'permission-denied' });
    await expect(logIn(server, { host: 'nowhere.invalid' })).rejects.toMatchObject({ code: 'unreachable' });
    const smb = await logIn(server);
    await expect(smb.list('/share')).rejects.toThrow('encryption');
    await expect(smb.list('/other')).rejects.toThrow('no share named “other”');
    await expect(smb.list('/')).rejects.toThrow('start path');

    const password = vi.fn();
    await expect(logIn(await sambaWith({ highestDialect: 'NT1' }), { password })).rejects.toThrow(
        /SMB ?1|version of SMB/,
    );
    expect(password).not.toHaveBeenCalled();
});

test.each([2, 4])('refuses a negotiation that was cut down to %i dialects on the way', async (count) => {
    const server = await sambaWith();
    const tap = await startTap(server);
    tap.onRequest = (frame, index) => index === 0 && frame.writeUInt16LE(count, 66);
    const smb = await logIn(server, { port: tap.port });
    await expect(smb.list('/share')).rejects.toMatchObject({ code: 'unreachable' });
});

test('refuses a changed handshake, by its hash or by the MIC', async () => {
    const server = await sambaWith();
    const tap = await startTap(server);
    tap.onReply = (frame, index) => index === 0 && (frame[72] ^= 1);
    await expect(logIn(server, { port: tap.port })).rejects.toThrow('signature');

    tap.onReply = () => {};
    tap.onRequest = (frame, index) => index === 1 && (frame[88 + 32] ^= 1);
    await expect(logIn(server, { port: tap.port })).rejects.toThrow(/refused the login|did not accept/);
});

test('gives up on a silent or closed link', async () => {
    const server = await sambaWith();
    const relay = await forThisTest(startRelay(server.port));
    const dropped = await logIn(server, { port: relay.port });
    expect(await dropped.list('/share')).toEqual([]);
    relay.drop();
    expect(await dropped.ended).toMatch(/closed|lost/);
    await expect(dropped.stat('/')).rejects.toMatchObject({ code: 'unreachable' });

    const silent = await logIn(server, { port: relay.port, timeoutMs: 2000 });
    relay.goSilent();
    await expect(silent.list('/share')).rejects.toThrow('did not answer in time');
});
