import { Failure } from '../failure';
import { isConfidential, isLoopback } from '../http/confidential';

const COMPLETIONS = '/chat/completions';
const KEY_IN_QUERY = /[?&](api[-_]?key|key|(access_)?token)=/i;

const refusal = (message: string): Failure => new Failure('invalid-input', message);

/** The address of chat completions, from a host, a base address or the full one, as people paste them. */
export function parseEndpoint(pasted: string): URL {
    const text = pasted.replace(/[\s\u200b]/g, '');
    const hasScheme = /^[a-z]+:\//i.test(text);
    let url;
    try {
        url = new URL(hasScheme ? text : `https://${text}`);
        if (!hasScheme && isLoopback(url)) url = new URL(`http://${text}`);
    } catch {
        throw refusal('Enter an address, such as https://api.example.com/v1.');
    }
    if (!isConfidential(url)) {
        throw refusal('Use https://. Plain http:// is only for a server on this device.');
    }
    if (url.username || url.password || KEY_IN_QUERY.test(url.search)) {
        throw refusal('Take the key or password out of the address, and enter it as the AI key.');
    }
    const path = url.pathname.replace(/(?<!\/)\/+$/, '') || '/v1';
    return new URL(url.origin + (path.endsWith(COMPLETIONS) ? path : path + COMPLETIONS) + url.search);
}
