import { utf8fromString, utf8toString } from '@exodus/bytes/utf8.js';
import { z } from 'zod';
import type { BlobStore } from '../platform';

/** Format 1 knew only Local, and would take a server's note for one of its own. */
const FORMAT = 2;
const NOTE = '.json';

/** How long a note waits for a folder or a server that is out of reach. */
const PATIENCE_MS = 30 * 24 * 60 * 60 * 1000;

const noteSchema = z.object({
    format: z.literal([1, FORMAT]),
    /**
     * `scratch`: temporary files may lie beside `path`. `swap`: beside its link's target.
     * `unconfirmed`: a save was sent, and no reply has come.
     */
    kind: z.enum(['scratch', 'swap', 'overwrite', 'unconfirmed']),
    path: z.string(),
    written: z.number(),
    connectionId: z.string().optional(),
    /** For FTP, FTPS and SMB: where the connection led. */
    server: z.string().optional(),
    sudo: z.boolean().optional(),
    /** With `unconfirmed`: the version that the save started from, if any, and the one that it sent. */
    base: z.string().optional(),
    saving: z.string().optional(),
    /** The version that the file has if the save stopped halfway, as its source describes that. */
    uncut: z.string().optional(),
});

export type Note = z.infer<typeof noteSchema> & { id: string };
export type Change = Pick<Note, 'kind' | 'path' | 'base' | 'saving' | 'uncut'>;
export type Scope = Pick<Note, 'connectionId' | 'server' | 'sudo'>;

/** The content of a file before and after a write in place. */
export interface Versions {
    before: Uint8Array;
    after: Uint8Array;
}

/** What is being done to files just now, kept where it outlasts a crash. */
export interface Journal {
    add(id: string, change: Change, versions?: Versions): Promise<void>;
    versions(id: string): Promise<Versions | null>;
    /** Never rejects: repairing a change that had ended does nothing. */
    drop(id: string): Promise<void>;
    /** Those of this run and of earlier ones. Notes of a later format are left alone. */
    notes(): Promise<Note[]>;
}

export function isOverdue({ written }: Note): boolean {
    return Date.now() - written > PATIENCE_MS;
}

/** Gives the journal of each scope. Content that was read with sudo goes into `sealedStore`, a view of `store`. */
export function createJournals(store: BlobStore, sealedStore: BlobStore): (scope: Scope) => Journal {
    const notes = new Map<string, Note>();
    const loaded = load().catch(() => {});

    async function drop(id: string): Promise<void> {
        notes.delete(id);
        for (const part of [NOTE, '.before', '.after']) await store.remove(id + part).catch(() => {});
    }

    async function loadNote(id: string): Promise<void> {
        const bytes = await store.read(id + NOTE);
        const note = bytes && { ...noteSchema.parse(JSON.parse(utf8toString(bytes))), id };
        if (!note || (note.connectionId !== undefined && isOverdue(note))) await drop(id);
        else notes.set(id, note);
    }

    async function load(): Promise<void> {
        const ids = new Set((await store.keys()).map((key) => key.replace(/\.\w+$/, '')));
        // One unreadable note must not keep the other files from being repaired.
        await Promise.allSettled([...ids].map(loadNote));
    }

    return (scope) => {
        const contents = scope.sudo ? sealedStore : store;
        return {
            drop,
            async add(id, change, versions) {
                await loaded;
                const note = { format: FORMAT, ...scope, ...change, written: Date.now() } as const;
                try {
                    if (versions) {
                        await contents.write(`${id}.before`, versions.before);
                        await contents.write(`${id}.after`, versions.after);
                    }
                    // Last, so that a note always has its versions.
                    await store.write(id + NOTE, utf8fromString(JSON.stringify(note)));
                    notes.set(id, { ...note, id });
                } catch (error) {
                    await drop(id);
                    throw error;
                }
            },
            async versions(id) {
                const [before, after] = [await contents.read(`${id}.before`), await contents.read(`${id}.after`)];
                return before && after && { before, after };
            },
            async notes() {
                await loaded;
                return [...notes.values()].filter(
                    ({ connectionId, server, sudo }) =>
                        connectionId === scope.connectionId && server === scope.server && !sudo === !scope.sudo,
                );
            },
        };
    };
}
