import type { ConnectionBook } from '../../connections/connectionService';
import { Failure } from '../../failure';
import type { Links } from '../../ssh/link';
import type { TerminalInfo } from '../../terminal/terminalService';
import type { DocumentFiles } from '../fileService';
import type { RemoteFs } from '../remoteFs';
import type { CommandResult, RunCommand } from '../serverCommands';
import { runOnServer } from '../shell/runOnServer';
import { adaptedLinks, makingRoom } from './makingRoom';
import { Server, type ServerTools } from './server';

export interface ServerAccess extends Pick<ServerTools, 'links' | 'askSudoPassword'> {
    book: Pick<ConnectionBook, 'get'>;
}

export interface Servers extends Pick<DocumentFiles, 'onReachable' | 'keepOpen'> {
    get(connectionId: string): Server;
    runCommand: RunCommand;
    /** The links that terminals should use: where a server limits sessions, idle file sessions make room for these. */
    terminalLinks: Links;
    /** Gets the files of each open terminal's server ready. */
    followTerminals(terminals: TerminalInfo[]): void;
}

export function createServers(given: Omit<ServerTools, 'pushy' | 'onReachable'>): Servers {
    const servers = new Map<string, Server>();
    const listeners: ((connectionId: string) => void)[] = [];
    const pushyLogins = new WeakMap<RemoteFs, RemoteFs>();
    const tools: ServerTools = { ...given, pushy, onReachable: (id) => listeners.forEach((tell) => tell(id)) };

    function get(connectionId: string): Server {
        const server = servers.get(connectionId) ?? new Server(connectionId, tools);
        servers.set(connectionId, server);
        return server;
    }

    function pushy(remote: RemoteFs): RemoteFs {
        const makeRoom = (): boolean => [...servers.values()].some((server) => server.makeRoom(remote));
        const login = pushyLogins.get(remote) ?? makingRoom(remote, makeRoom);
        pushyLogins.set(remote, login);
        return login;
    }

    function holdOnly(hold: 'tabs' | 'terminal', connectionIds: string[]): void {
        for (const id of new Set([...servers.keys(), ...connectionIds])) {
            get(id).setHold(hold, connectionIds.includes(id));
        }
    }

    const runCommand: RunCommand = (connectionId, command, { folder, sudo }) => {
        let stop = (): void => {};
        let isCancelled = false;
        const result = new Promise<CommandResult>((resolve, reject) => {
            stop = () => reject(new Failure('cancelled', 'The command was cancelled.'));
            const start = async (remote: RemoteFs): Promise<void> => {
                if (isCancelled) return;
                const askSudoPassword = sudo ? tools.askSudoPassword(connectionId) : undefined;
                const running = runOnServer(pushy(remote), command, { folder, askSudoPassword });
                stop = running.cancel;
                resolve(await running.result);
            };
            get(connectionId).withLogin(start).catch(reject);
        });
        function cancel(): void {
            isCancelled = true;
            stop();
        }
        return { result, cancel };
    };

    return {
        get,
        runCommand,
        terminalLinks: adaptedLinks(given.links, pushy),
        onReachable: (listener) => void listeners.push(listener),
        keepOpen: (connectionIds) => holdOnly('tabs', connectionIds),
        followTerminals: (terminals) =>
            holdOnly(
                'terminal',
                terminals.filter(({ state }) => state === 'open').map(({ connectionId }) => connectionId),
            ),
    };
}
