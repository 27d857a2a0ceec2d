import { Failure, isFailure } from '../../failure';
import type { Platform } from '../../platform';
import { createQueue } from '../../queue';
import type { Link, Links, LinkStatus } from '../../ssh/link';
import type { Timer } from '../../ssh/timing';
import type { Journal, Scope } from '../journal';
import type { RemoteFs } from '../remoteFs';
import { repairFiles } from '../repair';
import type { AskSudoPassword } from '../serverCommands';
import type { Place, Site } from '../site';
import { type LoginSources, openLoginSources } from './loginSources';

/** How long a login outlasts the last use of its files. */
const IDLE_MS = 2 * 60 * 1000;
/** Under the 15 s within which a save must tell that it cannot reach the server. */
const LOGIN_MS = 14_000;

export interface ServerTools extends Pick<Platform, 'sha256' | 'randomId'> {
    links: Links;
    journalOf(scope: Scope): Journal;
    askSudoPassword(connectionId: string): AskSudoPassword;
    /** The same login, for which idle file sessions make room. */
    pushy(remote: RemoteFs): RemoteFs;
    onReachable(connectionId: string): void;
}

/** What keeps a share in the login, besides calls under way. */
type Hold = 'tabs' | 'terminal' | 'recent use';

interface Login {
    remote: RemoteFs;
    sources: LoginSources;
    plain: Promise<Site>;
    /** Repaired at its first use, since sudo may ask for a password. */
    underSudo?: Promise<Site>;
}

/** The files of one connection, across its logins. */
export class Server implements Place {
    private readonly saves = createQueue();
    private readonly holds = new Set<Hold>();
    private link: Link | null = null;
    private login: Login | null = null;
    private calls = 0;
    private idleTimer: Timer;

    constructor(
        private readonly connectionId: string,
        private readonly tools: ServerTools,
    ) {}

    use<T>(sudo: boolean, work: (site: Site) => Promise<T>): Promise<T> {
        return this.withLogin(async (remote) => {
            const login = this.login;
            if (login?.remote !== remote) throw new Failure('unreachable', 'The connection was lost.');
            return work(await (sudo ? this.underSudo(login) : login.plain));
        });
    }

    /** Logs in if need be, and keeps the login until `work` has ended. */
    async withLogin<T>(work: (remote: RemoteFs) => Promise<T>): Promise<T> {
        this.calls++;
        try {
            return await work(await this.connect(this.share()));
        } finally {
            this.calls--;
            clearTimeout(this.idleTimer);
            this.idleTimer = setTimeout(() => this.setHold('recent use', false), IDLE_MS);
            this.setHold('recent use', true);
        }
    }

    isUp(): boolean {
        if (this.link) return this.link.status.state === 'up';
        const link = this.tools.links.share(this.connectionId);
        const { state } = link.status;
        link.release();
        return state === 'up';
    }

    setHold(hold: Hold, isHeld: boolean): void {
        if (isHeld) this.holds.add(hold);
        else this.holds.delete(hold);
        if (isHeld) this.share();
        else if (this.holds.size === 0 && this.calls === 0) this.release();
    }

    makeRoom(remote: RemoteFs): boolean {
        return this.login?.remote === remote && this.login.sources.makeRoom();
    }

    private share(): Link {
        if (this.link) return this.link;
        const link = (this.link = this.tools.links.share(this.connectionId));
        link.onStatus((status) => this.follow(status));
        this.follow(link.status);
        return link;
    }

    private release(): void {
        this.follow({ state: 'stopped', reason: 'The connection was closed.' });
        this.link?.release();
        this.link = null;
    }

    /** A login that asks the user something, or that someone else began, keeps to its own time limits. */
    private connect(link: Link): Promise<RemoteFs> {
        const { links } = this.tools;
        if (link.status.state === 'up' || link.status.state === 'connecting') return link.connect();
        const turn = links.promptTurn();
        return new Promise((resolve, reject) => {
            const timer = setTimeout(() => {
                if (links.promptTurn() === turn) reject(new Failure('unreachable', 'The server did not answer.'));
            }, LOGIN_MS);
            void link
                .connect()
                .then(resolve, reject)
                .finally(() => clearTimeout(timer));
        });
    }

    private follow(status: LinkStatus): void {
        if (status.state === 'up' && status.remote === this.login?.remote) return;
        const reason = 'reason' in status ? status.reason : 'The connection was lost.';
        this.login?.sources.close(new Failure('unreachable', reason));
        this.login = null;
        if (status.state !== 'up') return;

        const { remote } = status;
        const { tools, connectionId } = this;
        const sources = openLoginSources(remote, tools.pushy(remote), tools.askSudoPassword(connectionId));
        const login = (this.login = { remote, sources, plain: this.repaired(sources, false) });
        // A turn later, so that terminals on the same login ask for their sessions first.
        setTimeout(() => this.login === login && sources.warm());
        void login.plain.then(() => this.login === login && tools.onReachable(connectionId));
    }

    private underSudo(login: Login): Promise<Site> {
        return (login.underSudo ??= login.sources
            .openSudo()
            .then(() => this.repaired(login.sources, true))
            .catch((error: unknown) => {
                login.underSudo = undefined;
                // As a refusal, it tells a save that nothing can have been written.
                throw isFailure(error, 'other') ? new Failure('permission-denied', error.message) : error;
            }));
    }

    private async repaired(sources: LoginSources, sudo: boolean): Promise<Site> {
        const { sha256, randomId, journalOf } = this.tools;
        const source = sudo ? sources.underSudo : sources.plain;
        const journal = journalOf({ connectionId: this.connectionId, sudo });
        const site = { source, journal, sha256, randomId, isRemote: true, saves: this.saves };
        await repairFiles(site);
        return site;
    }
}
