import type { Emit, SharedServices } from '../services';
import type { TerminalInfo } from '../terminal/terminalService';
import type { Outlet } from './outlet';

/**
 * Takes the shared services' events to the windows. A terminal belongs to one window, which alone sees it. All else
 * goes to every window, so a login's question can be answered wherever the user is.
 */
export class Switchboard {
    private readonly outlets: Set<Outlet>;
    /** By terminal id. */
    private readonly owners = new Map<string, Outlet>();
    /** The terminals that a page is drawing. No other holds its server up. */
    private readonly drawn = new Set<string>();
    private terminals: TerminalInfo[] = [];
    private shared: SharedServices | null = null;

    /** `first` hears of what goes wrong during start-up. */
    constructor(private readonly first: Outlet) {
        this.outlets = new Set([first]);
    }

    /** The shells that the last run left on servers go to the first window. */
    start(shared: SharedServices): void {
        this.shared = shared;
        for (const { id } of this.terminals) this.owners.set(id, this.first);
    }

    readonly emit: Emit = (event) => {
        if (event.type === 'terminalOutput') {
            const { id, bytes } = event.output;
            if (this.drawn.has(id)) this.owners.get(id)?.emit(event);
            else void this.shared?.terminals.acknowledge(id, bytes.length);
        } else if (event.type === 'editRequest') {
            this.owners.get(event.terminalId)?.emit(event);
        } else if (event.type === 'servers' && event.changes.terminals) {
            this.terminals = event.changes.terminals;
            for (const id of this.owners.keys()) {
                if (this.terminals.some((terminal) => terminal.id === id)) continue;
                this.owners.delete(id);
                this.drawn.delete(id);
            }
            for (const outlet of this.outlets) {
                outlet.emit({ ...event, changes: { ...event.changes, terminals: this.terminalsOf(outlet) } });
            }
        } else {
            for (const outlet of this.outlets) outlet.emit(event);
        }
    };

    /** Adds a window, and gives the shared services as it sees them. */
    add(outlet: Outlet, shared: SharedServices): SharedServices {
        const { terminals, servers } = shared;
        this.outlets.add(outlet);
        return {
            ...shared,
            terminals: {
                ...terminals,
                open: async (connectionId, options) => {
                    const id = await terminals.open(connectionId, options);
                    this.give([id], outlet);
                    return id;
                },
                attach: async (id, size) => {
                    if (this.owners.get(id) !== outlet || !outlet.connected) return;
                    this.drawn.add(id);
                    await terminals.attach(id, size);
                },
            },
            servers: {
                ...servers,
                state: async () => ({ ...(await servers.state()), terminals: this.terminalsOf(outlet) }),
            },
        };
    }

    /** The window's page has gone, and with it what it had still to draw. */
    stopDrawing(outlet: Outlet): void {
        for (const { id } of this.terminalsOf(outlet)) {
            this.drawn.delete(id);
            void this.shared?.terminals.acknowledge(id, Infinity);
        }
    }

    remove(outlet: Outlet, heir: Outlet): void {
        const ids = this.terminalsOf(outlet).map(({ id }) => id);
        this.outlets.delete(outlet);
        this.give(ids, heir);
        outlet.bequeath(heir);
    }

    private give(ids: string[], owner: Outlet): void {
        for (const id of ids) this.owners.set(id, owner);
        this.emit({ type: 'servers', changes: { terminals: this.terminals } });
    }

    private terminalsOf(outlet: Outlet): TerminalInfo[] {
        return this.terminals.filter(({ id }) => this.owners.get(id) === outlet);
    }
}
