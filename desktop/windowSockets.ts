import { type Screens, serveScreens, type Wire } from '@text-editor/core/host/hostLink';
import type { Target } from '@text-editor/core/targets/target';
import type { PageNames, Windows } from '@text-editor/core/windows/createWindows';
import type { WebSocket } from 'ws';

/** Connects each page that opens a socket to a window of its own. */
export class WindowSockets {
    /** Oldest first. */
    private readonly pages = new Set<Screens>();
    private windows: Windows | null = null;
    private waitingTargets: Target[] = [];

    get anyOpen(): boolean {
        return this.pages.size > 0;
    }

    /** No page is admitted before this. */
    open(windows: Windows): void {
        this.windows = windows;
    }

    admit(socket: WebSocket, names: PageNames): void {
        socket.on('error', () => socket.terminate());
        if (!this.windows) return socket.close();
        const joined = this.windows.join((event) => screens.emit(event), names);
        const screens = serveScreens(
            wireOf(socket),
            joined.then(({ services }) => services),
        );
        this.pages.add(screens);
        socket.on('close', () => {
            this.pages.delete(screens);
            void joined.then(({ leave }) => leave());
        });
        this.show(this.waitingTargets.splice(0));
    }

    /** Shows them in the newest window, or in the next if none is open. */
    show(targets: Target[]): void {
        const newest = [...this.pages].at(-1);
        if (newest) newest.show(targets);
        else this.waitingTargets.push(...targets);
    }
}

function wireOf(socket: WebSocket): Wire {
    return {
        send: (bytes) => socket.send(bytes),
        onMessage: (listener) => void socket.on('message', listener),
        onClose: (listener) => void socket.on('close', listener),
    };
}
