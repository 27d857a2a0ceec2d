import { once } from 'node:events';
import { existsSync, readFileSync, rmSync } from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import { type Account, type AccountOptions, writeLines } from './account';
import { Machine } from './machine';
import { runProgram } from './programs';

export const HOST = '127.0.0.1';

export type HostKeyType = 'ed25519' | 'ecdsa' | 'rsa';

export interface SshServerOptions extends AccountOptions {
    /** Ed25519 alone unless given. */
    hostKeys?: HostKeyType[];
}

/** `home` has the same path inside the server and out. Files that a test puts there are root's until `chownSync`. */
export interface SshServer extends Account {
    host: string;
    port: number;
    /** An Ed25519 private key without a passphrase, listed in `~/.ssh/authorized_keys`. */
    keyFile: string;
    /** Of the first host key, as `SHA256:…`. */
    readonly fingerprint: string;
    log(): string;
    /**
     * Ends all connections, but not tmux, and listens again on the same port. `hostKeys` lists the types to offer
     * from then on, each keeping the key that it had, or is 'new' to replace every key.
     */
    restart(options?: { hostKeys?: HostKeyType[] | 'new' }): Promise<void>;
    stop(): Promise<void>;
}

/** Starts one kind of server on a machine, given host keys in OpenSSH's format. */
type Serve = (machine: Machine, port: number, hostKeyFiles: string[]) => Promise<void>;

export async function startSshServer(options: SshServerOptions, serve: Serve): Promise<SshServer> {
    const machine = new Machine(options);
    const keyFile = ensureKey(machine.path('id_ed25519'), 'ed25519');
    const publicKey = readFileSync(`${keyFile}.pub`, 'utf8').trim();
    writeLines(`${machine.account.home}/.ssh/authorized_keys`, [publicKey], 0o600);

    const port = await freePort();
    const hostKeyFile = (type: HostKeyType): string => machine.path(`host_${type}`);
    let types = options.hostKeys ?? ['ed25519'];
    let fingerprint = '';
    const restart: SshServer['restart'] = async ({ hostKeys = types } = {}) => {
        if (hostKeys === 'new') for (const type of types) rmSync(hostKeyFile(type));
        else types = hostKeys;
        const files = types.map((type) => ensureKey(hostKeyFile(type), type));
        fingerprint = runProgram('ssh-keygen', '-lf', `${files[0]}.pub`).split(' ')[1]!;
        await serve(machine, port, files);
    };
    await restart().catch(async (error: unknown) => {
        await machine.stop();
        throw error;
    });
    return {
        ...machine.account,
        host: HOST,
        port,
        keyFile,
        get fingerprint() {
            return fingerprint;
        },
        log: () => machine.log(),
        restart,
        stop: () => machine.stop(),
    };
}

/** A loopback port on which nothing listens. */
export async function freePort(): Promise<number> {
    const server = createServer().listen(0, HOST);
    await once(server, 'listening');
    const { port } = server.address() as AddressInfo;
    await once(server.close(), 'close');
    return port;
}

function ensureKey(file: string, type: HostKeyType): string {
    const size = type === 'rsa' ? ['-b', '2048'] : [];
    if (!existsSync(file)) runProgram('ssh-keygen', '-q', '-t', type, ...size, '-N', '', '-C', 'test', '-f', file);
    return file;
}
