import { writeLines } from './account';
import { Machine } from './machine';
import { libraryFolder, programsRoot } from './programs';
import { freePort, HOST } from './sshServer';
import { type FtpServer, untilListening } from './vsftpd';

export const proftpdRoot = (): string => programsRoot(['proftpd-core']);

/** Plain FTP with MLSD, which vsftpd lacks. Needs root. */
export async function startProftpd(): Promise<FtpServer> {
    const [root, port, machine] = [proftpdRoot(), await freePort(), new Machine({})];
    writeLines(machine.path('proftpd.conf'), [
        ...[`DefaultAddress ${HOST}`, `Port ${port}`, 'SocketBindTight on', 'UseIPv6 off', 'UseReverseDNS off'],
        ...['User nobody', 'Group nogroup', 'AuthOrder mod_auth_unix.c', 'AllowOverwrite on', 'Umask 022'],
        ...['ScoreboardFile off', 'DelayEngine off', 'WtmpLog off', `PidFile ${machine.path('proftpd.pid')}`],
    ]);
    const environment = ['env', `LD_LIBRARY_PATH=${root}${libraryFolder()}`, `PATH=${root}/usr/sbin:/usr/sbin`];
    await machine.serve([...environment, 'proftpd', '-n', '-c', machine.path('proftpd.conf')], 'STARTUP');
    // It logs that line before it listens.
    await untilListening(machine, HOST, port);
    return { ...machine.account, host: HOST, port, stop: () => machine.stop() };
}
