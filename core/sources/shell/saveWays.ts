import type { FileFacts, SaveWays, SwapRequest } from '../fileSource';
import { Conflict } from '../version';
import { outputOf, parseDescription, parseLinkCount } from './replies';
import type { ShellPool } from './shellPool';
import { STATUS } from './status';

const CONFLICTS = ['changed', 'deleted', 'exists'] as const;

const hashOf = (version: string): string => version.slice(version.indexOf(':') + 1);

export function shellSaveWays(shells: ShellPool): SaveWays {
    let neverSwaps = false;

    function save(operation: 'swap' | 'copy_over', request: SwapRequest): Promise<FileFacts | null> {
        const { path, bytes, temporaryName, expected, saving } = request;
        const expectation = typeof expected === 'string' ? expected : hashOf(expected.version);
        const args = [path, temporaryName, expectation, hashOf(saving)];
        return shells.use(async (shell) => {
            let reply = await shell.send({ operation, args, upload: bytes });
            if (reply.status === STATUS.unchecked) {
                await request.check().catch(async (error: unknown) => {
                    await shell.send({ operation: 'discard', args: [] });
                    throw error;
                });
                reply = await shell.send({ operation: 'finish', args: [] });
            }
            const { status } = reply;
            const conflict = CONFLICTS.find((outcome) => STATUS[outcome] === status);
            if (conflict) throw new Conflict(conflict);
            neverSwaps ||= status === STATUS.neverSwaps;
            if (status === STATUS.neverSwaps || status === STATUS.impossible) return null;
            return parseDescription(outputOf(reply, path));
        });
    }

    return {
        swap: async (request) => (neverSwaps && request.expected !== 'absent' ? null : save('swap', request)),
        copyOver: (request) => save('copy_over', request),
        hasTies: (path) =>
            shells.use(
                async (shell) =>
                    parseLinkCount(outputOf(await shell.send({ operation: 'describe', args: [path] }), path)) !== 1,
            ),
        // Two requests, so that a write that was cut short is never padded to its full length.
        overwrite: (path, bytes) =>
            shells.use(async (shell) => {
                outputOf(await shell.send({ operation: 'write_over', args: [path], upload: bytes }), path);
                const reply = await shell.send({ operation: 'end_write', args: [path, String(bytes.length)] });
                return parseDescription(outputOf(reply, path));
            }),
    };
}
