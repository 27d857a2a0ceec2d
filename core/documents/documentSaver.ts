import { Failure, type FailureCode } from '../failure';
import { type FileLocation, locationId } from '../sources/fileRef';
import type { DocumentFiles, Expectation, LoadedFile, StoreResult } from '../sources/fileService';
import type { DecodedFile } from '../text/decodeFile';
import { MAX_FILE_BYTES } from './documentReader';
import type { SaveOptions, SaveResult } from './documentService';
import type { FileHistory } from './fileHistory';
import { fileRefAt, withSudo } from './movedFile';
import type { OpenDocument } from './openDocument';
import type { Origins } from './origins';
import type { Snapshot } from './textBuffer';

/** After any other failure, the write may have gone through. */
const REFUSALS: FailureCode[] = ['permission-denied', 'read-only', 'disk-full', 'not-found', 'not-a-file', 'cancelled'];

export interface SaverContext {
    files: DocumentFiles;
    history: FileHistory;
    origins: Origins;
    sha256(bytes: Uint8Array): Promise<string>;
    /** Puts the document in recovery as it is now. A failure there must not stop a save. */
    checkpoint(): Promise<void>;
}

/** The one way in which a document reaches its file: encode, check the version, replace. */
export class DocumentSaver {
    constructor(private readonly context: SaverContext) {}

    save(document: OpenDocument, options: SaveOptions): Promise<SaveResult> {
        const { origins } = this.context;
        const { as } = options;
        return document.buffer.withSnapshot(async (snapshot) => {
            const { encoded } = snapshot;
            if (!('bytes' in encoded)) {
                return { outcome: 'unencodable', characters: encoded.unencodable, total: encoded.total };
            }
            const elsewhere = as && (locationId(as) !== document.fileRef.id || origins.isStranded(document));
            if (!elsewhere) origins.refuseIfStranded(document);
            // Text that only root could read stays sealed when root writes it elsewhere.
            const sudo = options.sudo ? (document.fileRef.sudo ?? 'saving') : undefined;
            const target = withSudo(elsewhere ? as : document.fileRef, sudo);
            const origin = origins.of(target);
            const result = elsewhere
                ? await this.storeElsewhere(target, encoded.bytes, options)
                : await this.replace(document, target, encoded.bytes, options);
            if (result.outcome !== 'stored') return result;

            // Unless it is saved elsewhere, the tab stays where it is: its file may have been renamed meanwhile.
            const place = elsewhere ? { ...result.fileRef, sudo: target.sudo } : withSudo(document.fileRef, sudo);
            const fileRef = fileRefAt(place, result.fileRef);
            this.markSaved(document, snapshot, encoded, { fileRef, version: result.version });
            if (elsewhere) document.setFile(fileRef, origin);
            return { outcome: 'saved' };
        });
    }

    /** Counts an unanswered save as done, if the file turns out to hold exactly what a save would write now. */
    async confirm(document: OpenDocument, file: LoadedFile): Promise<void> {
        const hash = await this.context.sha256(file.bytes);
        if (!document.buffer.unconfirmed.includes(hash)) return;
        await document.buffer.withSnapshot(async (snapshot) => {
            const { encoded } = snapshot;
            if (!('bytes' in encoded) || (await this.context.sha256(encoded.bytes)) !== hash) return;
            this.markSaved(document, snapshot, encoded, {
                ...file,
                fileRef: fileRefAt(document.fileRef, file.fileRef),
            });
        });
    }

    private storeElsewhere(file: FileLocation, bytes: Uint8Array, options: SaveOptions): Promise<StoreResult> {
        return this.withCheckpoint(file, () => {
            this.refuseIfOffline(file, options);
            return this.context.files.store(file, bytes, options.overwrite ? 'any' : 'absent');
        });
    }

    /** Notes what is about to be written, so that after a crash or a lost reply our own save is no conflict. */
    private async replace(
        document: OpenDocument,
        file: FileLocation,
        bytes: Uint8Array,
        options: SaveOptions,
    ): Promise<StoreResult> {
        const { buffer } = document;
        const earlier = buffer.unconfirmed;
        const write = async (): Promise<StoreResult> => {
            this.refuseIfOffline(file, options);
            const expected = buffer.version === null ? 'absent' : { version: buffer.version };
            // The file may have been renamed since the save began.
            return this.store(
                withSudo(document.fileRef, file.sudo),
                bytes,
                options.overwrite ? 'any' : expected,
                earlier,
            );
        };
        const changes = bytes !== buffer.base.bytes || buffer.dirty;
        if (changes) buffer.unconfirmed = [...new Set([...earlier, await this.context.sha256(bytes)])];
        try {
            const result = await (changes ? this.withCheckpoint(file, write) : write());
            if (result.outcome !== 'stored') buffer.unconfirmed = earlier;
            return result;
        } catch (error) {
            if (error instanceof Failure && REFUSALS.includes(error.code)) buffer.unconfirmed = earlier;
            throw error;
        }
    }

    /** A save to a server does not wait for the checkpoint, but its failure is not told before the text is safe. */
    private async withCheckpoint(file: FileLocation, write: () => Promise<StoreResult>): Promise<StoreResult> {
        const checkpoint = this.context.checkpoint();
        if (file.connectionId === undefined) await checkpoint;
        try {
            return await write();
        } catch (error) {
            await checkpoint;
            throw error;
        }
    }

    private refuseIfOffline(file: FileLocation, { offline }: SaveOptions): void {
        if (offline && this.context.origins.needsNetwork(file))
            throw new Failure('unreachable', 'This device is offline.');
    }

    private async store(
        file: FileLocation,
        bytes: Uint8Array,
        expected: Expectation,
        ours: string[],
    ): Promise<StoreResult> {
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

    private markSaved(
        document: OpenDocument,
        snapshot: Snapshot,
        saved: DecodedFile,
        { fileRef, version }: Omit<LoadedFile, 'bytes'>,
    ): void {
        const { history } = this.context;
        const elsewhere = fileRef.id !== document.fileRef.id;
        const chosen = snapshot.conversion.encoding?.id ?? history.encodingOf(document.fileRef);
        if (elsewhere || document.buffer.version === null) history.addRecent(fileRef);
        history.setEncoding(fileRef, chosen);
        document.buffer.markSaved(snapshot, saved, version);
        document.setFile(fileRef);
    }
}
