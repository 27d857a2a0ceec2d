import type { ConnectionBook } from '../connections/connectionService';
import type { Platform } from '../platform';
import type { SettingsService } from '../settings/settings';
import { isOnServer } from '../sources/fileRef';
import type { DocumentFiles } from '../sources/fileService';
import { sealed } from '../storage/sealed';
import type { Storage } from '../storage/storedRecord';
import type { WindowDocuments } from './documentParts';
import { DocumentReader } from './documentReader';
import { DocumentSaver } from './documentSaver';
import { FileHistory } from './fileHistory';
import { Origins } from './origins';
import { Recovery } from './recovery';
import { resume } from './refreshing';

export interface DocumentsContext {
    platform: Platform;
    storage: Storage;
    files: DocumentFiles;
    book: Pick<ConnectionBook, 'get'>;
    settings: SettingsService;
    everyWindow: Set<WindowDocuments>;
}

/** What the documents of all windows have in common. */
export interface SharedDocuments {
    everyWindow: Set<WindowDocuments>;
    recovery: Recovery;
    reader: DocumentReader;
    saver: DocumentSaver;
    history: FileHistory;
    origins: Origins;
    storage: Storage;
    /** Holds the logins that any window's tabs use, and has each window's screens hear of what changed for them. */
    publish(): void;
}

export async function loadSharedDocuments(context: DocumentsContext): Promise<SharedDocuments> {
    const { platform, storage, files, book, settings, everyWindow } = context;
    const history = await FileHistory.load(storage);
    const blobs = {
        plain: platform.drafts,
        sealed: sealed(platform.drafts, platform.secrets, platform.randomBytes),
        sha256: platform.sha256,
    };
    const recovery = await Recovery.restore(storage, blobs, history);
    const origins = new Origins(book);
    const reader = new DocumentReader(files, settings, history, origins);
    const saver = new DocumentSaver({
        files,
        history,
        origins,
        sha256: (bytes) => platform.sha256(bytes),
        checkpoint: () => recovery.writeOrReport(),
    });
    let kept = '';

    function publish(): void {
        const documents = [...everyWindow].flatMap(({ parts }) => parts.tabs.all());
        const ids = [
            ...new Set(documents.flatMap(({ fileRef }) => (isOnServer(fileRef) && fileRef.connectionId) || [])),
        ].sort();
        if (ids.join() !== kept) files.keepOpen(ids);
        kept = ids.join();
        for (const window of everyWindow) window.publish();
    }

    files.onMoved((from, to) => {
        for (const { parts } of everyWindow) parts.tabs.follow(from, to, origins);
        history.follow(from, to);
        publish();
        void recovery.writeOrReport();
    });
    files.onReachable((connectionId) => everyWindow.forEach(({ parts }) => void resume(parts, connectionId)));

    return { everyWindow, recovery, reader, saver, history, origins, storage, publish };
}
