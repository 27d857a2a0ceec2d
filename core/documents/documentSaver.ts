import { Failure, type FailureCode } from '../failure';
import { type FileLocation, type FileRef, locationId } from '../sources/fileRef';
import type { DocumentFiles, Expectation, LoadedFile, StoreResult } from '../sources/fileService';
import { MAX_FILE_BYTES } from './documentReader';
import type { SaveResult } from './documentService';
import type { FileHistory } from './fileHistory';
import { fileRefAt } from './movedFile';
import type { OpenDocument } from './openDocument';
import type { Snapshot } from './textBuffer';

/** After any other failure, the write may have gone through. */
const REFUSALS: FailureCode[] = ['permission-denied', 'read-only', 'disk-full', 'not-found', 'not-a-file'];

export interface SaverContext {
    files: DocumentFiles;
    history: FileHistory;
    sha256(bytes: Uint8Array): Promise<string>;
    /** Puts the document in recovery as it is now. A failure there must not stop a save. */
    checkpoint(): Promise<void>;
}

/** The one way in which a document reaches its file: encode, check the version, replace. */
export class DocumentSaver {
    constructor(private readonly context: SaverContext) {}

    save(document: OpenDocument, overwrite: boolean, as?: FileLocation): Promise<SaveResult> {
        return document.buffer.withSnapshot(async (snapshot) => {
            const { encoded } = snapshot;
            if (!('bytes' in encoded)) {
                return { outcome: 'unencodable', characters: encoded.unencodable, total: encoded.total };
            }
            const elsewhere = as && locationId(as) !== document.fileRef.id;
            const result = elsewhere
                ? await this.storeElsewhere(as, encoded.bytes, overwrite)
                : await this.replace(document, encoded.bytes, overwrite);
            if (result.outcome !== 'stored') return result;

            // Unless it is saved elsewhere, the tab stays where it is: its file may have been renamed meanwhile.
            const fileRef = elsewhere ? result.fileRef : fileRefAt(document.fileRef, result.fileRef);
            this.markSaved(document, snapshot, { fileRef, bytes: encoded.bytes, version: result.version });
            return { outcome: 'saved' };
        });
    }

    /** Counts an unanswered save as done, if the file turns out to hold exactly what a save would write now. */
    async confirm(document: OpenDocument): Promise<void> {
        const file = await this.context.files.load(document.fileRef, MAX_FILE_BYTES);
        const hash = await this.context.sha256(file.bytes);
        if (!document.buffer.unconfirmed.includes(hash)) return;
        await document.buffer.withSnapshot(async (snapshot) => {
            if (!('bytes' in snapshot.encoded) || (await this.context.sha256(snapshot.encoded.bytes)) !== hash) return;
            this.markSaved(document, snapshot, { ...file, fileRef: fileRefAt(document.fileRef, file.fileRef) });
        });
    }

    private async storeElsewhere(file: FileLocation, bytes: Uint8Array, overwrite: boolean): Promise<StoreResult> {
        await this.context.checkpoint();
        return this.context.files.store(file, bytes, overwrite ? 'any' : 'absent');
    }

    /** Notes what is about to be written, so that after a crash or a lost reply our own save is no conflict. */
    private async replace(document: OpenDocument, bytes: Uint8Array, overwrite: boolean): Promise<StoreResult> {
        const { buffer } = document;
        const earlier = buffer.unconfirmed;
        if (bytes !== buffer.base.bytes || buffer.dirty) {
            buffer.unconfirmed = [...new Set([...earlier, await this.context.sha256(bytes)])];
            await this.context.checkpoint();
        }
        try {
            const expected = overwrite ? 'any' : buffer.version === null ? 'absent' : { version: buffer.version };
            const result = await this.store(document.fileRef, bytes, expected, earlier);
            if (result.outcome !== 'stored') buffer.unconfirmed = earlier;
            return result;
        } catch (error) {
            if (error instanceof Failure && REFUSALS.includes(error.code)) buffer.unconfirmed = earlier;
            throw error;
        }
    }

    private async store(file: FileRef, bytes: Uint8Array, expected: Expectation, ours: string[]): Promise<StoreResult> {
        const { files } = this.context;
        const result = await files.store(file, bytes, expected);
        if (result.outcome === 'stored' || result.outcome === 'deleted') return result;
        if (ours.length > 0) {
            const found = await files.load(file, MAX_FILE_BYTES);
            if (ours.includes(await this.context.sha256(found.bytes))) {
                return files.store(file, bytes, { version: found.version });
            }
        }
        // A new file whose name has been taken since is a conflict like any other.
        return { outcome: 'changed' };
    }

    private markSaved(document: OpenDocument, snapshot: Snapshot, { fileRef, bytes, version }: LoadedFile): void {
        const { history } = this.context;
        const elsewhere = fileRef.id !== document.fileRef.id;
        const chosen = snapshot.conversion.encoding?.id ?? history.encodingOf(document.fileRef);
        if (elsewhere || document.buffer.version === null) history.addRecent(fileRef);
        history.setEncoding(fileRef, chosen);
        document.buffer.markSaved(snapshot, bytes, version);
        document.setFile(fileRef);
    }
}
