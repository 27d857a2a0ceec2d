import { createQueue } from '../../async/queue';
import { accountLabel } from '../../connections/address';
import { Failure } from '../../failure';
import type { Links, LinkStatus } from '../../ssh/link';
import { HeldLink, PATIENCE_MS } from '../remote/heldLink';
import type { ServerTools } from '../remote/server';
import { finishWrites, repairFiles } from '../repair';
import type { Place, Site } from '../site';
import { type FileLogin, PROBE_MS } from './fileLogin';

const REPAIR_AGAIN_MS = 15_000;

export interface FileServerTools extends Pick<ServerTools, 'sha256' | 'randomId' | 'journalOf' | 'onReachable'> {
    fileLinks: Links<FileLogin>;
}

/** The files of one FTP, FTPS or SMB connection, across its logins. */
export class FileServerPlace implements Place {
    readonly link: HeldLink<FileLogin>;
    private readonly saves = createQueue();
    private current: { login: FileLogin; site: Promise<Site> } | null = null;

    constructor(
        private readonly connectionId: string,
        private readonly tools: FileServerTools,
    ) {
        this.link = new HeldLink(connectionId, tools.fileLinks, (status) => this.follow(status));
    }

    async use<T>(sudo: boolean, work: (site: Site) => Promise<T>): Promise<T> {
        if (sudo) throw new Failure('permission-denied', 'Only an SSH or SFTP connection can use sudo.');
        const run = async (login: FileLogin): Promise<T> => {
            if (this.current?.login !== login) throw new Failure('unreachable', 'The connection was lost.');
            const { site } = this.current;
            return login.run(async () => work(await site));
        };
        return this.link.withLogin(async (login) =>
            (await login.isAlive()) ? run(login) : this.link.withLogin(run, PATIENCE_MS - PROBE_MS),
        );
    }

    private follow(status: LinkStatus<FileLogin>): void {
        const login = status.state === 'up' ? status.remote : undefined;
        if (login === this.current?.login) return;
        const current = (this.current = login ? { login, site: this.repaired(login) } : null);
        void current?.site.then(() => this.current === current && this.tools.onReachable(this.connectionId));
    }

    private async repaired(login: FileLogin): Promise<Site> {
        const { sha256, randomId, journalOf } = this.tools;
        // A repair sends a file's text, which must not follow a connection that was edited to lead elsewhere.
        const journal = journalOf({ connectionId: this.connectionId, server: accountLabel(login.server) });
        const site = { source: login.session, journal, sha256, randomId, isRemote: true, saves: this.saves };
        if ((await journal.notes()).length > 0) await login.run(() => repairFiles(site));
        await this.repairLater(login, site);
        return site;
    }

    /** A server that did not hear of a cut keeps that session's lock for minutes. */
    private async repairLater(login: FileLogin, site: Site): Promise<void> {
        if (!(await site.journal.notes()).some(({ kind }) => kind === 'overwrite')) return;
        setTimeout(() => {
            if (this.current?.login !== login) return;
            void site.saves.run(() => login.run(() => finishWrites(site)).then(() => this.repairLater(login, site)));
        }, REPAIR_AGAIN_MS);
    }
}
