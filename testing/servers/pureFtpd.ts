import { Machine } from './machine';
import { libraryFolder, programsRoot } from './programs';
import { freePort, HOST } from './sshServer';
import { type FtpServer, untilListening } from './vsftpd';

export const pureFtpdRoot = (): string => programsRoot(['pure-ftpd']);

/** Plain FTP as on many shared hosts. `options` are its command line's. Needs root. */
export async function startPureFtpd(options: string[] = []): Promise<FtpServer> {
    const [root, port, machine] = [pureFtpdRoot(), await freePort(), new Machine({})];
    const script = `echo starting >&2; LD_LIBRARY_PATH=${root}${libraryFolder()} exec "$@"`;
    const command = [`${root}/usr/sbin/pure-ftpd`, '-S', `${HOST},${port}`, '-l', 'unix', '-E', '-H', '-f', 'none'];
    await machine.serve(['sh', '-c', script, 'sh', ...command, ...options], 'starting');
    await untilListening(machine, HOST, port);
    return { ...machine.account, host: HOST, port, stop: () => machine.stop() };
}
