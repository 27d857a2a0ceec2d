import { createHmac } from 'node:crypto';
import { writeLines, writeSshdAuthentication } from './account';

// The secret of RFC 6238's examples, as text and in base 32.
const SECRET = '12345678901234567890';
const SECRET_BASE32 = 'GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ';

/** Has PAM ask for `Verification code: `, as servers with an authenticator app do. */
export function requireCode(folder: string, afterPassword: boolean): void {
    const secretFile = `${folder}/root/authenticator`;
    writeLines(secretFile, [SECRET_BASE32, '" TOTP_AUTH', '" WINDOW_SIZE 21'], 0o400);
    writeSshdAuthentication(folder, [
        ...(afterPassword ? ['auth requisite pam_unix.so nodelay'] : []),
        `auth required pam_google_authenticator.so user=root secret=${secretFile}`,
    ]);
}

export function currentCode(): string {
    const step = Buffer.alloc(8);
    step.writeUInt32BE(Math.floor(Date.now() / 30_000), 4);
    const digest = createHmac('sha1', SECRET).update(step).digest();
    const number = digest.readUInt32BE(digest.readUInt8(19) & 0xf) & 0x7fffffff;
    return String(number % 1e6).padStart(6, '0');
}
