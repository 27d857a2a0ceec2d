import { createQueue } from '../async/queue';
import { Failure, messageOf } from '../failure';
import type { Emit } from '../services';
import { type Storage, StoredRecord } from '../storage/storedRecord';
import { DEFAULT_SETTINGS, type SettingsService, settingsSchema } from './settings';

export async function createSettings(storage: Storage, emit: Emit): Promise<SettingsService> {
    const record = new StoredRecord(storage, 'settings', settingsSchema, 'your settings');
    const writes = createQueue();
    let settings = (await record.load()) ?? DEFAULT_SETTINGS;

    return {
        get: async () => settings,
        async update(changes) {
            const checked = settingsSchema.safeParse({ ...settings, ...changes });
            if (!checked.success) {
                const causes = checked.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
                throw new Failure('invalid-input', `Invalid setting. ${causes.join('; ')}`);
            }
            settings = checked.data;
            try {
                await writes.run(() => record.save(checked.data));
            } catch (error) {
                throw new Failure('other', `This setting will last only until the app closes. ${messageOf(error)}`);
            } finally {
                // Only now, so that a setting on show is one that a sudden exit keeps.
                emit({ type: 'settings', settings: checked.data });
            }
        },
    };
}
