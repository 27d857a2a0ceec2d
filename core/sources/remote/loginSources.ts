import { Failure, isFailure, messageOf } from '../../failure';
import type { FileSource } from '../fileSource';
import type { RemoteFs } from '../remoteFs';
import type { AskSudoPassword } from '../serverCommands';
import { openSftpSource } from '../sftp/openSftpSource';
import { openShellSource } from '../shell/openShellSource';
import { type Route, routedSource, type Way } from './routedSource';
import { SourceSession } from './sourceSession';

/** A source that fails later than this has stalled rather than died, and another try would double the wait. */
const DIED_WITHIN_MS = 10_000;
const OTHER_WAY = { shell: 'sftp', sftp: 'shell' } as const;

export interface LoginSources {
    plain: FileSource;
    underSudo: FileSource;
    /** Rejects with why sudo cannot be used. */
    openSudo(): Promise<unknown>;
    /** Opens the shell and SFTP ahead of need. */
    warm(): void;
    /** Closes one session that is not in use. False if there is none. */
    makeRoom(): boolean;
    /** Later calls reject with this. */
    close(reason: Failure): void;
}

/** The ways to the files of one login. `pushy` is the same login, but has others make room for its sessions. */
export function openLoginSources(remote: RemoteFs, pushy: RemoteFs, askSudoPassword: AskSudoPassword): LoginSources {
    const sessions = {
        sftp: new SourceSession(() => openSftpSource(remote)),
        shell: new SourceSession(() => openShellSource(remote)),
        sudo: new SourceSession(() => openShellSource(pushy, { askSudoPassword })),
    };
    let closed: Failure | null = null;

    async function choose(preferred: Way): Promise<SourceSession> {
        const candidates = [sessions[preferred], sessions[OTHER_WAY[preferred]]];
        // What was refused is asked for again only when nothing else is left.
        const untried = candidates.filter(({ refusal }) => !refusal);
        for (const session of [...untried, ...candidates.filter(({ refusal }) => refusal)]) {
            if (closed) throw closed;
            if (await session.open().catch(() => null)) return session;
        }
        const refusals = candidates.map(({ refusal }) => refusal);
        const reasons = [...new Set(refusals.map(messageOf))].join(' ');
        const code = refusals.some((refusal) => isFailure(refusal, 'unreachable')) ? 'unreachable' : 'other';
        throw closed ?? new Failure(code, `Neither SFTP nor a shell can reach this server’s files. ${reasons}`);
    }

    /** A session that dies is opened afresh, and if that dies too the other way is taken. */
    function routeBy(pick: (preferred: Way) => Promise<SourceSession>): Route {
        return async (preferred, work, mayRepeat = () => true) => {
            const started = Date.now();
            for (let deaths = 0; ; deaths++) {
                const session = await pick(deaths < 2 ? preferred : OTHER_WAY[preferred]);
                if (closed) throw closed;
                try {
                    return await session.run((source) => work(source, session));
                } catch (error) {
                    const hasDied = isFailure(error, 'unreachable') && Date.now() - started < DIED_WITHIN_MS;
                    if (closed || !hasDied || deaths === 2 || !mayRepeat()) throw error;
                }
            }
        };
    }

    return {
        plain: routedSource(routeBy(choose)),
        underSudo: routedSource(routeBy(async () => sessions.sudo)),
        openSudo: () => sessions.sudo.open(),
        warm() {
            // The shell first: where there is room for only one, it does more.
            for (const session of [sessions.shell, sessions.sftp]) if (!session.refusal) void session.open();
        },
        makeRoom() {
            const idle = Object.values(sessions).find(({ isIdle }) => isIdle);
            idle?.close();
            return idle !== undefined;
        },
        close(reason) {
            closed = reason;
            for (const session of Object.values(sessions)) session.close();
        },
    };
}
