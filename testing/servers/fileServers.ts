import { setTimeout as sleep } from 'node:timers/promises';
import type { Account } from './account';
import { startOpenSsh } from './openSsh';
import { type Relay, startRelay } from './relay';
import { startSamba } from './samba';
import { startVsftpd } from './vsftpd';

/** A server of any protocol, behind a relay whose port is `port`. */
export interface FileServer extends Account {
    type: keyof typeof FILE_SERVERS;
    host: string;
    port: number;
    relay: Relay;
    /** A folder on disk that the account may write. */
    folder: string;
    /** What the server calls that folder. */
    remotePath: string;
    /** Resolves once the server has closed the logins that are open. FTP needs `impatient`. */
    closeIdleLogins(): Promise<void>;
    restart(): Promise<void>;
    stop(): Promise<void>;
}

async function behindRelay<Server extends { port: number; restart(): Promise<void>; stop(): Promise<void> }>(
    server: Server,
) {
    const relay = await startRelay(server.port);
    const stop = async (): Promise<void> => void (await Promise.all([relay.stop(), server.stop()]));
    return { ...server, port: relay.port, relay, closeIdleLogins: () => server.restart(), stop };
}

async function startSftp() {
    const server = await behindRelay(await startOpenSsh());
    return { ...server, type: 'SFTP' as const, folder: server.home, remotePath: server.home };
}

async function startFtp(type: 'FTP' | 'FTPS', { impatient = false } = {}) {
    const tls = type === 'FTPS' ? 'explicit' : 'none';
    const server = await startVsftpd({ relayed: true, tls, idleSeconds: impatient ? 1 : undefined });
    async function closeIdleLogins(): Promise<void> {
        const { relay } = server;
        const { connections } = relay;
        while (relay.openConnections > 0 && relay.connections === connections) await sleep(10);
    }
    return { ...server, type, folder: server.home, remotePath: server.home, closeIdleLogins };
}

/** Windows 11 requires signing, too. */
async function startSmb() {
    const server = await behindRelay(await startSamba({ requireSigning: true }));
    return { ...server, type: 'SMB' as const, remotePath: `/${server.share}` };
}

/** An `impatient` FTP server closes a login after one idle second. */
export const FILE_SERVERS = {
    SFTP: startSftp,
    FTP: (options?: { impatient?: boolean }) => startFtp('FTP', options),
    FTPS: (options?: { impatient?: boolean }) => startFtp('FTPS', options),
    SMB: startSmb,
};

/** The address of a file or folder within the server's folder, as the command line takes it. */
export function fileUrl({ type, username, host, port, remotePath }: FileServer, name = ''): string {
    const path = `${remotePath}/${name}`.split('/').map(encodeURIComponent).join('/');
    return `${type.toLowerCase()}://${username}@${host}:${port}${path}`;
}
