import type { RemoteFs } from '../sources/remoteFs';

export type LinkStatus =
    | { state: 'connecting' }
    | { state: 'up'; remote: RemoteFs }
    /** It was up, and is being retried with back-off. */
    | { state: 'retrying'; reason: string }
    /** Nothing more happens until `connect`: the first login failed, or a reconnect needs the user. */
    | { state: 'stopped'; reason: string };

/** A share in the one login to a server. The login ends shortly after its last share is released. */
export interface Link {
    readonly status: LinkStatus;
    onStatus(listener: (status: LinkStatus) => void): void;
    /** Resolves at once if the link is up to where the connection now leads. Otherwise logs in, asking as needed. */
    connect(): Promise<RemoteFs>;
    /** Stops waiting for a login, until the next `connect`. The login ends unless others share it. */
    cancel(): void;
    release(): void;
}

export interface Links {
    /** Does not connect. */
    share(connectionId: string): Link;
    /** Changes whenever a login's question to the user is asked or answered. */
    promptTurn(): number;
}
