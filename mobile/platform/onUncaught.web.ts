/** A page outlives its errors, so none is fatal. */
export function onUncaught(listener: (error: unknown, fatal: boolean) => Promise<void>): void {
    // An event without an error is a notice, such as that of a late ResizeObserver.
    window.addEventListener('error', ({ error }) => void (error && listener(error, false)));
    window.addEventListener('unhandledrejection', ({ reason }) => void listener(reason, false));
}
