import { createSharedServices } from './createSharedServices';
import { createWindowServices } from './createWindowServices';
import { createDocuments } from './documents/createDocuments';
import type { Platform } from './platform';
import type { Emit, Services } from './services';
import type { Storage } from './storage/storedRecord';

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

    const shared = await createSharedServices(platform, storage, emit);
    const documents = await createDocuments(MAIN_WINDOW, { ...shared, settings: shared.services.settings, emit });
    shared.everyWindow.add(documents);
    const own = await createWindowServices({ ...shared, documents, emit, onClose: () => {} });

    const state: typeof own.documents.state = () => {
        const messages = waiting;
        waiting = null;
        messages?.forEach(report);
        return own.documents.state();
    };
    return { ...shared.services, ...own, documents: { ...own.documents, state } };
}
