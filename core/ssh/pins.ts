import { z } from 'zod';
import { createQueue } from '../async/queue';
import { Failure, messageOf } from '../failure';
import { type Storage, StoredRecord } from '../storage/storedRecord';
import type { HostKey, PinnedHost } from './loginService';

const pinsSchema = z.array(
    z.object({
        host: z.string(),
        port: z.int(),
        keys: z.array(z.object({ type: z.string(), fingerprint: z.string() })).min(1),
    }),
);

type Place = Pick<PinnedHost, 'host' | 'port'>;

function isAt({ host, port }: Place): (pin: PinnedHost) => boolean {
    return (pin) => pin.host === host.toLowerCase() && pin.port === port;
}

/** The host keys and certificates that the user has trusted, by host and port. */
export class Pins {
    private readonly record: StoredRecord<PinnedHost[]>;
    private readonly queue = createQueue();
    private hosts: PinnedHost[] | null = null;
    /** Why pins were lost, until a login has been stopped to say so. */
    private loss: string | null = null;

    constructor(storage: Storage) {
        const report = (message: string): void => {
            this.loss = message;
            storage.report(message);
        };
        this.record = new StoredRecord({ ...storage, report }, 'host-keys', pinsSchema, 'your trusted host keys');
    }

    all(): Promise<PinnedHost[]> {
        return this.queue.run(() => this.load());
    }

    /** Empty for a server that was never trusted. */
    async keysAt(place: Place): Promise<HostKey[]> {
        const hosts = await this.all();
        const { loss } = this;
        this.loss = null;
        if (loss) throw new Failure('other', `${loss} Every server will look new: check its fingerprint with care.`);
        return hosts.find(isAt(place))?.keys ?? [];
    }

    /** Null forgets the host. */
    set(place: Place, key: HostKey | null): Promise<void> {
        return this.queue.run(async () => {
            const hosts = (await this.load()).filter((pin) => !isAt(place)(pin));
            if (key)
                hosts.push({
                    host: place.host.toLowerCase(),
                    port: place.port,
                    keys: [{ type: key.type, fingerprint: key.fingerprint }],
                });
            await explaining('save', this.record.save(hosts));
            this.hosts = hosts;
        });
    }

    private async load(): Promise<PinnedHost[]> {
        return (this.hosts ??= (await explaining('read', this.record.load())) ?? []);
    }
}

function explaining<T>(verb: string, work: Promise<T>): Promise<T> {
    return work.catch((error: unknown) => {
        throw new Failure('other', `Could not ${verb} your trusted host keys. ${messageOf(error)}`);
    });
}
