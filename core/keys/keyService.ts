/** The public half of a key whose private half is in secure storage. */
export interface KeyInfo {
    id: string;
    name: string;
    /** As in `ssh-ed25519`. */
    type: string;
    /** As OpenSSH prints it: `SHA256:…`. */
    fingerprint: string;
    /** A line for `authorized_keys`. */
    publicKey: string;
}

export interface KeyService {
    generate(name: string): Promise<KeyInfo>;
}

/** An unencrypted private key in OpenSSH's format, or why there is none yet. */
export type OpenedKey = { privateKey: string } | 'needs-passphrase' | 'wrong-passphrase';

/** How a login gets its key. Both reject with a message for the user if the key is gone or unreadable. */
export interface KeyRing {
    privateKey(keyId: string): Promise<string>;
    openKeyFile(path: string, passphrase?: string): Promise<OpenedKey>;
}
