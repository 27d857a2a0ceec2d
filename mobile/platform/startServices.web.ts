import { connectToHost } from '@text-editor/core/host/hostLink';
import type { Services } from '@text-editor/core/services';
import type { AppListeners, Outage } from './appListeners';
import { renamePage, takeToken } from './session.web';

const NO_HOST: Outage = {
    title: 'Text Editor is not running',
    message: 'Start it again, or open the whole address that it printed. Unsaved text is kept in recovery.',
};

/** On desktop the services run in the host that served this page. It never settles if the host refuses. */
export function startServices({ onOutage, ...screens }: AppListeners): Promise<Services> {
    const socket = new WebSocket(`ws://${location.host}/?${new URLSearchParams(renamePage())}`, takeToken());
    socket.binaryType = 'arraybuffer';
    socket.addEventListener('close', () => onOutage(NO_HOST));
    // A later launch on the same port differs only in its fragment, which alone does not load the page again.
    window.addEventListener('hashchange', () => location.reload());

    const services = connectToHost(
        {
            send: (bytes) => socket.send(bytes),
            onMessage: (listener) =>
                socket.addEventListener('message', ({ data }) => listener(new Uint8Array(data as ArrayBuffer))),
            onClose: (listener) => socket.addEventListener('close', listener),
        },
        screens,
    );
    return new Promise((resolve) => socket.addEventListener('open', () => resolve(services)));
}
