import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

function withKeyFile<T>(use: (file: string) => T): T {
    const folder = mkdtempSync(join(tmpdir(), 'key-'));
    try {
        return use(join(folder, 'key'));
    } finally {
        rmSync(folder, { recursive: true });
    }
}

const run = (tool: string, args: string[], input?: string) =>
    execFileSync(tool, args, { encoding: 'utf8', input, stdio: 'pipe' });

/** A new key from `ssh-keygen`, with its public line and fingerprint as that tool gives them. */
export function sshKeygen(options = '-t ed25519', passphrase = '') {
    return withKeyFile((file) => {
        run('ssh-keygen', ['-q', '-a', '2', '-C', 'me@laptop', ...options.split(' '), '-N', passphrase, '-f', file]);
        return {
            text: readFileSync(file, 'utf8'),
            publicKey: readFileSync(`${file}.pub`, 'utf8').trim(),
            fingerprint: run('ssh-keygen', ['-l', '-f', `${file}.pub`]).split(' ')[1],
        };
    });
}

export function openssl(command: string, input?: string, passphrase?: string) {
    return run('openssl', [...command.split(' '), ...(passphrase ? ['-passout', `pass:${passphrase}`] : [])], input);
}

/** The public line that `ssh-keygen` finds in a private key. */
export function publicHalf(text: string, passphrase = '') {
    return withKeyFile((file) => {
        writeFileSync(file, text, { mode: 0o600 });
        return run('ssh-keygen', ['-y', '-P', passphrase, '-f', file]).trim();
    });
}
