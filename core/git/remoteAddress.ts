import { Failure } from '../failure';
import { isConfidential } from '../http/confidential';
import type { GitCredentials } from './gitEngine';

const SSH = /^((git\+)?ssh:\/\/|[^/:@]+@[^/:]+:(?!\d+\/))/i;

/** Takes any name and password out of an address. No error repeats the address, which may hold them. */
export function parseRemote(
    address: string,
    given: GitCredentials | null,
): { url: string; credentials: GitCredentials | null } {
    const refusal = (message: string): Failure => new Failure('invalid-input', message);
    if (SSH.test(address.trim())) throw refusal('SSH addresses are not supported. Use the repository’s HTTPS address.');
    let url, pasted;
    try {
        url = new URL(address.trim());
        pasted = { username: decodeURIComponent(url.username), password: decodeURIComponent(url.password) };
    } catch {
        throw refusal('Enter an address such as https://example.com/team/project.git.');
    }
    if (!isConfidential(url)) {
        throw refusal('The address must start with https://, so that your password and files are encrypted.');
    }
    // A slash in a pasted password makes the rest of it read as the path.
    if (url.search || /[^/]@/.test(url.pathname)) {
        throw refusal('Enter the address without a query, password or token. Those have a field of their own.');
    }
    const username = given?.username || pasted.username;
    const password = given?.password || pasted.password;
    return {
        url: url.origin + url.pathname.replace(/(?<!\/)\/+$/, ''),
        credentials: username || password ? { username, password } : null,
    };
}
