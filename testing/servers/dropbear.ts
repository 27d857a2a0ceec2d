import { canSwitchUsers } from './machine';
import { runProgram } from './programs';
import { HOST, type SshServer, type SshServerOptions, startSshServer } from './sshServer';

export interface DropbearOptions extends Omit<SshServerOptions, 'expiredPassword'> {
    /** More arguments for the command line. */
    args?: string[];
}

/** As on a router, it has no SFTP. */
export function startDropbear(options: DropbearOptions = {}): Promise<SshServer> {
    // Root's machine has OpenSSH's helper where Dropbear looks for one.
    const setUp = canSwitchUsers ? ['rm -f /usr/lib/sftp-server', ...(options.setUp ?? [])] : options.setUp;
    return startSshServer({ ...options, setUp }, async (machine, port, hostKeyFiles) => {
        const keys = hostKeyFiles.flatMap((file) => {
            runProgram('dropbearconvert', 'openssh', 'dropbear', file, `${file}.dropbear`);
            return ['-r', `${file}.dropbear`];
        });
        // Stay in the foreground, log to standard error, pass the environment on, show no message of the day.
        const flags = ['-F', '-E', '-e', '-m', '-P', machine.path('dropbear.pid'), ...(options.args ?? [])];
        const command = [machine.program('/usr/sbin/dropbear'), ...flags, ...keys, '-p', `${HOST}:${port}`];
        await machine.serve(command, 'Not backgrounding');
    });
}
