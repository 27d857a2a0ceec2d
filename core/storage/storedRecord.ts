import { z } from 'zod';
import { messageOf } from '../failure';
import type { BlobStore, RecordStore } from '../platform';

/** Rises when stored data changes in a way that an earlier release would misread. */
const FORMAT = 1;

/** Follows the key of a record that was set aside. */
export const SET_ASIDE = '.set-aside-';

const envelopeSchema = z.object({ format: z.int().positive(), data: z.unknown() });

/** Where records are kept, and who hears of one that cannot be read. */
export interface Storage {
    store: RecordStore;
    randomId(): string;
    report(message: string): void;
}

export function serialize(data: unknown): string {
    return JSON.stringify({ format: FORMAT, data });
}

/** Throws, with the reason as a phrase, unless the text is a record of this schema that this release understands. */
export function deserialize<T>(text: string, schema: z.ZodType<T>): T {
    let envelope;
    try {
        envelope = envelopeSchema.parse(JSON.parse(text));
        if (envelope.format <= FORMAT) return schema.parse(envelope.data);
    } catch (cause) {
        throw new Error('the data is damaged', { cause });
    }
    throw new Error('the data is from a newer version of the app');
}

/** For a value that can be asked for again. */
export function deserializeOrNull<T>(text: string, schema: z.ZodType<T>): T | null {
    try {
        return deserialize(text, schema);
    } catch {
        return null;
    }
}

/** Moves a blob to a key that nothing reads or removes. */
export async function setBlobAside(blobs: BlobStore, key: string, id: string): Promise<void> {
    const bytes = await blobs.read(key);
    if (!bytes) return;
    await blobs.write(key + SET_ASIDE + id, bytes);
    await blobs.remove(key);
}

/** One checked and versioned value under one key. What cannot be read is set aside, never overwritten. */
export class StoredRecord<T> {
    private stored: string | null = null;

    /** `subject` names the value in a message to the user, as in "your settings". */
    constructor(
        private readonly storage: Storage,
        private readonly key: string,
        private readonly schema: z.ZodType<T>,
        private readonly subject: string,
    ) {}

    /** Null if there is nothing that can be read. */
    async load(): Promise<T | null> {
        this.stored = await this.storage.store.get(this.key);
        if (this.stored === null) return null;
        try {
            return deserialize(this.stored, this.schema.nullable());
        } catch (error) {
            await this.setAside(messageOf(error));
            return null;
        }
    }

    /** Skips a value that is stored already. Wait for one save before starting the next. */
    async save(value: T | null): Promise<void> {
        const text = serialize(value);
        if (text === this.stored) return;
        this.stored = null;
        await this.storage.store.set(this.key, text);
        this.stored = text;
    }

    /** Moves what was loaded to a key of its own, and tells the user. */
    async setAside(reason: string): Promise<void> {
        if (this.stored === null) return;
        const key = this.key + SET_ASIDE + this.storage.randomId();
        await this.storage.store.set(key, this.stored);
        await this.save(null);
        this.storage.report(`Could not restore ${this.subject}: ${reason}. A copy is kept as ${key}.`);
    }
}
