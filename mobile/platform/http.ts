import { createHttp } from '@text-editor/core/http/createHttp';
import { fetch } from 'expo/fetch';

/** On Expo's fetch, because React Native's XMLHttpRequest follows every redirect. */
export const http = createHttp({
    adapter: 'fetch',
    env: {
        // A clone reads its body as a stream. On Android, the original's reader never settles if the body is cut short.
        fetch: async (url, init) => (await fetch(url, { ...init, credentials: 'omit' })).clone(),
        // React Native's Request drops `redirect`. Without the class, axios hands its options straight to fetch.
        Request: null as never,
        Response: null as never,
    },
});
