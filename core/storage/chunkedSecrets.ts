import { z } from 'zod';
import { Failure } from '../failure';
import type { SecretStore } from '../platform';
import { createQueue } from '../queue';
import { deserialize, serialize } from './storedRecord';

/** A system's store for secrets. Each call is all or nothing, but takes only a short value. */
export type Keychain = Omit<SecretStore, 'lasts'>;

/** Older phones refuse more than 2,048 bytes and Windows more than 2,560. A character takes up to four. */
const CHUNK = /.{1,500}/gsu;

const SIDES = ['a', 'b'] as const;
const headSchema = z.object({ side: z.enum(SIDES), chunks: z.int().nonnegative() });
type Head = z.infer<typeof headSchema>;

/** Keeps values of any length. A new value's chunks go beside the old one's, and one write of the head switches over. */
export function chunkedSecrets(keychain: Keychain): SecretStore {
    const queue = createQueue();
    const headKey = (key: string): string => `head.${key}`;
    const chunkKey = (key: string, side: Head['side'], index: number): string => `${side}${index}.${key}`;

    async function readHead(key: string): Promise<Head | null> {
        const text = await keychain.get(headKey(key));
        return text === null ? null : deserialize(text, headSchema);
    }

    /** Last chunk first, so that what a crash leaves still starts at 0 and the next sweep finds it. */
    async function sweep(key: string, side: Head['side']): Promise<void> {
        let count = 0;
        while ((await keychain.get(chunkKey(key, side, count))) !== null) count++;
        while (count-- > 0) await keychain.remove(chunkKey(key, side, count));
    }

    async function get(key: string): Promise<string | null> {
        const head = await readHead(key);
        if (!head) return null;
        const chunks = await Promise.all(
            Array.from({ length: head.chunks }, (_, index) => keychain.get(chunkKey(key, head.side, index))),
        );
        if (chunks.includes(null)) throw new Failure('other', 'Part of a secret is missing from secure storage.');
        return chunks.join('');
    }

    async function set(key: string, value: string): Promise<void> {
        const old = await readHead(key);
        const side = old?.side === 'a' ? 'b' : 'a';
        const chunks = value.match(CHUNK) ?? [];
        await sweep(key, side);
        for (const [index, chunk] of chunks.entries()) await keychain.set(chunkKey(key, side, index), chunk);
        await keychain.set(headKey(key), serialize({ side, chunks: chunks.length }));
        // The value is stored by now, and the next change sweeps again.
        if (old) await sweep(key, old.side).catch(() => {});
    }

    async function remove(key: string): Promise<void> {
        await keychain.remove(headKey(key));
        for (const side of SIDES) await sweep(key, side);
    }

    return {
        get: (key) => queue.run(() => get(key)),
        set: (key, value) => queue.run(() => set(key, value)),
        remove: (key) => queue.run(() => remove(key)),
        lasts: async () => true,
    };
}
