import tls from 'node:tls';
import { secureContract } from '@text-editor/core/testing/secureContract';
import { makeIdentity, serve } from '@text-editor/core/testing/tlsServer';
import { expect, onTestFinished, test, vi } from 'vitest';
import { secure } from './secure';

secureContract(secure, 'It is self-signed.');

test('finds no problem only where a trusted certificate names the host', async () => {
    const identity = makeIdentity();
    const { createSecureContext } = tls;
    const trusting = vi.spyOn(tls, 'createSecureContext');
    trusting.mockImplementation((options) => createSecureContext({ ...options, ca: identity.cert }));
    onTestFinished(() => trusting.mockRestore());
    const dial = await serve(tls.createServer(identity));

    expect((await secure(await dial(), '127.0.0.1')).certificate.problem).toBeNull();
    expect((await secure(await dial(), 'other.test')).certificate.problem).toBe('It was issued for another host.');
});
