import { expect, it } from 'vitest';
import { chunkedSecrets } from './chunkedSecrets';

it('keeps the old value or the new through a crash at any step, and leaves nothing once removed', async () => {
    const [before, after] = ['o'.repeat(1700), 'n'.repeat(1200)];
    const seen = new Set();
    for (let steps = 0; steps < 10; steps++) {
        const items = new Map<string, string>();
        let stepsLeft = Infinity;
        const step = async (change: () => unknown) => {
            if (stepsLeft-- <= 0) throw new Error('crash');
            change();
        };
        const secrets = chunkedSecrets({
            get: async (key) => items.get(key) ?? null,
            set: (key, value) => step(() => items.set(key, value)),
            remove: (key) => step(() => items.delete(key)),
        });
        await secrets.set('a', before);
        stepsLeft = steps;
        const expected = await secrets.set('a', after).then(
            () => after,
            () => before,
        );
        stepsLeft = Infinity;
        expect(await secrets.get('a')).toBe(expected);
        seen.add(expected);
        await secrets.remove('a');
        expect(items.size).toBe(0);
    }
    expect(seen.size).toBe(2);
});
