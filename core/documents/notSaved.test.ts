import { expect, test } from 'vitest';
import { Failure } from '../failure';
import { writeInPlace } from '../sources/writeInPlace';
import { notSaved } from './notSaved';

const lost = new Failure('unreachable', 'The connection was lost.');

test('a lost server is told in the same words, and any other cause in its own', () => {
    expect(notSaved(lost, { remote: true }).message).toBe('Not saved: server unreachable');
    expect(notSaved(lost, { remote: false }).message).toBe('Not saved: The connection was lost.');
});

test('a write in place that is cut says that the file may be damaged', async () => {
    const cut = () => Promise.reject(lost);
    const source = { read: cut, saveWays: { overwrite: cut } };
    const site = { source, journal: { add: async () => {} }, randomId: () => 'id', isRemote: true };
    const versions = { before: Uint8Array.of(1), after: Uint8Array.of(2) };
    const error = await writeInPlace(site, '/a.txt', versions).catch((cause) => cause);
    expect(notSaved(error, { remote: true }).message).toMatch(/^Not saved: server unreachable\. “a.txt” may be partly/);
});
