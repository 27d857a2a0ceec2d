import { z } from 'zod';
import { createQueue } from '../async/queue';
import type { SecretStore } from '../platform';
import { deserializeOrNull, serialize } from './storedRecord';

/** A system's store for secrets. Each call is all or nothing, but takes only a short value. */
export type Keychain = Omit<SecretStore, 'lasts'>;

/** Older phones refuse more than 2,048 bytes and Windows more than 2,560. A character takes up to four. */
const CHUNK = /.{1,500}/gsu;

/** Follows the key of what was left of a damaged secret. Removing the secret removes that too. */
export const DAMAGED_COPY = '.set-aside';

const SIDES = ['a', 'b'] as const;
const headSchema = z.object({ side: z.enum(SIDES), chunks: z.int().nonnegative() });
type Head = z.infer<typeof headSchema>;

/**
 * Keeps values of any length. A new value's chunks go beside the old one's, and one write of the head switches over.
 * A damaged value reads as none, so that it is asked for again.
 */
export function chunkedSecrets(keychain: Keychain): SecretStore {
    const queue = createQueue();
    const headKey = (key: string): string => `head.${key}`;
    const chunkKey = (key: string, side: Head['side'], index: number): string => `${side}${index}.${key}`;

    /** Those that are there, whatever the head says. */
    async function chunksOn(key: string, side: Head['side']): Promise<string[]> {
        const chunks: string[] = [];
        for (let chunk; (chunk = await keychain.get(chunkKey(key, side, chunks.length))) !== null;) chunks.push(chunk);
        return chunks;
    }

    /** Last chunk first, so that what a crash leaves still starts at 0 and the next sweep finds it. */
    async function sweep(key: string, side: Head['side']): Promise<void> {
        let count = (await chunksOn(key, side)).length;
        while (count-- > 0) await keychain.remove(chunkKey(key, side, count));
    }

    async function read(key: string): Promise<{ side?: Head['side']; value?: string; isDamaged?: true }> {
        const text = await keychain.get(headKey(key));
        if (text === null) return {};
        const head = deserializeOrNull(text, headSchema);
        if (!head) return { isDamaged: true };
        const chunks = await Promise.all(
            Array.from({ length: head.chunks }, (_, index) => keychain.get(chunkKey(key, head.side, index))),
        );
        return chunks.includes(null)
            ? { side: head.side, isDamaged: true }
            : { side: head.side, value: chunks.join('') };
    }

    async function set(key: string, value: string): Promise<void> {
        const old = await read(key);
        if (old.isDamaged) {
            await set(key + DAMAGED_COPY, [...(await chunksOn(key, 'a')), ...(await chunksOn(key, 'b'))].join(''));
        }
        const side = old.side === 'a' ? 'b' : 'a';
        const chunks = value.match(CHUNK) ?? [];
        await sweep(key, side);
        for (const [index, chunk] of chunks.entries()) await keychain.set(chunkKey(key, side, index), chunk);
        await keychain.set(headKey(key), serialize({ side, chunks: chunks.length }));
        // The value is stored by now, and the next change sweeps again.
        if (old.side) await sweep(key, old.side).catch(() => {});
    }

    async function remove(key: string): Promise<void> {
        for (const each of [key, key + DAMAGED_COPY]) {
            await keychain.remove(headKey(each));
            for (const side of SIDES) await sweep(each, side);
        }
    }

    return {
        get: (key) => queue.run(async () => (await read(key)).value ?? null),
        set: (key, value) => queue.run(() => set(key, value)),
        remove: (key) => queue.run(() => remove(key)),
        lasts: async () => true,
    };
}
