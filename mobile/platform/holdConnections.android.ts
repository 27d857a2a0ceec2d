import { AppState } from 'react-native';
import BackgroundService from 'react-native-background-actions';
import { onReturn } from './onReturn';

/** The type and the icon are declared by plugins/withConnectionService.js. */
const SERVICE: Parameters<typeof BackgroundService.start>[1] = {
    taskName: 'connections',
    taskTitle: 'Connected to a server',
    taskDesc: 'Your terminals and remote files stay open.',
    taskIcon: { name: 'ic_connection', type: 'drawable' },
    foregroundServiceType: ['specialUse'],
};

/**
 * Runs a foreground service until the returned function is called. The service keeps the process and its sockets
 * alive, and its unfinished task keeps React Native's timers running.
 */
export function holdConnections(onFailure: (error: unknown) => void): () => void {
    let release: () => void;
    const released = new Promise<void>((resolve) => (release = resolve));
    let running = false;

    function start(): void {
        if (running) return;
        // The library stops the service when this task ends, which cannot be before the service has started.
        const task = (): Promise<void> => {
            running = true;
            return released;
        };
        BackgroundService.start(task, SERVICE).catch(onFailure);
    }

    // Android refuses to start one from the background.
    if (AppState.currentState === 'active') start();
    const stopWatching = onReturn(start);
    return () => {
        stopWatching();
        release();
    };
}
