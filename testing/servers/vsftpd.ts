import { randomInt, X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, readFileSync } from 'node:fs';
import { connect } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { type Account, type AccountOptions, writeLines } from './account';
import { canSwitchUsers, Machine } from './machine';
import { libraryFolder, programsRoot, runProgram } from './programs';
import { Relay } from './relay';
import { freePort, HOST } from './sshServer';

/** Where a relayed server listens, so that the relay can take the same passive ports at `HOST`. */
const BEHIND_RELAY = '127.0.0.2';
const PASSIVE_PORTS = 24;

export interface VsftpdOptions extends Pick<AccountOptions, 'setUp'> {
    /** With TLS, the server refuses clear text and demands session reuse. Its certificate is self-signed. */
    tls?: 'none' | 'explicit' | 'implicit';
    /** Closes a control connection that has been idle this long. */
    idleSeconds?: number;
    /** Puts the control connection and every data connection behind `server.relay`. */
    relayed?: boolean;
    /** Lines of vsftpd.conf, which win over the defaults. */
    config?: string[];
}

export interface FtpServer extends Account {
    host: string;
    /** The relay's, if there is one. */
    port: number;
    stop(): Promise<void>;
}

/** There is no chroot, so `home` has the same path inside and out. Without root the user is `ftp`, who cannot chmod. */
export interface Vsftpd extends FtpServer {
    /** Of the certificate: its SHA-256 as `AB:CD:…`. */
    readonly fingerprint: string;
    certificateFile: string;
    /** Every command and reply so far, without passwords. */
    log(): string;
    /** Ends all connections, and listens again on the same port. */
    restart(options?: { certificate?: 'new' }): Promise<void>;
}

export const vsftpdRoot = (): string => programsRoot(['vsftpd', 'openssl']);

export async function startVsftpd(options: VsftpdOptions & { relayed: true }): Promise<Vsftpd & { relay: Relay }>;
export async function startVsftpd(options?: VsftpdOptions): Promise<Vsftpd & { relay?: Relay }>;
export async function startVsftpd(options: VsftpdOptions = {}): Promise<Vsftpd & { relay?: Relay }> {
    const machine = new Machine({ setUp: options.setUp });
    const [certificateFile, logFile] = [machine.path('cert.pem'), machine.path('vsftpd.log')];
    const [address, port] = [options.relayed ? BEHIND_RELAY : HOST, await freePort()];
    const relayed = options.relayed ? await startMirror(port) : undefined;
    writeLines(machine.path('vsftpd.conf'), [
        ...['listen=YES', `listen_address=${address}`, `listen_port=${port}`, 'background=NO', 'write_enable=YES'],
        ...['seccomp_sandbox=NO', 'isolate=NO', 'isolate_network=NO', 'delay_failed_login=0', 'max_per_ip=0'],
        ...['xferlog_enable=YES', 'log_ftp_protocol=YES', `vsftpd_log_file=${logFile}`],
        `idle_session_timeout=${options.idleSeconds ?? 300}`,
        ...(relayed ? [`pasv_min_port=${relayed.ports[0]}`, `pasv_max_port=${relayed.ports.at(-1)}`] : []),
        ...(canSwitchUsers ? namedLogin(machine) : anonymousLogin(machine)),
        ...encryption(machine, options),
        ...(options.config ?? []),
    ]);

    async function restart({ certificate }: { certificate?: 'new' } = {}): Promise<void> {
        if (certificate || (!existsSync(certificateFile) && (options.tls ?? 'none') !== 'none')) certify(machine);
        // vsftpd says nothing once it listens, and complains to its standard input.
        const script = `echo starting >&2; LD_LIBRARY_PATH=${vsftpdRoot()}${libraryFolder()} exec "$@" 0>&2`;
        const command = [fetched('/usr/sbin/vsftpd'), machine.path('vsftpd.conf')];
        await machine.serve(['sh', '-c', script, 'sh', ...command], 'starting');
        await untilListening(machine, address, port);
    }
    const stop = async (): Promise<void> => void (await Promise.all([relayed?.relay.stop(), machine.stop()]));

    await restart().catch(async (error: unknown) => {
        await stop();
        throw error;
    });
    return {
        ...machine.account,
        ...(canSwitchUsers ? {} : { username: 'ftp' }),
        host: HOST,
        port: relayed?.relay.port ?? port,
        relay: relayed?.relay,
        certificateFile,
        get fingerprint() {
            return existsSync(certificateFile) ? new X509Certificate(readFileSync(certificateFile)).fingerprint256 : '';
        },
        log: () => (existsSync(logFile) ? readFileSync(logFile, 'utf8') : ''),
        restart,
        stop,
    };
}

function fetched(program: string): string {
    return existsSync(vsftpdRoot() + program) ? vsftpdRoot() + program : program;
}

function namedLogin(machine: Machine): string[] {
    writeLines(machine.path('etc/pam.d/vsftpd'), ['auth required pam_unix.so nodelay', 'account required pam_unix.so']);
    return [
        ...['anonymous_enable=NO', 'local_enable=YES', 'local_umask=022'],
        ...['pam_service_name=vsftpd', 'secure_chroot_dir=/run/sshd'],
    ];
}

/** Only root can log a named user in, but the anonymous one can be given a password. */
function anonymousLogin(machine: Machine): string[] {
    writeLines(machine.path('passwords'), [machine.account.password]);
    return [
        ...['run_as_launching_user=YES', 'anonymous_enable=YES', `anon_root=${machine.account.home}`],
        `ftp_username=${machine.account.username}`,
        ...['secure_email_list_enable=YES', `email_password_file=${machine.path('passwords')}`],
        ...['anon_upload_enable=YES', 'anon_mkdir_write_enable=YES', 'anon_other_write_enable=YES'],
        ...['anon_world_readable_only=NO', 'anon_umask=022'],
    ];
}

function encryption(machine: Machine, { tls = 'none' }: VsftpdOptions): string[] {
    if (tls === 'none') return [];
    return [
        ...['ssl_enable=YES', `implicit_ssl=${tls === 'implicit' ? 'YES' : 'NO'}`],
        ...['allow_anon_ssl=YES', 'force_anon_logins_ssl=YES', 'force_anon_data_ssl=YES'],
        ...[`rsa_cert_file=${machine.path('cert.pem')}`, `rsa_private_key_file=${machine.path('key.pem')}`],
    ];
}

function certify(machine: Machine): void {
    runProgram(
        fetched('/usr/bin/openssl'),
        ...['req', '-x509', '-newkey', 'rsa:2048', '-nodes', '-days', '2', '-subj', '/CN=localhost'],
        ...['-addext', `subjectAltName=DNS:localhost,IP:${HOST}`],
        ...['-keyout', machine.path('key.pem'), '-out', machine.path('cert.pem')],
    );
}

/** Takes a run of free ports below those that the system hands out. */
async function startMirror(target: number): Promise<{ relay: Relay; ports: number[] }> {
    for (let tries = 0; ; tries++) {
        const first = randomInt(12_000, 32_000);
        const ports = Array.from({ length: PASSIVE_PORTS }, (_, index) => first + index);
        const relay = new Relay(target, { host: BEHIND_RELAY, ports });
        try {
            await relay.restore();
            return { relay, ports };
        } catch (error) {
            await relay.stop();
            if (tries === 20) throw error;
        }
    }
}

export async function untilListening(machine: Machine, host: string, port: number): Promise<void> {
    for (let tries = 0; !(await isListening(host, port)); tries++) {
        if (tries === 1000) throw new Error(`The server did not start:\n${machine.log()}`);
        await sleep(10);
    }
}

function isListening(host: string, port: number): Promise<boolean> {
    const socket = connect({ host, port });
    return once(socket, 'connect')
        .then(
            () => true,
            () => false,
        )
        .finally(() => socket.destroy());
}
