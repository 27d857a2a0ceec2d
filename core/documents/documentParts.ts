import type { Storage } from '../storage/storedRecord';
import type { DocumentReader } from './documentReader';
import type { DocumentSaver } from './documentSaver';
import type { DocumentService } from './documentService';
import type { FileHistory } from './fileHistory';
import type { OpenDocument } from './openDocument';
import type { Origins } from './origins';
import type { Tabs } from './tabs';

/** What the pieces of one window's document service share. */
export interface DocumentParts {
    tabs: Tabs;
    reader: DocumentReader;
    saver: DocumentSaver;
    history: FileHistory;
    origins: Origins;
    storage: Storage;
    /** Follows every change: the screens hear of it if it shows, and recovery gets it. */
    changed: () => void;
    /** Waits its turn among the document's loads and saves. */
    inTurn: <T>(document: OpenDocument, task: () => Promise<T>) => Promise<T>;
}

/** One window's documents: as its screens use them, and as other services do. */
export interface WindowDocuments {
    service: DocumentService;
    parts: DocumentParts;
    /** Tells the window's screens of its state, if that has changed. */
    publish(): void;
    /** Ends this window. Its tabs with unsaved changes go to the other, and are returned. */
    closeInto(heir: WindowDocuments): OpenDocument[];
}
