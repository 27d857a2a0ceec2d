import { createQueue } from '../async/queue';
import { Failure, messageOf } from '../failure';
import type { SettingsService } from '../settings/settings';
import { deserialize, serialize, type Storage } from '../storage/storedRecord';
import type { DiagnosticsService } from './diagnosticsService';
import { eventSchema, type Log, type LogEvent, logSchema, screenEventSchema } from './entries';

export const MAX_ENTRIES = 200;

const KEY = 'diagnostics';
const NO_LOG = serialize(null);

/** Never rejects. An event outside the vocabulary is dropped. */
export type Note = (event: LogEvent) => Promise<void>;

export interface Diagnostics {
    service: DiagnosticsService;
    note: Note;
    /** The given service, in which turning `analytics` off also clears the log. */
    settings: SettingsService;
}

export function createDiagnostics({ store, randomId }: Storage, settings: SettingsService): Diagnostics {
    const turns = createQueue();
    let log: Log | null = null;

    const isOn = async (): Promise<boolean> => (await settings.get()).analytics;

    // Not a `StoredRecord`: that would set a damaged log aside, where the opt-out could not reach it.
    async function load(): Promise<void> {
        // A crash may have come between storing the opt-out and clearing the log.
        if (!(await isOn())) return clear();
        log = deserialize((await store.get(KEY)) ?? NO_LOG, logSchema.nullable());
    }

    async function clear(): Promise<void> {
        log = null;
        if (((await store.get(KEY)) ?? NO_LOG) !== NO_LOG) await store.set(KEY, NO_LOG);
    }

    async function current(): Promise<Log | null> {
        return (await isOn()) ? (log ??= { installId: randomId(), entries: [] }) : null;
    }

    async function append(event: LogEvent): Promise<void> {
        const before = await current();
        if (!before) return;
        const entry = { minute: `${new Date().toISOString().slice(0, 16)}Z`, event };
        // A call that fails in a loop costs one write a minute, and does not push the rest out.
        const text = JSON.stringify(entry);
        if (before.entries.some((each) => each.minute === entry.minute && JSON.stringify(each) === text)) return;
        log = { ...before, entries: [...before.entries, entry].slice(-MAX_ENTRIES) };
        await store.set(KEY, serialize(log));
    }

    const quietly = (task: () => Promise<void>): Promise<void> => turns.run(task).catch(() => {});
    void quietly(load);

    return {
        note: (event) => quietly(() => append(eventSchema.parse(event))),
        service: {
            read: () => turns.run(current),
            note: (event) => quietly(() => append(screenEventSchema.parse(event))),
        },
        settings: {
            ...settings,
            async update(changes) {
                const updated = settings.update(changes);
                if (changes.analytics !== false) return updated;
                const cleared = turns.run(clear).catch((error: unknown) => {
                    throw new Failure('other', `The diagnostics log could not be cleared. ${messageOf(error)}`);
                });
                await Promise.all([updated, cleared]);
            },
        },
    };
}
