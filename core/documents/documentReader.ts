import { isFailure } from '../failure';
import type { SettingsService } from '../settings/settings';
import type { FileLocation } from '../sources/fileRef';
import type { DocumentFiles, LoadedFile } from '../sources/fileService';
import { decodeFile } from '../text/decodeFile';
import type { Encoding } from '../text/encodings';
import type { FileHistory } from './fileHistory';
import { fileRefAt } from './movedFile';
import type { OpenDocument } from './openDocument';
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
    ) {}

    async read(file: FileLocation, mayBeNew = false): Promise<FileContent> {
        try {
            return await this.files.load(file, MAX_FILE_BYTES);
        } catch (error) {
            if (!mayBeNew || !isFailure(error, 'not-found')) throw error;
            const fileRef = fileRefAt(file, { size: 0, modifiedAt: new Date().toISOString() });
            return { fileRef, bytes: new Uint8Array(), version: null };
        }
    }

    async decode({ fileRef, bytes, version }: FileContent, encoding?: Encoding): Promise<TextBuffer> {
        const { defaultEncoding, defaultLineEnding } = await this.settings.get();
        const chosen = encoding ?? this.history.encodingOf(fileRef);
        return new TextBuffer(decodeFile(bytes, { chosen, defaultEncoding, defaultLineEnding }), version);
    }

    /** Replaces the document's content with its file's. */
    async reload(document: OpenDocument, encoding?: Encoding): Promise<void> {
        const { fileRef, isNew } = document.stored();
        const content = await this.read(fileRef, isNew);
        const buffer = await this.decode(content, encoding);
        // The file may have been renamed while it was being read.
        document.fill(fileRefAt(document.fileRef, content.fileRef), buffer);
        if (encoding) this.history.setEncoding(document.fileRef, encoding);
    }

    /** Reloads a clean document if its file has changed. A file that has gone leaves the text as it is. */
    async refresh(document: OpenDocument): Promise<void> {
        const { fileRef, buffer } = document;
        const entry = await this.files.stat(fileRef);
        if (!entry || (entry.size === fileRef.size && entry.modifiedAt === fileRef.modifiedAt)) return;
        const content = await this.read(fileRef);
        const fresh = content.version === buffer.version ? null : await this.decode(content);
        if (document.dirty || document.fileRef !== fileRef) return;
        if (fresh) document.fill(content.fileRef, fresh);
        else document.setFile(content.fileRef);
    }
}
