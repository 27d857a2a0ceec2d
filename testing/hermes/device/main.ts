// The script that the VM runs. The order of the first import matters.
import './runtime';
import { createHash, randomFillSync, randomUUID } from 'react-native-quick-crypto';
import { createServices } from '../../../core/createServices';
import { createHttp } from '../../../core/http/createHttp';
import type { Platform } from '../../../core/platform';
import { network } from '../../../mobile/platform/network/network';
import { secure } from '../../../mobile/platform/tls/secure';
import { type Outline, outlineOf } from '../calls';
import { api, host } from './host';
import { emitNativeEvent } from './reactNative';

/** The VM has no fetch, so the test makes each request. */
async function requestFromHost({ url, method, headers, data }) {
    const request = { url, method, headers: headers.toJSON(), data: data && new Uint8Array(data) };
    const response = (await host.call('test', 'request', request)) as { data: Uint8Array };
    return { ...response, data: response.data.buffer };
}

api.device = {
    emit: emitNativeEvent,
    async start(stores: Outline): Promise<Outline> {
        const remote = host.remote<Platform>(stores);
        const { run } = remote.worker;
        const platform: Platform = {
            ...remote,
            // A session cannot cross to the test, so its jobs go one by one.
            worker: { run, start: () => ({ run, isIdle: () => false, stop() {} }) },
            network,
            secure,
            http: createHttp({ adapter: requestFromHost }),
            sha256: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
            randomId: () => randomUUID(),
            randomBytes: (count) => randomFillSync(new Uint8Array(count)),
        };
        const services = await createServices(platform, (event) => void host.call('test', 'emit', event));
        Object.assign(api, services);
        return outlineOf({ ...services });
    },
};
