import { REPLACED_BY_NEWER_WINDOW, type Screens, serveScreens, type Wire } from '@text-editor/core/host/hostLink';
import type { ServiceEvent, Services } from '@text-editor/core/services';
import type { Target } from '@text-editor/core/targets/target';
import type { WebSocket } from 'ws';

/** Holds the one window that may edit the workspace. Two would overwrite each other's edits, so the newest wins. */
export class WindowSeat implements Screens {
    private seated: { socket: WebSocket; screens: Screens } | null = null;
    private services: Services | null = null;
    private waitingTargets: Target[] = [];

    get taken(): boolean {
        return this.seated !== null;
    }

    /** No window is admitted before this. */
    open(services: Services): void {
        this.services = services;
    }

    admit(socket: WebSocket): void {
        const { services } = this;
        if (!services) return socket.close();
        this.seated?.socket.close(REPLACED_BY_NEWER_WINDOW);
        this.seated = { socket, screens: serveScreens(wireOf(socket), services) };
        socket.on('error', () => socket.terminate());
        socket.on('close', () => {
            if (this.seated?.socket === socket) this.seated = null;
        });
        this.show(this.waitingTargets.splice(0));
    }

    emit(event: ServiceEvent): void {
        this.seated?.screens.emit(event);
    }

    show(targets: Target[]): void {
        if (this.seated) this.seated.screens.show(targets);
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
