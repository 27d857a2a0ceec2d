import type { AxiosInstance, CreateAxiosDefaults } from 'axios';
import { loadAxios } from './loadAxios.cjs';

/** Makes `Platform.http`. Without a `transport`, it runs on Node's sockets. */
export function createHttp(transport: CreateAxiosDefaults = {}): () => AxiosInstance {
    let instance: AxiosInstance | undefined;

    function create(): AxiosInstance {
        const http = loadAxios().create({ maxRedirects: 0, proxy: false, ...transport });
        http.interceptors.request.use((request) => {
            // axios sends all of the buffer under a view, so a view must have one of its own.
            if (request.data instanceof Uint8Array) request.data = new Uint8Array(request.data);
            // The phone's fetch keeps the limit itself.
            request.fetchOptions = { maxContentLength: request.maxContentLength };
            return request;
        });
        return http;
    }

    return () => (instance ??= create());
}
