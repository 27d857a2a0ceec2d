/** The usual polyfill waits for a timer, which on a phone is the next frame, or never in the background. */
export function nextTick<Args extends unknown[]>(callback: (...args: Args) => void, ...args: Args): void {
    queueMicrotask(() => callback(...args));
}
