/** A connected socket as a Node-style duplex stream, which is what the protocol libraries take. */
export interface Socket {
    on(event: 'data', listener: (bytes: Uint8Array) => void): void;
    destroy(): void;
}

export interface Dialling {
    /** Rejects with an error whose `code` is Node's, such as `ENOTFOUND` or `ECONNREFUSED`, where the cause is known. */
    socket: Promise<Socket>;
    cancel(): void;
}

export interface Network {
    /** Opens a TCP connection with Nagle's delay off. The caller keeps the time limit. */
    dial(host: string, port: number): Dialling;
}
