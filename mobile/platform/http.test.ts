import { once } from 'node:events';
import { createServer } from 'node:http';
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

it.each([
    ['announces', { 'content-length': 1e9 }],
    ['reaches', {}],
])('hangs up on a download that %s more than its limit, on the phone', async (_, headers) => {
    const server = createServer((_request, response) => response.writeHead(200, headers).write('x'.repeat(2000)));
    await once(server.listen(0, '127.0.0.1'), 'listening');
    onTestFinished(() => void server.close());
    const hungUp = once(server, 'request').then(([, response]) => once(response, 'close'));
    const download = http().get(`http://127.0.0.1:${server.address().port}`, { maxContentLength: 1000 });
    await expect(download).rejects.toThrow('maxContentLength size of 1000 exceeded');
    await hungUp;
});

it('keeps requests out of the system’s cache, on the phone', async () => {
    nativeFetch.mockResolvedValueOnce(new Response(''));
    await http().get('http://127.0.0.1/', { headers: { Authorization: 'Bearer secret' } });
    expect(Object.fromEntries(nativeFetch.mock.lastCall[1].headers)).toMatchObject({
        authorization: 'Bearer secret',
        'cache-control': 'no-cache, no-store',
    });
});

it('refuses a body that ends before its length, on the phone', async () => {
    const ask = (method, headers) => {
        nativeFetch.mockResolvedValueOnce(new Response('half', { headers: { 'content-length': '8', ...headers } }));
        return http().request({ url: 'http://127.0.0.1/', method });
    };
    await expect(ask('get')).rejects.toThrow('The download was cut short.');
    await expect(ask('head')).resolves.toMatchObject({ status: 200 });
    await expect(ask('get', { 'content-encoding': 'gzip' })).resolves.toMatchObject({ data: 'half' });
});
