import { Failure } from '../failure';
import type { Certificate } from '../tls';
import type { Attempt } from './attempt';
import { CERTIFICATE, type HostKey } from './loginService';
import type { Pins } from './pins';
import type { Ask, Prompts } from './prompts';

interface Trust {
    pins: Pins;
    prompts: Prompts;
}

/** One that does not verify is treated as a host key. */
export async function checkCertificate(
    trust: Trust,
    attempt: Attempt,
    certificate: Certificate,
    ask: Ask,
): Promise<void> {
    if (certificate.problem === null) return;
    await checkHostKey(trust, attempt, { type: CERTIFICATE, fingerprint: certificate.fingerprint, certificate }, ask);
}

/** Resolves only if the key is pinned for this server, asking the user about a server that has no pin. */
export async function checkHostKey(
    { pins, prompts }: Trust,
    attempt: Attempt,
    offered: HostKey,
    ask: Ask,
): Promise<void> {
    const { server } = attempt;
    let pinned = await attempt.wait(pins.keysAt(server));
    if (pinned.length === 0) {
        await ask({ kind: 'trust', key: offered });
        // Another login may have pinned a key while this one waited, and Trust never replaces a pin.
        pinned = await pins.keysAt(server);
        if (pinned.length === 0) return pins.set(server, offered);
    }
    if (pinned.some(({ fingerprint }) => fingerprint === offered.fingerprint)) return;

    if (attempt.mayAsk) {
        const id = `${attempt.place} ${offered.fingerprint}`;
        prompts.show({ id, server, kind: 'changed-key', pinned, offered }, async (answer) => {
            if (answer) await pins.set(server, offered);
        });
    }
    const trusted = pinned.map(({ fingerprint }) => fingerprint).join(', ');
    // Two certificates' fingerprints would fill a phone's screen.
    const detail = offered.certificate ? '' : ` You trusted ${trusted}, and it now offers ${offered.fingerprint}.`;
    const what = offered.certificate ? 'certificate' : 'host key';
    throw new Failure(
        'permission-denied',
        `The ${what} of ${attempt.place} has changed, so the login was blocked.${detail}`,
    );
}
