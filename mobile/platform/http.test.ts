import { startChatServer } from '@text-editor/core/assistant/testing/chatServer';
import { createHttp } from '@text-editor/core/http/createHttp';
import { expect, it, onTestFinished, vi } from 'vitest';
import { http } from './http';

// Node's fetch stands in for Expo's, which takes the same options.
const nativeFetch = vi.hoisted(() => vi.fn(fetch));
vi.mock('expo/fetch', () => ({ fetch: nativeFetch }));

it.each([
    ['phone', http],
    ['desktop', createHttp()],
])('carries exact bytes, and stops at a redirect, on the %s', async (_, client) => {
    const server = await startChatServer();
    onTestFinished(server.stop);
    server.answer('é', 307, { location: '/moved' });
    const { status, data } = await client().post<ArrayBuffer>(server.url, Uint8Array.of(97, 98, 99).subarray(1, 2), {
        responseType: 'arraybuffer',
        validateStatus: null,
    });
    expect([status, ...new Uint8Array(data)]).toEqual([307, 0xc3, 0xa9]);
    expect(server.requests).toMatchObject([{ body: 'b' }]);
    if (client === http) {
        expect(nativeFetch.mock.calls).toMatchObject([[server.url, { credentials: 'omit', redirect: 'manual' }]]);
    }
});
