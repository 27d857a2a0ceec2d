const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;

export const isLoopback = ({ hostname }: URL): boolean => LOOPBACK.test(hostname);

/** Whether a secret may be sent there: over HTTPS, or without leaving this device. */
export function isConfidential(url: URL): boolean {
    return url.protocol === 'https:' || (url.protocol === 'http:' && isLoopback(url));
}
