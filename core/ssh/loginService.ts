import type { ServerAddress } from '../connections/connection';
import type { ConnectionDraft } from '../connections/connectionService';
import type { Certificate } from '../tls';

/** The `type` of a pinned TLS certificate. */
export const CERTIFICATE = 'TLS certificate';

export interface HostKey {
    /** As in `ssh-ed25519`, or `CERTIFICATE`. */
    type: string;
    /** As OpenSSH prints it, `SHA256:…`, or OpenSSL for a certificate. */
    fingerprint: string;
    /** For the user to judge. A pin does not keep it. */
    certificate?: Certificate;
}

/** A question that a login is waiting on. It waits without a time limit. */
export type LoginPrompt = { id: string; server: ServerAddress } & (
    | { kind: 'trust'; key: HostKey }
    /** The login is blocked already. Answering replaces the pin, and does not connect. */
    | { kind: 'changed-key'; pinned: HostKey[]; offered: HostKey }
    /** `refused`: the last one was wrong. `canRemember`: the connection is saved. */
    | { kind: 'password'; refused: boolean; canRemember: boolean }
    /** For sudo on a server that is logged in to. It is never stored. */
    | { kind: 'sudo'; refused: boolean }
    | { kind: 'passphrase'; keyFile: string; refused: boolean }
    /** The server's own questions, such as a one-time code or a new password. All of the text is the server's. */
    | { kind: 'questions'; instruction: string; questions: { text: string; secret: boolean }[] }
);

/** One value for each thing asked, and none for a key. */
export interface PromptAnswer {
    values: string[];
    remember?: boolean;
}

export type LoginStep = 'name' | 'connect' | 'handshake' | 'host-key' | 'login' | 'share';

/** `server` is the one that failed, which may be a jump host. */
export type TestResult = { ok: true } | { ok: false; server: ServerAddress; step: LoginStep; message: string };

export interface PinnedHost {
    host: string;
    port: number;
    keys: HostKey[];
}

export interface LoginService {
    /** Null cancels the login. */
    answer(promptId: string, answer: PromptAnswer | null): Promise<void>;
    /** Logs in afresh with the form as it stands. It ends the earlier test of the same `asker`, and no other. */
    test(draft: ConnectionDraft, asker?: string): Promise<TestResult>;
    cancelTest(asker?: string): Promise<void>;
    pinnedHosts(): Promise<PinnedHost[]>;
    forgetHost(host: string, port: number): Promise<void>;
    /** Checks every link now, and retries those that are down: the app came to the front, or the network changed. */
    checkLinks(): Promise<void>;
}
