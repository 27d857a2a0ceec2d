import { pause } from '@text-editor/core/async/timer';

const LAST_WORDS_MS = 300;

/** React Native's own handler ends the app on a fatal error, so the listener gets a moment to finish first. */
export function onUncaught(listener: (error: unknown, fatal: boolean) => Promise<void>): void {
    const handle = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error: unknown, fatal = false) => {
        const heard = listener(error, fatal);
        if (!fatal) return handle(error, fatal);
        const timeUp = pause(LAST_WORDS_MS);
        void Promise.race([heard, timeUp]).finally(() => handle(error, fatal));
    });
}
