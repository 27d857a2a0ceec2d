import { Failure } from '../failure';
import type { Attempt } from './attempt';
import type { HostKey } from './loginService';
import type { Pins } from './pins';
import type { Ask, Prompts } from './prompts';

/** Resolves only if the key is pinned for this server, asking the user about a server that has no pin. */
export async function checkHostKey(
    { pins, prompts }: { pins: Pins; prompts: Prompts },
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
    throw new Failure(
        'permission-denied',
        `The host key of ${attempt.place} has changed, so the login was blocked. ` +
            `You trusted ${trusted}, and it now offers ${offered.fingerprint}.`,
    );
}
