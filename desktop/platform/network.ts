import { connect } from 'node:net';
import type { Network } from '@text-editor/core/network';

export const network: Network = {
    dial(host, port) {
        // Node gives each of a name's addresses only 250 ms by default, which a slow link never meets.
        const socket = connect({ host, port, noDelay: true, autoSelectFamilyAttemptTimeout: 2000 });
        return {
            socket: new Promise((resolve, reject) => socket.on('connect', () => resolve(socket)).on('error', reject)),
            cancel: () => void socket.destroy(new Error('Dialling was cancelled.')),
        };
    },
};
