import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { type AddressInfo, connect, createServer } from 'node:net';
import { onTestFinished } from 'vitest';
import { type Samba, type SambaOptions, startSamba } from '../../../../testing/servers/samba';
import { forThisTest } from '../../../ssh/testing/startLogins';
import { loopbackNetwork } from '../../../testing/loopbackNetwork';
import type { FileServerLogin } from '../../fileServer/fileServer';
import { framed, frameSplitter } from '../frames';
import { openSmb } from '../openSmb';

export const sambaWith = (options?: SambaOptions) => forThisTest(startSamba(options));

export async function logIn({ host, port, username, password }: Samba, changes: Partial<FileServerLogin> = {}) {
    const session = await openSmb({
        ...({ host, port, username, randomBytes, network: loopbackNetwork, timeoutMs: 15_000 } as FileServerLogin),
        password: async () => password,
        ...changes,
    });
    onTestFinished(session.close);
    return session;
}

/** A relay that keeps whole frames, and lets a test change them in place. `index` counts within a connection. */
export async function startTap({ host, port }: Samba) {
    const tap = {
        port: 0,
        requests: [] as Buffer[],
        replies: [] as Buffer[],
        onRequest: (() => {}) as (frame: Buffer, index: number) => unknown,
        onReply: (() => {}) as (frame: Buffer, index: number) => unknown,
    };
    const listener = createServer({ noDelay: true }, (client) => {
        const server = connect({ host, port, noDelay: true });
        for (const [from, to, kept, hook] of [
            [client, server, 'requests', 'onRequest'],
            [server, client, 'replies', 'onReply'],
        ] as const) {
            let index = 0;
            const split = frameSplitter((bytes) => {
                const frame = Buffer.from(bytes);
                tap[hook](frame, index++);
                tap[kept].push(frame);
                to.write(framed([frame]));
            });
            from.on('data', split).on('error', () => {});
            from.on('close', () => to.destroy());
        }
    });
    await once(listener.listen(0, host), 'listening');
    onTestFinished(() => void listener.close());
    tap.port = (listener.address() as AddressInfo).port;
    return tap;
}
