import { createQueue } from '../async/queue';
import type { Drives } from '../cloud/createCloud';
import type { Connection } from '../connections/connection';
import type { Platform } from '../platform';
import type { Publish } from '../serversState';
import { sealed } from '../storage/sealed';
import { createFileService } from './createFileService';
import type { DocumentFiles, FileService } from './fileService';
import { createJournals } from './journal';
import { createVisit, toRef, type Visit } from './places';
import { createServers, type ServerAccess, type Servers } from './remote/createServers';
import { repairAtStart } from './remote/repairAtStart';
import { repairFiles } from './repair';
import type { Site } from './site';
import { storeFile } from './storeFile';
import { createTransfers, type Transfers } from './transfers';
import { Conflict, versionOf } from './version';

export interface Files extends Pick<Servers, 'runCommand' | 'terminalLinks' | 'followTerminals'> {
    service: FileService;
    documentFiles: DocumentFiles;
    visit: Visit;
    journalOf: ReturnType<typeof createJournals>;
    transfers: Transfers;
    /** Call at start-up. Resolves to a warning for each file that has to wait for the user. */
    repairServer(connection: Connection): Promise<string[]>;
}

/** Call once per platform: each place first repairs what the last run left unfinished, and its calls wait for that. */
export function createFiles(
    platform: Platform,
    access: ServerAccess & { publish: Publish },
    drives?: () => Drives,
): Files {
    const { localFiles: source, sha256, randomId } = platform;
    const journalOf = createJournals(
        platform.journal,
        sealed(platform.journal, platform.secrets, platform.randomBytes),
    );
    const local: Site = { source, sha256, randomId, journal: journalOf({}), isRemote: false, saves: createQueue() };
    const repaired = repairFiles(local);
    const servers = createServers({ ...access, sha256, randomId, journalOf });
    const visit = createVisit({ use: (_, work) => repaired.then(() => work(local)) }, (source, id) =>
        source === 'cloud' && drives ? drives().get(id) : servers.placeOf(source, id),
    );
    const transfers = createTransfers(access.publish, randomId);
    const moveListeners: Parameters<DocumentFiles['onMoved']>[0][] = [];

    const service = createFileService({
        visit,
        transfers,
        connection: (id) => access.book.get(id),
        onMoved: (from, to) => moveListeners.forEach((tell) => tell(from, to)),
    });

    const documentFiles: DocumentFiles = {
        stat: service.stat,
        realPath: (location) => visit(location, 'read', (site, path) => site.source.realPath(path)),
        load: (file, maxBytes) =>
            visit(file, 'read', async (site, path) => {
                await site.saves.drained();
                const { facts, bytes } = await site.source.read(path, maxBytes);
                return { fileRef: toRef(file, path, facts), bytes, version: await versionOf(site, bytes) };
            }),
        store: (file, bytes, expected) =>
            visit(file, 'write', async (site, path) => {
                try {
                    const { facts, version } = await site.saves.run(() => storeFile(site, path, bytes, expected));
                    return { outcome: 'stored', fileRef: toRef(file, path, facts), version };
                } catch (error) {
                    if (error instanceof Conflict) return { outcome: error.outcome };
                    throw error;
                }
            }),
        onMoved: (listener) => void moveListeners.push(listener),
        isReachable: ({ source, connectionId }) =>
            source === 'local' ||
            source === 'cloud' ||
            (connectionId !== undefined && servers.isUp(source, connectionId)),
        onReachable: (listener) => [servers, drives?.()].forEach((places) => places?.onReachable(listener)),
        keepOpen: servers.keepOpen,
    };

    const { runCommand, terminalLinks, followTerminals } = servers;
    const repairServer: Files['repairServer'] = (connection) => repairAtStart(connection, servers, journalOf);
    return {
        service,
        documentFiles,
        visit,
        journalOf,
        transfers,
        repairServer,
        runCommand,
        terminalLinks,
        followTerminals,
    };
}
