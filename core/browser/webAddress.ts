import { Failure } from '../failure';

// In `localhost:3000` the colon starts a port.
const SCHEME = /^[a-z][a-z\d+.-]*:(?!\d+(?:[/?#]|$))/i;
/** An IP address, a name with no dot, or one that only a private network knows. Few of these have certificates. */
const PRIVATE_HOST = /^[\d.]+$|^[^.]+$|\.(?:localhost|local|lan|test|internal|home\.arpa)$/;

/** Takes only http and https. A relative address needs a `base`. */
export function webUrl(address: string, base?: string): URL {
    let url: URL;
    try {
        url = new URL(address, base);
    } catch {
        throw new Failure('invalid-input', 'This is not a web address. Enter one such as example.com.');
    }
    if (!/^https?:$/.test(url.protocol)) {
        throw new Failure('invalid-input', `Only http and https addresses can be opened, not ${url.protocol}`);
    }
    if (url.username || url.password) {
        throw new Failure('invalid-input', 'An address cannot hold a user name or password.');
    }
    return url;
}

/** Completes what was typed in the address bar. */
export function typedAddress(typed: string): string {
    const text = typed.trim();
    if (SCHEME.test(text)) return webUrl(text).href;
    // Parsers would make a host of a path's first name, and some of words with spaces.
    const bare = /^(?:\/\/)?[^\s/\\?#]+(?:[/?#]|$)/.test(text) ? text.replace(/^\/\//, '') : '';
    const { hostname, port } = webUrl(`https://${bare}`);
    const secure = /^[^/?#]*:8?443(?:[/?#]|$)/.test(bare) || (port === '' && !PRIVATE_HOST.test(hostname));
    return webUrl(`${secure ? 'https' : 'http'}://${bare}`).href;
}
