import { runProgram } from './programs';
import { HOST, type SshServer, type SshServerOptions, startSshServer } from './sshServer';

export interface DropbearOptions extends Omit<SshServerOptions, 'expiredPassword'> {
    /** More arguments for the command line. */
    args?: string[];
}

export function startDropbear(options: DropbearOptions = {}): Promise<SshServer> {
    return startSshServer(options, async (machine, port, hostKeyFiles) => {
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
