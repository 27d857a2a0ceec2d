import { Failure, messageOf } from '../failure';
import { addressSchema, checked, type ServerAddress, SSH_PORT } from './connection';

/** The parts that an address names. */
export type PartialAddress = Pick<ServerAddress, 'host'> & Partial<ServerAddress>;

const SSH_SCHEME = /^ssh:\/\//i;

export function isSshUrl(text: string): boolean {
    return SSH_SCHEME.test(text);
}

/** NaN unless the text is all digits. */
export function parsePort(text: string): number {
    return /^\s*\d+\s*$/.test(text) ? Number(text) : NaN;
}

/** Splits `[user[:password]@]host[:port]` and leaves out the password. An IPv6 host needs brackets only before a port. */
function splitAuthority(text: string): PartialAddress {
    const at = text.lastIndexOf('@');
    const username = at < 0 ? '' : text.slice(0, at).replace(/:.*/s, '');
    const place = text.slice(at + 1);
    const [, host = place, port] = /^\[(.*)\](?::(.*))?$/.exec(place) ?? /^([^:]*):([^:]*)$/.exec(place) ?? [];
    return { host, ...(username && { username }), ...(port && { port: parsePort(port) }) };
}

function splitUrl(url: string): PartialAddress {
    const authority = url.replace(SSH_SCHEME, '').replace(/\/$/, '');
    if (/[/?#]/.test(authority)) throw new Failure('invalid-input', 'Nothing may follow the host and port.');
    const { host, username, ...rest } = splitAuthority(authority);
    try {
        // Parameters, such as a fingerprint, may follow the user name after a semicolon.
        const user = username && { username: decodeURIComponent(username.replace(/;.*/s, '')) };
        return { ...rest, ...user, host: decodeURIComponent(host) };
    } catch {
        throw new Failure('invalid-input', 'Write a percent sign as %25.');
    }
}

/** Reads `[user@]host[:port]`, or the same as an `ssh://` address. The parts are not checked. */
export function splitAddress(text: string): PartialAddress {
    return isSshUrl(text) ? splitUrl(text) : splitAuthority(text);
}

/** Its errors never quote the address, which may hold a password. */
export function parseSshUrl(url: string): ServerAddress {
    try {
        return checked(addressSchema, { port: SSH_PORT, username: '', ...splitUrl(url) });
    } catch (error) {
        throw new Failure('invalid-input', `Cannot open this address as ssh://user@host[:port]. ${messageOf(error)}`);
    }
}

/** Leaves out the usual port. */
export function hostLabel({ host, port }: Pick<ServerAddress, 'host' | 'port'>): string {
    if (port === SSH_PORT) return host;
    return host.includes(':') ? `[${host}]:${port}` : `${host}:${port}`;
}

export function addressLabel(address: ServerAddress): string {
    return `${address.username}@${hostLabel(address)}`;
}
