import { expect, it, vi } from 'vitest';
import { createWorker } from './worker';

it.each([
    { queues: true, sentAtFirst: 3 },
    { queues: false, sentAtFirst: 1 },
])('answers jobs in order, and cancels the rest (queues: $queues)', async ({ queues, sentAtFirst }) => {
    const send = vi.fn();
    let replied;
    const session = createWorker((listener) => (({ replied } = listener), { queues, send, end() {} })).start();
    const jobs = [1, 2, 3].map(() => session.run('generateKey', null).catch(({ code }) => code));
    await vi.waitFor(() => expect(send).toHaveBeenCalledTimes(sentAtFirst));

    replied({ output: 'first' });
    expect(await jobs[0]).toBe('first');
    expect(session.isIdle()).toBe(false);
    session.stop();
    expect(await Promise.all(jobs)).toEqual(['first', 'cancelled', 'cancelled']);
});
