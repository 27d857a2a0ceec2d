import type { ConnectionBook } from '../connections/connectionService';
import type { Publish } from '../serversState';
import type { Attempt } from './attempt';
import type { CredentialSources } from './credentials';
import { type Jump, logIn, type LoginTools } from './logIn';
import { type Route, savedPassword } from './route';
import type { Session } from './session';
import { SharedLogin } from './sharedLogin';

/** The logins in use, one for each route. */
export class LoginPool {
    private readonly logins = new Map<string, SharedLogin>();
    /** Outlives the logins, so that opening another terminal does not try a refused password again. */
    private readonly refused = new Map<string, Set<string>>();
    private openLinks = 0;

    constructor(
        private readonly tools: LoginTools,
        private readonly book: ConnectionBook,
        private readonly publish: Publish,
    ) {}

    /** The caller must hold it at once. */
    loginFor(route: Route): SharedLogin {
        const existing = this.logins.get(route.key);
        if (existing) return existing;
        const releaseJump = this.holdJump(route);
        const login = new SharedLogin(route, {
            timing: this.tools.timing,
            logIn: (current, attempt, memory) => this.logIn(current, attempt, { memory }),
            onStatus: () => this.count(),
            onEnd: () => {
                this.logins.delete(route.key);
                releaseJump();
                this.count();
            },
        });
        this.logins.set(route.key, login);
        return login;
    }

    /** Logs in and out again, apart from any login in use. Jump hosts are shared as usual. */
    async tryOut(route: Route, attempt: Attempt, password: string | undefined): Promise<void> {
        const saved = savedPassword(this.book, route);
        const given = (password ?? (await saved?.get())) || undefined;
        const releaseJump = this.holdJump(route);
        try {
            const sources = { memory: {}, given, saved: password === undefined ? saved : null };
            (await this.logIn(route, attempt, sources)).transport.logOut();
        } finally {
            releaseJump();
        }
    }

    check(): void {
        for (const login of this.logins.values()) login.check();
    }

    private holdJump({ jump }: Route): () => void {
        return jump ? this.loginFor(jump).hold(() => {}) : () => {};
    }

    private logIn(
        route: Route,
        attempt: Attempt,
        sources: Pick<CredentialSources, 'memory'> & Partial<CredentialSources>,
    ): Promise<Session> {
        const { form, key, jump } = route;
        const refused = this.refused.get(key) ?? new Set();
        this.refused.set(key, refused);
        const saved = savedPassword(this.book, route);
        const through: Jump | undefined = jump ? ({ mayAsk }) => this.loginFor(jump).connect(jump, mayAsk) : undefined;
        return logIn(this.tools, attempt, { form, refused, saved, ...sources }, through);
    }

    private count(): void {
        const open = [...this.logins.values()].filter(({ status }) => ['up', 'retrying'].includes(status.state));
        if (open.length !== this.openLinks) this.publish({ openLinks: (this.openLinks = open.length) });
    }
}
