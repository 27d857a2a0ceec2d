// The parts of lemon-tls that we use. Its own types would bring all of Node's into the app.

export interface HandshakeMessage {
    type: string;
    random?: Uint8Array;
    extensions?: { type: number }[];
}

export interface Transport {
    write(bytes: Uint8Array): true;
    on(event: 'data' | 'error' | 'close', listener: (bytes: Uint8Array) => void): void;
}

export interface TlsSession {
    set_context(offers: {
        local_supported_groups: number[];
        local_supported_cipher_suites: number[];
        local_supported_signature_algorithms: number[];
        local_extensions: { type: 'PSK_KEY_EXCHANGE_MODES'; value: [1] }[];
    }): void;
    sendAlert(level: number, description: number): void;
    getPeerCertificate(): { cert: Uint8Array }[] | null;
    getNegotiationResult(): { version: number | null; group: number | null };
}

export interface TlsSocket {
    _getTLSSession(): TlsSession;
    /** Called with the content of each record of data. */
    push: (bytes: Uint8Array) => void;
    write(bytes: Uint8Array, encrypted: (error?: Error | null) => void): void;
    on(event: 'secureConnect', listener: () => void): void;
    on(event: 'session', listener: (session: Uint8Array) => void): void;
    /** Comes before the message is acted on. */
    on(event: 'handshakeMessage', listener: (type: string, raw: Uint8Array, message: HandshakeMessage) => void): void;
    on(event: 'error', listener: (error: Error) => void): void;
}

export function loadTls(): new (
    transport: Transport,
    options: { servername?: string; session?: Uint8Array; rejectUnauthorized: false },
) => TlsSocket;
