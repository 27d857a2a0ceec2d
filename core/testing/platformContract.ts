import type * as Vitest from 'vitest';
import type { Platform } from '../platform';
import { operationsContract } from './operationsContract';
import { piecesContract } from './piecesContract';
import { savingContract } from './savingContract';
import { bytesOf, startFiles, type StartedFiles } from './startFiles';

/** Passed in, because the phone's adapters run under Jest and the rest under Vitest. */
export type Runner = Pick<typeof Vitest, 'describe' | 'it' | 'expect'>;
export type FilesTest = (name: string, run: (files: StartedFiles) => Promise<void>) => void;

type Open = () => Promise<Platform>;

function filesTest({ it, expect }: Runner, open: Open): FilesTest {
    return (name, run) =>
        it(name, async () => {
            const files = await startFiles(await open());
            await run(files);
            expect(await files.platform.journal.keys()).toEqual([]);
        });
}

/** What every platform must do. `open` gives a new, empty one. */
export function platformContract(runner: Runner, open: Open) {
    const { describe, expect } = runner;
    const test = filesTest(runner, open);
    describe('saving', () => savingContract(test, expect));
    describe('file operations', () => operationsContract(test, expect));
    storageContract(runner, open);
}

/** The part of that which everySource.test.ts does not run. */
export function storageContract(runner: Runner, open: Open) {
    const { describe, expect } = runner;
    const test = filesTest(runner, open);
    describe('pieces', () => piecesContract(test, expect));

    describe('private storage', () => {
        test('keeps records under any key', async ({ platform: { records } }) => {
            const keys = ['settings', 'Settings', '../up', `local::/${'é'.repeat(300)}`];
            expect(await records.get('settings')).toBeNull();
            for (const key of keys) await records.set(key, `\ufeff${key}`);
            for (const key of keys) expect(await records.get(key)).toBe(`\ufeff${key}`);
        });

        test('keeps secrets of any length, apart from host keys', async ({ platform: { secrets, hostKeys } }) => {
            await hostKeys.set('[::1]:22', 'pin');
            await hostKeys.set('a', 'pin');
            for (const value of ['x' + '🙂\n'.repeat(3000), '', 'short']) {
                await secrets.set('a', value);
                expect(await secrets.get('a')).toBe(value);
            }
            await secrets.remove('a');
            await secrets.remove('never');
            expect(await secrets.get('a')).toBeNull();
            expect([await hostKeys.get('[::1]:22'), await hostKeys.get('a')]).toEqual(['pin', 'pin']);
        });

        test('applies draft calls in order, out of sight of the user', async ({ platform: { drafts }, tree }) => {
            await Promise.all([
                drafts.write('a.1', bytesOf('long '.repeat(100_000))),
                drafts.write('a.1', bytesOf('..short').subarray(2)),
                drafts.write('empty', bytesOf('')),
                drafts.write('gone', bytesOf('x')),
                drafts.remove('gone'),
                drafts.remove('never'),
            ]);
            expect((await drafts.keys()).sort()).toEqual(['a.1', 'empty']);
            expect(await drafts.read('a.1')).toEqual(bytesOf('short'));
            expect(await drafts.read('empty')).toEqual(bytesOf(''));
            expect(await drafts.read('gone')).toBeNull();
            expect(await tree()).toEqual({});
        });

        test('hashes and makes ids', async ({ platform }) => {
            const abc = 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad';
            expect(await platform.sha256(bytesOf('-abc').subarray(1))).toBe(abc);
            expect(platform.randomId()).toMatch(/^[\w-]{20,}$/);
            expect(platform.randomId()).not.toBe(platform.randomId());
        });
    });
}
