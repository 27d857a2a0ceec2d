import type { Platform } from '../platform';
import type { Storage } from '../storage/storedRecord';
import type { AssistantService } from './assistantService';
import { complete } from './completion';
import { SetupStore } from './setupStore';

interface Parts {
    platform: Platform;
    storage: Storage;
    onClose(stop: () => void): void;
}

export function createAssistant({ platform, storage, onClose }: Parts): AssistantService {
    const store = new SetupStore(storage, platform.secrets);
    let request: AbortController | undefined;
    onClose(() => request?.abort());

    return {
        async setup() {
            const { endpoint, model, key } = await store.load();
            return { endpoint, model, hasKey: key !== '' };
        },
        configure: (form) => store.save(form),
        removeKey: () => store.removeKey(),
        async ask(chat) {
            request?.abort();
            request = new AbortController();
            const { signal } = request;
            const setup = await store.load();
            return setup.key ? complete(platform.http(), setup, chat, signal) : null;
        },
        cancel: async () => request?.abort(),
    };
}
