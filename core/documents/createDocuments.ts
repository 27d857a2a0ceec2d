import type { ConnectionBook } from '../connections/connectionService';
import { Failure } from '../failure';
import type { Platform } from '../platform';
import type { Emit } from '../services';
import type { SettingsService } from '../settings/settings';
import type { FileLocation } from '../sources/fileRef';
import type { DocumentFiles } from '../sources/fileService';
import { sealed } from '../storage/sealed';
import type { Storage } from '../storage/storedRecord';
import { DocumentOpener } from './documentOpener';
import type { DocumentParts, WindowDocuments } from './documentParts';
import { DocumentReader } from './documentReader';
import { DocumentSaver } from './documentSaver';
import type { DocumentService, SaveOptions, SaveResult, WorkspaceState } from './documentService';
import { FileHistory } from './fileHistory';
import type { OpenDocument } from './openDocument';
import { Origins } from './origins';
import { Recovery } from './recovery';
import { refresh, resume } from './refreshing';
import { conversionSchema, positionSchema, tabSchema } from './storedShapes';
import { arrange, moveTab, showTab } from './workspace';

export interface DocumentsContext {
    platform: Platform;
    storage: Storage;
    files: DocumentFiles;
    book: Pick<ConnectionBook, 'get'>;
    settings: SettingsService;
    emit: Emit;
}

export async function createDocuments(windowId: string, context: DocumentsContext): Promise<WindowDocuments> {
    const { platform, storage, files, book, settings, emit } = context;
    const history = await FileHistory.load(storage);
    const blobs = { plain: platform.drafts, sealed: sealed(platform.drafts, platform.secrets, platform.randomBytes) };
    const recovery = await Recovery.restore(windowId, storage, blobs, history);
    const { tabs } = recovery;
    const origins = new Origins(book);
    const reader = new DocumentReader(files, settings, history, origins);
    const saver = new DocumentSaver({
        files,
        history,
        origins,
        sha256: (bytes) => platform.sha256(bytes),
        checkpoint: () => recovery.writeOrReport(),
    });

    const state = (): WorkspaceState => ({
        workspace: tabs.workspace,
        documents: Object.fromEntries(tabs.all().map((document) => [document.id, document.info()])),
        recentFiles: history.recentFiles,
    });
    let published = JSON.stringify(state());

    const parts: DocumentParts = { tabs, reader, saver, history, origins, storage, changed, inTurn };
    const opener = new DocumentOpener(parts);
    let kept = '';

    function keepLogins(): void {
        const ids = [...new Set(tabs.all().flatMap(({ fileRef }) => fileRef.connectionId ?? []))].sort();
        if (ids.join() !== kept) files.keepOpen(ids);
        kept = ids.join();
    }

    function changed(): void {
        recovery.writeSoon();
        const current = state();
        const text = JSON.stringify(current);
        if (text === published) return;
        published = text;
        keepLogins();
        emit({ type: 'workspace', state: current });
    }

    function inTurn<T>(document: OpenDocument, task: () => Promise<T>): Promise<T> {
        return document.fileTasks.run(() => task().finally(changed));
    }

    /** Calls `use` at once if the document is loaded, which keeps calls in their order. */
    async function withLoaded<T>(id: string, use: (document: OpenDocument) => T | Promise<T>): Promise<T> {
        const document = tabs.get(id);
        if (!document.loaded) await opener.load(document);
        return use(document);
    }

    function refuseToReplaceEdits(document: OpenDocument, file: FileLocation): void {
        const other = tabs.showing(file).find((twin) => twin !== document && twin.dirty);
        if (!other || tabs.showing(file).includes(document)) return;
        throw new Failure('other', `${other.fileRef.name} has unsaved changes in another tab. Save or close it first.`);
    }

    async function save(document: OpenDocument, options: SaveOptions): Promise<SaveResult> {
        const uploads = (options.as ?? document.fileRef).connectionId === undefined ? 0 : 1;
        document.uploads += uploads;
        changed();
        const result = await inTurn(document, async () => {
            try {
                document.linkReturned = false;
                if (options.as) refuseToReplaceEdits(document, options.as);
                const saved = await saver.save(document, options);
                if (saved.outcome === 'saved') tabs.closeCleanTwins(document);
                return saved;
            } finally {
                document.uploads -= uploads;
            }
        });
        await recovery.writeOrReport();
        return result;
    }

    files.onMoved((from, to) => {
        tabs.follow(from, to, origins);
        history.follow(from, to);
        changed();
        void recovery.writeOrReport();
    });
    files.onReachable((connectionId) => void resume(parts, connectionId));
    keepLogins();
    // The last run may have ended between a save and the removal of its draft.
    for (const document of tabs.all()) if (document.dirty) void refresh(parts, document);

    const service: DocumentService = {
        state: async () => state(),

        open: (file, options) => opener.open(file, options),
        async close(id) {
            tabs.close(id);
            changed();
            await recovery.writeOrReport();
        },
        async show(id, pane) {
            opener.want(tabs.get(id));
            tabs.workspace = showTab(tabs.workspace, id, pane);
            changed();
        },
        async moveTab(id, index) {
            tabs.workspace = moveTab(tabs.workspace, tabs.get(id).id, index);
            changed();
        },
        async arrange(layout) {
            tabs.workspace = arrange(tabs.workspace, layout);
            changed();
        },
        async clearRecentFiles() {
            history.clearRecent();
            changed();
        },

        head: (id) => withLoaded(id, (document) => document.head()),
        slice: (id, from, to) => withLoaded(id, (document) => document.slice(from, to)),
        async edit(id, edit) {
            const document = tabs.get(id);
            const wasDirty = document.dirty;
            document.edit(edit);
            if (document.dirty === wasDirty) recovery.writeSoon();
            else changed();
        },
        async rememberPosition(id, position) {
            // The page may report a last position for a tab that has just closed.
            if (!tabs.has(id)) return;
            tabs.get(id).setPosition(positionSchema.parse(position));
            recovery.writeSoon();
        },

        save: (id, options = {}) => withLoaded(id, (document) => save(document, options)),
        async reopen(id, encoding) {
            const document = tabs.get(id);
            await inTurn(document, () => reader.reload(document, encoding));
            await recovery.writeOrReport();
        },
        async refresh() {
            await Promise.all(tabs.all().map((document) => refresh(parts, document)));
        },
        convert: (id, conversion) =>
            withLoaded(id, ({ buffer }) => {
                buffer.convert(conversionSchema.parse(conversion));
                changed();
            }),
        async setLanguage(id, language) {
            tabs.get(id).setLanguage(tabSchema.shape.language.parse(language));
            changed();
        },
        dismissNotice: (id) =>
            withLoaded(id, ({ buffer, fileRef }) => {
                buffer.base = { ...buffer.base, notice: null };
                history.setEncoding(fileRef, buffer.base.format.encoding);
                changed();
            }),

        storedText: async (file) => (await reader.decode(await reader.read(file))).text.toString(),
        flush: () => recovery.write(),
    };
    return { service, parts };
}
