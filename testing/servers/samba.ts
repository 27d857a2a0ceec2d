import { execFile } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import { promisify } from 'node:util';
import { type Account, type AccountOptions, writeLines } from './account';
import { Machine } from './machine';
import { libraryFolder, programsRoot } from './programs';
import { freePort, HOST } from './sshServer';

export interface SambaOptions extends Pick<AccountOptions, 'setUp'> {
    /** The highest dialect on offer; 3.1.1 unless given. NT1 is SMB1. */
    highestDialect?: 'NT1' | 'SMB2_02' | 'SMB2_10' | 'SMB3_00' | 'SMB3_02' | 'SMB3_11';
    requireSigning?: boolean;
    requireEncryption?: 'server' | 'share';
    /** The name that the server's accounts belong to. Samba looks up any other domain's users among them too. */
    domain?: string;
    /** Lets an unknown user in as a guest. */
    guests?: boolean;
    /** Closes connections that have no file open. Samba counts no finer: `restart` closes them at once. */
    idleMinutes?: number;
    /** Lines of smb.conf's global section, which win over the defaults. Settings of a share work there too. */
    config?: string[];
}

export interface Samba extends Account {
    host: string;
    port: number;
    share: string;
    /** Where the share lies on disk. Files that a test puts there are root's until `chownSync`. */
    folder: string;
    log(): string;
    /** Runs smbclient's commands on the share, through a relay's port if given, and returns what it printed. */
    smbclient(commands: string, port?: number): Promise<string>;
    /** Ends all connections, and listens again on the same port. */
    restart(): Promise<void>;
    stop(): Promise<void>;
}

const SHARE = 'share';

export async function startSamba(options: SambaOptions = {}): Promise<Samba> {
    const env = sambaEnv();
    const machine = new Machine(options);
    const { username, password, home } = machine.account;
    const port = await freePort();
    const folder = `${home}/${SHARE}`;
    const configFile = machine.path('smb.conf');
    for (const each of [folder, machine.path('samba')]) mkdirSync(each);
    writeLines(configFile, configOf(options, machine, port, folder));
    writeLines(machine.path('samba.sh'), [
        ...Object.entries(env).map(([name, value]) => `export ${name}='${value}'`),
        `printf '%s\\n' ${password} ${password} | pdbedit -s '${configFile}' -a -t -u ${username}`,
        `exec smbd -F --debug-stdout -s '${configFile}' -l '${machine.path('samba')}' >&2`,
    ]);

    const restart = (): Promise<void> =>
        machine.serve(['sh', '-e', machine.path('samba.sh')], 'waiting for connections');
    await restart().catch(async (error: unknown) => {
        await machine.stop();
        throw error;
    });
    const smbclient: Samba['smbclient'] = async (commands, through = port) => {
        const login = [`//${HOST}/${SHARE}`, '-p', `${through}`, '-U', `${username}%${password}`];
        const args = ['-s', configFile, '-d', '0', ...login, '-c', commands];
        return (await promisify(execFile)('smbclient', args, { env })).stdout;
    };
    const server = { ...machine.account, host: HOST, port, share: SHARE, folder, smbclient, restart };
    return { ...server, log: () => machine.log(), stop: () => machine.stop() };
}

/** Samba has a tree of its own, since it brings Python and dozens of libraries that no other server should load. */
export function sambaEnv(): Record<string, string> {
    const root = programsRoot(['samba', 'smbclient']);
    return {
        PATH: `${root}/usr/bin:${root}/usr/sbin:/usr/bin:/usr/sbin`,
        LD_LIBRARY_PATH: `${root}${libraryFolder()}:${root}${libraryFolder()}/samba`,
    };
}

function configOf(options: SambaOptions, machine: Machine, port: number, folder: string): string[] {
    const { highestDialect = 'SMB3_11', requireEncryption, domain = 'SERVER', guests } = options;
    const stateFolders = ['private dir', 'lock directory', 'state directory', 'cache directory', 'pid directory'];
    return [
        '[global]',
        'server role = standalone server',
        `interfaces = ${HOST}`,
        'bind interfaces only = yes',
        `smb ports = ${port}`,
        'disable netbios = yes',
        'multicast dns register = no',
        ...stateFolders.map((name) => `${name} = ${machine.path('samba')}`),
        `ncalrpc dir = ${machine.path('samba/ncalrpc')}`,
        'log level = 2',
        'load printers = no',
        'disable spoolss = yes',
        'printcap name = /dev/null',
        `netbios name = ${domain}`,
        `server min protocol = ${highestDialect === 'NT1' ? 'NT1' : 'SMB2_02'}`,
        `server max protocol = ${highestDialect}`,
        `server signing = ${options.requireSigning ? 'mandatory' : 'default'}`,
        `deadtime = ${options.idleMinutes ?? 0}`,
        `guest account = ${machine.account.username}`,
        ...(guests ? ['map to guest = bad user', 'guest ok = yes'] : []),
        ...(requireEncryption === 'server' ? ['server smb encrypt = required'] : []),
        ...(options.config ?? []),
        `[${SHARE}]`,
        `path = ${folder}`,
        'read only = no',
        ...(requireEncryption === 'share' ? ['server smb encrypt = required'] : []),
    ];
}
