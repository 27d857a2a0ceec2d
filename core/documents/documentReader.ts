import type { Text } from '@codemirror/state';
import { inTurns } from '../async/steps';
import { Failure, isFailure } from '../failure';
import type { SettingsService } from '../settings/settings';
import type { FileLocation, FileRef } from '../sources/fileRef';
import type { DocumentFiles, LoadedFile } from '../sources/fileService';
import { parentPath } from '../sources/paths';
import { decodeFileInSteps, type DecodeOptions } from '../text/decodeFile';
import type { Encoding } from '../text/encodings';
import type { FileHistory } from './fileHistory';
import { fileRefAt } from './movedFile';
import type { OpenDocument } from './openDocument';
import type { Origins } from './origins';
import { TextBuffer } from './textBuffer';

export const MAX_FILE_BYTES = 50 * 1024 * 1024;

/** A file as it was read. One that does not exist yet has no bytes and no version. */
export type FileContent = Omit<LoadedFile, 'version'> & { version: string | null };

/** Turns files into buffers. */
export class DocumentReader {
    constructor(
        private readonly files: DocumentFiles,
        private readonly settings: SettingsService,
        private readonly history: FileHistory,
        private readonly origins: Origins,
    ) {}

    isReachable(document: OpenDocument): boolean {
        return !this.origins.isStranded(document) && this.files.isReachable(document.fileRef);
    }

    /** Whether its file can be read with no login and no question to the user. */
    readsQuietly(document: OpenDocument): boolean {
        return document.fileRef.sudo !== 'reading' && this.isReachable(document);
    }

    async load(file: FileLocation): Promise<LoadedFile> {
        const { fileRef, ...content } = await this.files.load(file, MAX_FILE_BYTES);
        return { ...content, fileRef: fileRefAt({ ...fileRef, sudo: file.sudo }, fileRef) };
    }

    async read(file: FileLocation, mayBeNew = false): Promise<FileContent> {
        try {
            return await this.load(file);
        } catch (error) {
            if (!mayBeNew || !isFailure(error, 'not-found')) throw error;
            const fileRef = fileRefAt(file, { size: 0, modifiedAt: new Date().toISOString() });
            return { fileRef, bytes: new Uint8Array(), version: null };
        }
    }

    /** A mistyped folder would otherwise look like an empty file, and one that can never be saved. */
    async refuseIfNoFolder(file: FileLocation): Promise<void> {
        const path = parentPath(file.path);
        const folder = await this.files.stat({ ...file, path });
        if (folder?.kind !== 'folder') throw new Failure('not-found', `There is no folder ${path}.`);
    }

    /** How each file would be decoded, were it opened now. */
    async decoding(): Promise<(file: FileLocation) => DecodeOptions> {
        const { defaultEncoding, defaultLineEnding } = await this.settings.get();
        return (file) => ({
            chosen: this.history.encodingOf(file),
            connectionEncoding: this.origins.encodingOf(file),
            defaultEncoding,
            defaultLineEnding,
        });
    }

    async decode({ fileRef, bytes, version }: FileContent, encoding?: Encoding): Promise<TextBuffer> {
        const options = (await this.decoding())(fileRef);
        const file = await inTurns(decodeFileInSteps(bytes, { ...options, chosen: encoding ?? options.chosen }));
        return new TextBuffer(file, version);
    }

    /** Replaces the document's content with its file's. The only unsaved text that it drops is `givenUp`. */
    async reload(document: OpenDocument, encoding?: Encoding, givenUp?: Text): Promise<void> {
        this.origins.refuseIfStranded(document);
        const { fileRef, isNew } = document.stored();
        const content = await this.read(fileRef, isNew);
        const buffer = await this.decode(content, encoding);
        if (document.dirty && !givenUp?.eq(document.buffer.text)) {
            throw new Failure('other', `${fileRef.name} was not reopened, because it was edited in the meantime.`);
        }
        // The file may have been renamed while it was being read.
        document.fill(fileRefAt(document.fileRef, content.fileRef), buffer);
        if (encoding) this.history.setEncoding(document.fileRef, encoding);
    }

    /** A file that has gone has not changed: its text stays as it is. */
    async looksChanged(fileRef: FileRef): Promise<boolean> {
        const entry = await this.files.stat(fileRef);
        return entry !== null && (entry.size !== fileRef.size || entry.modifiedAt !== fileRef.modifiedAt);
    }

    /** Gives a clean document what its file was found to hold. The same content keeps the editor's undo history. */
    async update(document: OpenDocument, content: FileContent): Promise<void> {
        const same = document.loaded && content.version === document.buffer.version;
        const fresh = same ? null : await this.decode(content);
        if (document.dirty || document.fileRef.id !== content.fileRef.id) return;
        if (fresh) document.fill(content.fileRef, fresh);
        else document.setFile(content.fileRef);
    }
}
