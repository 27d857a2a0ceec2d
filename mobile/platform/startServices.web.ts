import { connectToHost, REPLACED_BY_NEWER_WINDOW } from '@text-editor/core/host/hostLink';
import type { Services } from '@text-editor/core/services';
import type { AppListeners, Outage } from './appListeners';

const NO_HOST: Outage = {
    title: 'Text Editor is not running',
    message: 'Start it again, or open the whole address that it printed. Unsaved text is kept in recovery.',
};

const REPLACED: Outage = {
    title: 'Open in another window',
    message: 'Your tabs and unsaved text have moved there.',
    remedy: { label: 'Use this window', run: () => location.reload() },
};

/** On desktop the services run in the host that served this page. It never settles if the host refuses. */
export function startServices({ onOutage, ...screens }: AppListeners): Promise<Services> {
    const socket = new WebSocket(`ws://${location.host}`, takeToken());
    socket.binaryType = 'arraybuffer';
    socket.addEventListener('close', ({ code }) => onOutage(code === REPLACED_BY_NEWER_WINDOW ? REPLACED : NO_HOST));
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

/** Moves the token out of the address, which frames inherit as their base, to where a reload still finds it. */
function takeToken(): string[] {
    const token = /^#(\w+)$/.exec(location.hash)?.[1] ?? sessionStorage.getItem('token');
    if (token === null) return [];
    sessionStorage.setItem('token', token);
    history.replaceState(null, '', location.pathname);
    return [token];
}
