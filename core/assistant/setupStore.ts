import { z } from 'zod';
import { messageOf } from '../failure';
import type { SecretStore } from '../platform';
import { deserializeOrNull, serialize, type Storage, StoredRecord } from '../storage/storedRecord';
import type { SetupForm, SetupProblem } from './assistantService';
import { parseEndpoint } from './endpoint';

const KEY_NAME = 'assistant-key';

const recordSchema = z.object({ endpoint: z.string(), model: z.string() });

/** The key is stored with the server it was entered for, so no failed write can pair it with another. */
const secretSchema = z.object({ origin: z.string(), key: z.string() });

/** Reads storage each time, because any window may have changed it. */
export class SetupStore {
    private readonly record: StoredRecord<z.infer<typeof recordSchema>>;

    constructor(
        storage: Storage,
        private readonly secrets: SecretStore,
    ) {
        this.record = new StoredRecord(storage, 'assistant', recordSchema, 'the endpoint of the AI chat');
    }

    /** What is not set is empty. */
    async load(): Promise<SetupForm> {
        const saved = await this.record.load();
        if (!saved) return { endpoint: '', model: '', key: '' };
        return { ...saved, key: await this.keyFor(parseEndpoint(saved.endpoint).origin) };
    }

    async save(form: SetupForm): Promise<SetupProblem | null> {
        let url;
        try {
            url = parseEndpoint(form.endpoint);
        } catch (error) {
            return { field: 'endpoint', message: messageOf(error) };
        }
        const model = form.model.trim();
        if (!model) return { field: 'model', message: 'Enter the name of a model that this endpoint offers.' };
        const key = form.key.trim().replace(/^Bearer\s+/i, '') || (await this.keyFor(url.origin));
        if (!key) return { field: 'key', message: `Enter the key for ${url.host}.` };
        if (/[^!-~]/.test(key)) return { field: 'key', message: 'A key has only ASCII letters, digits and signs.' };

        await this.record.load();
        await this.secrets.set(KEY_NAME, serialize({ origin: url.origin, key }));
        await this.record.save({ endpoint: url.href, model });
        return null;
    }

    removeKey(): Promise<void> {
        return this.secrets.remove(KEY_NAME);
    }

    private async keyFor(origin: string): Promise<string> {
        const secret = deserializeOrNull((await this.secrets.get(KEY_NAME)) ?? '', secretSchema);
        return secret?.origin === origin ? secret.key : '';
    }
}
