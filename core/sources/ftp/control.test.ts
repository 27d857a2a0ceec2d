import { EventEmitter } from 'node:events';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { Socket } from '../../network';
import { Control } from './control';
import { Names } from './names';

test('gives each command its own reply, however the replies arrive and whatever their inner lines hold', async () => {
    const inner = fc.array(fc.constantFrom('', 'text', ' 550 no', '550 no', '211-more', '421 bye', '2110 a', '\xe9'));
    const property = fc.asyncProperty(fc.array(inner), fc.integer({ min: 1, max: 30 }), async (bodies, size) => {
        const replies = bodies.map((lines) => (lines.length > 0 ? ['211-a', ...lines, '211 z'] : ['200 ok']));
        const socket = Object.assign(new EventEmitter(), { write() {} });
        const control = new Control('host', 1000, new Names('utf-8'));
        control.use(socket as unknown as Socket);
        const answers = Promise.all(replies.map(() => control.send('NOOP')));
        const stream = Buffer.from([...replies.flat(), ''].join('\r\n'), 'latin1');
        for (let at = 0; at < stream.length; at += size) socket.emit('data', stream.subarray(at, at + size));
        expect((await answers).map(({ code }) => code)).toEqual(replies.map(([first]) => parseInt(first)));
    });
    await fc.assert(property, { seed: 1, numRuns: 300 });
});
