import type { Socket } from 'node:net';
import { loopbackNetwork } from '../../core/testing/loopbackNetwork';

/** react-native-tcp-socket's native module on real loopback sockets, with Android's events. */
export function createTcpSockets(emit: (name: string, event: object) => void) {
    const sockets = new Map<number, Socket>();
    return {
        async connect(id: number, host: string, port: number) {
            const fail = ({ code, message }: NodeJS.ErrnoException) =>
                emit('error', { id, error: code === 'ECONNREFUSED' ? `${code} (Connection refused)` : message });
            const socket = (await loopbackNetwork.dial(host, port).socket.catch(fail)) as Socket | undefined;
            if (!socket) return;
            sockets.set(id, socket);
            emit('connect', { id });
            socket.on('data', (bytes) => emit('data', { id, data: bytes.toString('base64') }));
            socket.on('end', () => emit('end', { id }));
            socket.on('error', fail);
        },
        write(id: number, base64: string, msgId: number) {
            sockets.get(id)!.write(base64, 'base64', (error) => emit('written', { id, msgId, err: error?.message }));
        },
        setNoDelay: (id: number, noDelay: boolean) => void sockets.get(id)!.setNoDelay(noDelay),
        pause: (id: number) => void sockets.get(id)!.pause(),
        resume: (id: number) => void sockets.get(id)!.resume(),
        destroy: (id: number) => void sockets.get(id)?.destroy(),
        destroyAll: () => sockets.forEach((socket) => socket.destroy()),
    };
}
