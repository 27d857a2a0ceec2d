import { messageOf } from '@text-editor/core/failure';

/** A disk that never answers must not keep the host from ending. */
const FLUSH_LIMIT_MS = 20_000;

export function fail(error: unknown): never {
    console.error(`text-editor: ${messageOf(error)}`);
    process.exit(1);
}

/** Has a signal or an uncaught error end the host only once `flush` has run. Returns a way to quit that does the same. */
export function flushBeforeExit(flush: () => Promise<void>): () => void {
    let quitting = false;
    let crashed = false;

    // Ctrl+C can arrive twice, from the terminal and from npm, and the second must not cut the flush short.
    function quit(): void {
        if (quitting) return;
        quitting = true;
        setTimeout(fail, FLUSH_LIMIT_MS, new Error('Unsaved changes may be lost: the data folder did not answer.'));
        flush().then(() => {
            if (crashed) fail(new Error('Stopped by the error above. Unsaved text is back at the next start.'));
            process.exit(0);
        }, fail);
    }

    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, quit);
    process.on('uncaughtException', (error: unknown) => {
        // Only the stack: an error's other fields can hold a request, with its password or key.
        if (!crashed) console.error(error instanceof Error ? error.stack : messageOf(error));
        crashed = true;
        quit();
    });
    return quit;
}
