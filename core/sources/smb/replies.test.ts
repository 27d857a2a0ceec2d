import { randomBytes } from 'node:crypto';
import { cmac } from '@noble/ciphers/aes.js';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import type { SambaOptions } from '../../../testing/servers/samba';
import { Failure } from '../../failure';
import { bytesOf } from '../../testing/startFiles';
import { framed, frameSplitter } from './frames';
import type { Link } from './link';
import { negotiate } from './login';
import { repliesIn } from './messages';
import { answerChallenge } from './ntlm';
import { aesCmac } from './protection';
import { contentOf, countOf, entriesOf, factsOf, handleOf, outputOf } from './replies';
import { logIn, sambaWith, startTap } from './testing/startSmb';

vi.setConfig({ testTimeout: 60_000 });

const SEEDED = { seed: 445 };

test('signs as noble’s AES-CMAC does', () => {
    const [keys, messages] = [fc.uint8Array({ minLength: 16, maxLength: 16 }), fc.uint8Array({ size: 'medium' })];
    fc.assert(
        fc.property(keys, messages, (key, message) => void expect(aesCmac(key, message)).toEqual(cmac(message, key))),
        SEEDED,
    );
});

test('finds the same frames however they arrive, and refuses an outsize one at once', () => {
    fc.assert(
        fc.property(fc.array(fc.uint8Array()), fc.integer({ min: 1, max: 40 }), (frames, size) => {
            const found: Uint8Array[] = [];
            const split = frameSplitter((frame) => found.push(frame));
            const stream = Buffer.concat(frames.map((frame) => framed([frame])));
            for (let at = 0; at < stream.length; at += size) split(stream.subarray(at, at + size));
            expect(found).toEqual(frames);
        }),
        SEEDED,
    );
    expect(() => frameSplitter(() => {})(bytesOf('SSH-2.0'))).toThrow('not valid SMB');
});

test('reads a damaged reply within its bounds, or calls it invalid', async () => {
    const server = await sambaWith();
    const tap = await startTap(server);
    const smb = await logIn(server, { port: tap.port });
    await smb.createFile('/share/a', bytesOf('text'));
    await smb.copy('/share/a', '/share/b');
    await smb.list('/share');

    const credentials = { ...server, nonce: randomBytes(8) };
    const parsers: ((reply: ReturnType<typeof repliesIn>[number]) => unknown)[] = [
        ...[countOf, entriesOf, factsOf, handleOf, outputOf],
        (reply) => expect(contentOf(reply, 100)).toHaveLength(reply.u32(68)),
        (reply) => answerChallenge(reply.part(reply.u16(68), reply.u16(70)), credentials),
        (reply) => negotiate({ send: async () => [reply] } as unknown as Link, randomBytes(16), randomBytes(32)),
    ];
    async function orInvalid<T>(parse: () => T) {
        try {
            return await parse();
        } catch (error) {
            if (!(error instanceof Failure)) throw error;
        }
    }
    const changes = fc.array(fc.tuple(fc.nat(2000), fc.oneof(fc.nat(255), fc.constantFrom(0, 255))), { maxLength: 8 });
    await fc.assert(
        fc.asyncProperty(
            fc.constantFrom(...tap.replies),
            changes,
            fc.option(fc.nat(400)),
            async (real, changed, end) => {
                const frame = Uint8Array.from(real);
                for (const [at, byte] of changed) frame[at % frame.length] = byte;
                const replies = await orInvalid(() => repliesIn(frame.subarray(0, end && end % 2 ? end : undefined)));
                for (const reply of replies ?? []) for (const parse of parsers) await orInvalid(() => parse(reply));
            },
        ),
        { ...SEEDED, numRuns: 3000 },
    );
});

test.each<SambaOptions>([{ highestDialect: 'SMB2_10' }, {}, { requireEncryption: 'share' }])(
    'ends the link when any bit of a reply is flipped, with %j',
    async (options) => {
        const server = await sambaWith(options);
        const tap = await startTap(server);
        await (await logIn(server)).createFile('/share/a', bytesOf('the real text'));
        // The signed flag, the last byte of content, and places at random.
        const flips = [[16, 3], [-1, 0], ...fc.sample(fc.tuple(fc.nat(400), fc.nat(7)), { ...SEEDED, numRuns: 12 })];
        for (const [at, bit] of flips) {
            tap.onReply = () => {};
            const smb = await logIn(server, { port: tap.port });
            await smb.stat('/share');
            tap.onReply = (frame) => (frame[(at + frame.length) % frame.length] ^= 1 << bit);
            await expect(smb.read('/share/a', 100)).rejects.toMatchObject({ code: 'unreachable' });
            expect(await smb.ended).toMatch(/signature|not valid/);
        }
    },
);
