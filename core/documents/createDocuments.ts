import { Failure } from '../failure';
import type { Platform } from '../platform';
import type { Emit } from '../services';
import type { SettingsService } from '../settings/settings';
import type { FileLocation } from '../sources/fileRef';
import type { DocumentFiles } from '../sources/fileService';
import type { Storage } from '../storage/storedRecord';
import { looksBinary } from '../text/decodeFile';
import { DocumentReader } from './documentReader';
import { DocumentSaver } from './documentSaver';
import type { DocumentService, OpenResult, WorkspaceState } from './documentService';
import { FileHistory } from './fileHistory';
import { OpenDocument } from './openDocument';
import { Recovery } from './recovery';
import { conversionSchema, positionSchema, tabSchema } from './storedShapes';
import { arrange, moveTab, showTab } from './workspace';

export interface DocumentsContext {
    platform: Platform;
    storage: Storage;
    files: DocumentFiles;
    settings: SettingsService;
    emit: Emit;
}

export async function createDocuments(windowId: string, context: DocumentsContext): Promise<DocumentService> {
    const { platform, storage, files, settings, emit } = context;
    const history = await FileHistory.load(storage);
    const recovery = await Recovery.restore(windowId, storage, platform.drafts, history);
    const { tabs } = recovery;
    const reader = new DocumentReader(files, settings, history);
    const saver = new DocumentSaver({
        files,
        history,
        sha256: (bytes) => platform.sha256(bytes),
        checkpoint: () => recovery.writeOrReport(),
    });

    const state = (): WorkspaceState => ({
        workspace: tabs.workspace,
        documents: Object.fromEntries(tabs.all().map((document) => [document.id, document.info()])),
        recentFiles: history.recentFiles,
    });
    let published = JSON.stringify(state());

    /** Follows every change: the screens hear of it if it shows, and recovery gets it. */
    function changed(): void {
        recovery.writeSoon();
        const current = state();
        const text = JSON.stringify(current);
        if (text === published) return;
        published = text;
        emit({ type: 'workspace', state: current });
    }

    /** Waits its turn among the document's loads and saves. */
    function inTurn<T>(document: OpenDocument, task: () => Promise<T>): Promise<T> {
        return document.fileTasks.run(() => task().finally(changed));
    }

    /** Calls `use` at once if the document is loaded, which keeps calls in their order. */
    async function withLoaded<T>(id: string, use: (document: OpenDocument) => T | Promise<T>): Promise<T> {
        const document = tabs.get(id);
        if (!document.loaded)
            await inTurn(document, async () => (document.loaded ? undefined : reader.reload(document)));
        return use(document);
    }

    function reveal(document: OpenDocument): OpenResult {
        tabs.workspace = showTab(tabs.workspace, document.id);
        if (!document.stored().isNew) history.addRecent(document.fileRef);
        changed();
        return { outcome: 'opened', id: document.id };
    }

    function refuseToReplaceEdits(document: OpenDocument, file: FileLocation): void {
        const other = tabs.showing(file).find((twin) => twin !== document && twin.dirty);
        if (!other || tabs.showing(file).includes(document)) return;
        throw new Failure('other', `${other.fileRef.name} has unsaved changes in another tab. Save or close it first.`);
    }

    /** A file that cannot be read just now is left as it is: the next save will name the cause. */
    async function refresh(document: OpenDocument): Promise<void> {
        await inTurn(document, async () => {
            if (!document.loaded) return;
            if (document.buffer.unconfirmed.length > 0) await saver.confirm(document);
            else if (!document.dirty) await reader.refresh(document);
        }).catch(() => undefined);
    }

    files.onMoved((from, to) => {
        tabs.follow(from, to);
        history.follow(from, to);
        changed();
        void recovery.writeOrReport();
    });
    // The last run may have ended between a save and the removal of its draft.
    for (const document of tabs.all()) if (document.dirty) void refresh(document);

    return {
        state: async () => state(),

        async open(file, { allowBinary = false, create = false } = {}) {
            const [present] = tabs.showing(file);
            if (present) return reveal(present);
            const content = await reader.read(file, create);
            if (!allowBinary && !history.encodingOf(content.fileRef) && looksBinary(content.bytes))
                return { outcome: 'binary' };
            const buffer = await reader.decode(content);
            // Another call may have opened the file while this one was reading it.
            const [document = OpenDocument.of(platform.randomId(), content.fileRef, buffer)] = tabs.showing(
                content.fileRef,
            );
            tabs.add(document);
            return reveal(document);
        },
        async close(id) {
            tabs.close(id);
            changed();
            await recovery.writeOrReport();
        },
        async show(id, pane) {
            tabs.workspace = showTab(tabs.workspace, tabs.get(id).id, pane);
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

        save: (id, { overwrite = false, as } = {}) =>
            withLoaded(id, async (document) => {
                const result = await inTurn(document, async () => {
                    if (as) refuseToReplaceEdits(document, as);
                    const saved = await saver.save(document, overwrite, as);
                    if (saved.outcome === 'saved') tabs.closeCleanTwins(document);
                    return saved;
                });
                await recovery.writeOrReport();
                return result;
            }),
        async reopen(id, encoding) {
            const document = tabs.get(id);
            await inTurn(document, () => reader.reload(document, encoding));
            await recovery.writeOrReport();
        },
        async refresh() {
            await Promise.all(tabs.all().map(refresh));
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
}
