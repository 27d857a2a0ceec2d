import { utf8fromString, utf8toString } from '@exodus/bytes/utf8.js';
import { z } from 'zod';
import type { BlobStore } from '../platform';

const FORMAT = 1;
const NOTE = '.json';

const noteSchema = z.object({
    format: z.literal(FORMAT),
    /** `scratch`: temporary files may lie beside `path`. `swap`: beside its link's target. */
    kind: z.enum(['scratch', 'swap', 'overwrite']),
    path: z.string(),
    written: z.number(),
});

export type Note = z.infer<typeof noteSchema> & { id: string };

/** The content of a file before and after a write in place. */
export interface Versions {
    before: Uint8Array;
    after: Uint8Array;
}

/** What is being done to files just now, kept where it outlasts a crash. */
export interface Journal {
    add(id: string, kind: Note['kind'], path: string, versions?: Versions): Promise<void>;
    versions(id: string): Promise<Versions | null>;
    /** Never rejects: repairing a change that had ended does nothing. */
    drop(id: string): Promise<void>;
    /** For start-up, before anything is added. Notes of another format are left alone. */
    leftovers(): Promise<Note[]>;
}

export function createJournal(store: BlobStore): Journal {
    async function drop(id: string): Promise<void> {
        for (const part of [NOTE, '.before', '.after']) await store.remove(id + part).catch(() => {});
    }

    async function readNote(id: string): Promise<Note[]> {
        try {
            const bytes = await store.read(id + NOTE);
            if (bytes) return [{ ...noteSchema.parse(JSON.parse(utf8toString(bytes))), id }];
            await drop(id);
        } catch {
            // One unreadable note must not keep the other files from being repaired.
        }
        return [];
    }

    return {
        drop,
        async add(id, kind, path, versions) {
            try {
                if (versions) {
                    await store.write(`${id}.before`, versions.before);
                    await store.write(`${id}.after`, versions.after);
                }
                // Last, so that a note always has its versions.
                const note = { format: FORMAT, kind, path, written: Date.now() };
                await store.write(id + NOTE, utf8fromString(JSON.stringify(note)));
            } catch (error) {
                await drop(id);
                throw error;
            }
        },
        async versions(id) {
            const [before, after] = await Promise.all([store.read(`${id}.before`), store.read(`${id}.after`)]);
            return before && after && { before, after };
        },
        async leftovers() {
            const ids = new Set((await store.keys()).map((key) => key.replace(/\.\w+$/, '')));
            return (await Promise.all([...ids].map(readNote))).flat();
        },
    };
}
