import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { atOnce, inTurns, REST, sortInSteps, urgently } from './steps';

test('sorting in steps is a stable sort', () => {
    const keys = fc.array(fc.nat(300), { maxLength: 3000, size: 'max' });
    const property = fc.property(keys, (list) => {
        const items = list.map((key, index) => ({ key, index }));
        expect(atOnce(sortInSteps(items, ({ key }) => key))).toEqual(items.toSorted((a, b) => a.key - b.key));
    });
    fc.assert(property, { seed: 7, numRuns: 20 });
});

test('a step that asks for a turn of its own gets one, unless the work is urgent', async () => {
    function* work(timer) {
        setTimeout(timer);
        yield REST;
        return timer.mock.calls.length;
    }
    expect(await inTurns(work(vi.fn()))).toBe(1);
    expect(await urgently(() => inTurns(work(vi.fn())))).toBe(0);
});
