import { Failure, messageOf } from '../failure';
import { tidyPath } from '../sources/paths';
import { addressSchema, checked, type ConnectionType, type ServerAddress, SSH_PORT } from './connection';

/** The parts that an address names. */
export type PartialAddress = Pick<ServerAddress, 'host'> & Partial<ServerAddress>;

/** What an `ssh://` or `sftp://` address names. */
export interface ServerUrl<Address = ServerAddress> {
    type: ConnectionType;
    server: Address;
    /** Absolute and tidy. Only `sftp://` has one. */
    path?: string;
}

const SERVER_URL = /^(ssh|sftp):\/\/([^/]*)(.*)$/is;

export function isServerUrl(text: string): boolean {
    return SERVER_URL.test(text);
}

function typeOf(url: string): ConnectionType {
    return /^sftp/i.test(url) ? 'SFTP' : 'SSH';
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

function unescaped(text: string): string {
    try {
        return decodeURIComponent(text);
    } catch {
        throw new Failure('invalid-input', 'Write a percent sign as %25.');
    }
}

/** The server's parts are not checked. */
export function splitUrl(url: string): ServerUrl<PartialAddress> {
    const type = typeOf(url);
    const [, , authority = '', tail = ''] = SERVER_URL.exec(url) ?? [];
    if (type === 'SSH' && tail.length > 1) throw new Failure('invalid-input', 'Nothing may follow the host and port.');
    const { host, username, ...rest } = splitAuthority(authority);
    // Parameters, such as a fingerprint, may follow the user name after a semicolon.
    const user = username && { username: unescaped(username.replace(/;.*/s, '')) };
    const path = type === 'SFTP' && unescaped(tail);
    if (path && path.includes('\0')) throw new Failure('invalid-input', 'A path cannot contain a null character.');
    return { type, server: { ...rest, ...user, host: unescaped(host) }, ...(path && { path: tidyPath(path) }) };
}

/** Reads `[user@]host[:port]`, or the same in an address with a scheme. The parts are not checked. */
export function splitAddress(text: string): PartialAddress {
    return isServerUrl(text) ? splitUrl(text).server : splitAuthority(text);
}

/** Its errors never quote the address, which may hold a password. */
export function parseServerUrl(url: string): ServerUrl {
    try {
        const { server, ...rest } = splitUrl(url);
        return { ...rest, server: checked(addressSchema, { port: SSH_PORT, username: '', ...server }) };
    } catch (error) {
        const form = typeOf(url) === 'SSH' ? 'ssh://user@host[:port]' : 'sftp://user@host[:port]/path';
        throw new Failure('invalid-input', `Cannot open this address as ${form}. ${messageOf(error)}`);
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
