import { createChecks } from './checks/createChecks';
import { createConnections } from './connections/createConnections';
import { createDocuments } from './documents/createDocuments';
import { createKeys } from './keys/createKeys';
import { createKeyInstaller } from './keys/installKey';
import type { Platform } from './platform';
import { NO_SERVERS, type Publish } from './serversState';
import type { Emit, Services } from './services';
import { createSettings } from './settings/createSettings';
import { createFiles } from './sources/createFiles';
import { createLogins } from './ssh/createLogins';
import type { Storage } from './storage/storedRecord';
import { createTerminals } from './terminal/createTerminals';
import { createVersions } from './versions/createVersions';

const MAIN_WINDOW = 'main';

/** Puts the core together on a runtime's platform, with what the last run left behind restored. */
export async function createServices(platform: Platform, emit: Emit): Promise<Services> {
    // No screen listens during start-up, so problems wait until one first asks for the workspace.
    let waiting: string[] | null = [];
    const report = (message: string): void => {
        if (waiting) waiting.push(message);
        else emit({ type: 'problem', message });
    };
    const storage: Storage = { store: platform.records, randomId: () => platform.randomId(), report };

    let servers = NO_SERVERS;
    const publish: Publish = (changes) => {
        servers = { ...servers, ...changes };
        emit({ type: 'servers', changes });
    };

    const settings = await createSettings(storage, emit);
    const connections = await createConnections(storage, platform.secrets, publish, (id) =>
        servers.terminals.some(({ connectionId, state }) => connectionId === id && state === 'open'),
    );
    const keys = await createKeys(platform, storage, publish);
    const logins = createLogins({ platform, book: connections.book, keyRing: keys.ring, publish, report });
    const {
        service: files,
        documentFiles,
        runCommand,
        terminalLinks,
        followTerminals,
    } = createFiles(platform, {
        ...logins,
        book: connections.book,
        publish,
    });
    const terminals = await createTerminals({
        storage,
        book: connections.book,
        links: terminalLinks,
        publish(changes) {
            publish(changes);
            followTerminals(servers.terminals);
        },
        emit,
    });
    const onServers = { storage, book: connections.book, files: documentFiles };
    const checks = await createChecks({ ...onServers, runCommand, publish });
    const versions = createVersions({ ...onServers, platform, onSaved: checks.afterSave });
    const documents = await createDocuments(MAIN_WINDOW, {
        platform,
        storage,
        files: versions.files,
        book: connections.book,
        settings,
        emit,
    });

    const state: typeof documents.state = () => {
        const messages = waiting;
        waiting = null;
        messages?.forEach(report);
        return documents.state();
    };
    return {
        files,
        checks: checks.service,
        versions: versions.service,
        settings,
        connections: connections.service,
        keys: { ...keys.service, ...createKeyInstaller(keys, connections.book, logins) },
        logins: logins.service,
        terminals,
        documents: { ...documents, state },
        servers: { state: async () => servers, isReachable: async (location) => documentFiles.isReachable(location) },
    };
}
