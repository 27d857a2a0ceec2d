import { writeLines } from './account';
import { canSwitchUsers } from './machine';
import { currentCode, requireCode } from './oneTimeCode';
import { HOST, type SshServer, type SshServerOptions, startSshServer } from './sshServer';

export interface OpenSshOptions extends SshServerOptions {
    /** Lines of sshd_config, which win over the defaults. */
    config?: string[];
    /** Asks for `server.code()` through keyboard-interactive. Needs root. */
    oneTimeCode?: 'alone' | 'afterPassword' | 'afterKey';
}

export interface OpenSsh extends SshServer {
    /** The one-time code, which is good for five minutes. */
    code(): string;
}

export async function startOpenSsh(options: OpenSshOptions = {}): Promise<OpenSsh> {
    const { config = [], oneTimeCode, expiredPassword } = options;
    if (oneTimeCode && !canSwitchUsers) throw new Error('Codes need root: skip this test unless canSwitchUsers.');
    const prompts = Boolean(oneTimeCode || expiredPassword);

    const server = await startSshServer(options, async (machine, port, hostKeyFiles) => {
        if (oneTimeCode) requireCode(machine.folder, oneTimeCode === 'afterPassword');
        const environment = Object.entries(machine.sessionEnv).map(([name, value]) => `"${name}=${value}"`);
        // sshd takes the first value of each keyword, and ends a Match block with its file.
        writeLines(machine.path('sshd_config.extra'), config);
        writeLines(machine.path('sshd_config'), [
            `Include ${machine.path('sshd_config.extra')}`,
            `ListenAddress ${HOST}:${port}`,
            ...hostKeyFiles.map((file) => `HostKey ${file}`),
            'PidFile none',
            'LogLevel VERBOSE',
            'StrictModes no',
            'PermitRootLogin no',
            'PrintMotd no',
            'PrintLastLog no',
            'AcceptEnv LANG LC_*',
            `SetEnv ${environment.join(' ')}`,
            `UsePAM ${canSwitchUsers ? 'yes' : 'no'}`,
            `PasswordAuthentication ${prompts ? 'no' : 'yes'}`,
            `KbdInteractiveAuthentication ${prompts ? 'yes' : 'no'}`,
            ...(oneTimeCode
                ? [`AuthenticationMethods ${oneTimeCode === 'afterKey' ? 'publickey,' : ''}keyboard-interactive`]
                : []),
            ...(config.some((line) => line.startsWith('Subsystem')) ? [] : ['Subsystem sftp internal-sftp']),
        ]);
        const command = [machine.program('/usr/sbin/sshd'), '-D', '-e', '-f', machine.path('sshd_config')];
        await machine.serve(command, 'Server listening on');
    });
    return Object.assign(server, { code: currentCode });
}
