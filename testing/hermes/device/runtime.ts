// Only what React Native, Expo and the app's newer Hermes provide, so that code which needs more fails here too.
import { AbortController, AbortSignal } from 'abort-controller/dist/abort-controller';
import { toByteArray } from 'base64-js';
import { TextDecoder } from 'expo/src/winter/TextDecoder';
import { host, reportFault } from './host';

const timers = new Set<number>();
let lastTimer = 0;

function at(this: ArrayLike<unknown>, index: number) {
    return this[index < 0 ? this.length + index : index];
}

for (const prototype of [Array.prototype, String.prototype, Object.getPrototypeOf(Uint8Array.prototype)]) {
    Object.defineProperty(prototype, 'at', { value: at });
}

Promise.allSettled = ((promises: unknown[]) =>
    Promise.all(
        promises.map((promise) =>
            Promise.resolve(promise).then(
                (value) => ({ status: 'fulfilled', value }),
                (reason) => ({ status: 'rejected', reason }),
            ),
        ),
    )) as typeof Promise.allSettled;

Object.assign(globalThis, {
    AbortController,
    AbortSignal,
    // Padding is optional for atob, but not for base64-js.
    atob: (text: string) =>
        Array.from(toByteArray(text.padEnd(Math.ceil(text.length / 4) * 4, '=')), (byte) =>
            String.fromCharCode(byte),
        ).join(''),
    process: { env: {} },
    TextDecoder,
    TextEncoder: class {
        encode = (text: string) => Uint8Array.from(unescape(encodeURIComponent(text)), (byte) => byte.charCodeAt(0));
    },
    queueMicrotask: (callback: () => void) => void Promise.resolve().then(callback).catch(reportFault),
    // The VM's own timers ignore their delay.
    setTimeout(callback: () => void, milliseconds = 0) {
        const timer = ++lastTimer;
        timers.add(timer);
        host.call('timers', 'wait', milliseconds)
            .then(() => timers.delete(timer) && callback())
            .catch(reportFault);
        return timer;
    },
    clearTimeout: (timer: number) => void timers.delete(timer),
    // ssh2 clears the interval of its keep-alive, which is never started.
    clearInterval() {},
});

// Expo's URL, which needs the text coders above as it loads.
// eslint-disable-next-line @typescript-eslint/no-require-imports
const { URL, URLSearchParams } = require('whatwg-url-minimum');
Object.assign(globalThis, { URL, URLSearchParams });
