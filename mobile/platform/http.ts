import { createHttp } from '@text-editor/core/http/createHttp';
import { fetch } from 'expo/fetch';

type Options = RequestInit & { maxContentLength?: number };

/** Stops a download as it passes the limit. Left to itself, axios would measure it only once all has arrived. */
async function fetchWithinLimit(url: string | URL | Request, options: Options = {}): Promise<Response> {
    const { maxContentLength = -1, signal, ...init } = options;
    const limit = maxContentLength < 0 ? Infinity : maxContentLength;
    const stop = new AbortController();
    if (signal?.aborted) stop.abort();
    signal?.addEventListener('abort', () => stop.abort());

    const response = await fetch(url, { ...init, signal: stop.signal, credentials: 'omit' });
    // A clone reads its body as a stream. On Android, the original's reader never settles if the body is cut short.
    const clone = response.clone();
    const announced = Number(response.headers.get('content-length'));
    const reader = response.body?.getReader();
    let received = 0;
    while (Math.max(announced, received) <= limit) {
        const piece = await reader?.read();
        if (!piece || piece.done) return clone;
        received += piece.value.length;
    }
    stop.abort();
    throw new Error(`maxContentLength size of ${limit} exceeded`);
}

/** On Expo's fetch, because React Native's XMLHttpRequest follows every redirect. */
export const http = createHttp({
    adapter: 'fetch',
    env: {
        fetch: fetchWithinLimit,
        // React Native's Request drops `redirect`. Without the class, axios hands its options straight to fetch.
        Request: null as never,
        Response: null as never,
    },
});
