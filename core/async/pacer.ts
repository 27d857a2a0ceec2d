import { pause } from './timer';

const TURN_MS = 12;

/**
 * A phone reads and writes its own files without leaving the app's thread, so a long loop over them must rest.
 * Wait for the function returned at each step.
 */
export function createPacer(turnMs = TURN_MS): () => Promise<void> {
    let rested = Date.now();
    return async () => {
        if (Date.now() - rested < turnMs) return;
        await pause();
        rested = Date.now();
    };
}
