import { type FileLocation, type FileRef, locationId } from '../sources/fileRef';
import { type Storage, StoredRecord } from '../storage/storedRecord';
import type { Encoding } from '../text/encodings';
import { fileRefAt, movedFile, movedId } from './movedFile';
import { historySchema, type StoredHistory } from './storedShapes';

const MAX_RECENT_FILES = 20;
const MAX_REMEMBERED_ENCODINGS = 500;

/** What is remembered of files after their tabs close: which were opened last, and the encodings chosen for them. */
export class FileHistory {
    private constructor(
        private readonly record: StoredRecord<StoredHistory>,
        private readonly history: StoredHistory,
    ) {}

    static async load(storage: Storage): Promise<FileHistory> {
        const record = new StoredRecord(storage, 'file-history', historySchema, 'your recent files');
        return new FileHistory(record, (await record.load()) ?? { recentFiles: [], encodings: [] });
    }

    get recentFiles(): FileRef[] {
        return this.history.recentFiles;
    }

    addRecent(fileRef: FileRef): void {
        const plain = fileRefAt({ ...fileRef, sudo: undefined }, fileRef);
        this.history.recentFiles = newest([plain, ...this.recentFiles], ({ id }) => id, MAX_RECENT_FILES);
    }

    clearRecent(): void {
        this.history.recentFiles = [];
    }

    encodingOf(file: FileLocation): Encoding | undefined {
        const id = locationId(file);
        return this.history.encodings.find(({ fileId }) => fileId === id)?.encoding;
    }

    /** With no encoding, forgets the file's. */
    setEncoding(file: FileLocation, encoding: Encoding | undefined): void {
        const fileId = locationId(file);
        const others = this.history.encodings.filter((entry) => entry.fileId !== fileId);
        this.history.encodings = encoding
            ? [{ fileId, encoding }, ...others].slice(0, MAX_REMEMBERED_ENCODINGS)
            : others;
    }

    follow(from: FileLocation, to: FileLocation): void {
        const { recentFiles, encodings } = this.history;
        const moved = recentFiles.map((fileRef) => movedFile(fileRef, from, to) ?? fileRef);
        this.history.recentFiles = newest(moved, ({ id }) => id, MAX_RECENT_FILES);
        // What was known of a file that the move replaced goes with it.
        this.history.encodings = encodings
            .filter(({ fileId }) => fileId !== locationId(to))
            .map((entry) => ({ ...entry, fileId: movedId(entry.fileId, from, to) ?? entry.fileId }));
    }

    save(): Promise<void> {
        return this.record.save(this.history);
    }
}

function newest<T>(items: T[], keyOf: (item: T) => string, limit: number): T[] {
    const keys = items.map(keyOf);
    return items.filter((item, index) => keys.indexOf(keyOf(item)) === index).slice(0, limit);
}
