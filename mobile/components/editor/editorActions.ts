import type { DocumentInfo } from '@text-editor/core/documents/documentService';
import { FONT_SIZES } from '@text-editor/core/settings/settings';
import type { Encoding } from '@text-editor/core/text/encodings';
import { type AppShortcutId, type ShortcutId, shortcutById } from '@text-editor/pages/shared/shortcuts';
import { askAi } from '@/components/assistant/askAi';
import { editCheck } from '@/components/checks/editCheck';
import { attempt } from '@/components/ui/overlays';
import { rollBack, showChanges } from '@/components/versions/rollBack';
import { useSettings } from '@/hooks/useSettings';
import { focusedDocument, useWorkspace } from '@/hooks/useWorkspace';
import { newWindow } from '@/platform/newWindow';
import { closeFind, openFind } from './find/findPanelState';
import { closeTab } from './flows/closing';
import type { FlowTools } from './flows/flowTools';
import { chooseLanguage, convertEncoding, convertLineEnding, reopenAs, reopenWithEncoding } from './flows/formats';
import { compare, goToLine, grep, stepTab } from './flows/moving';
import { newFile, openFile } from './flows/opening';
import { save, saveAs } from './flows/saving';

/** A shortcut that the page does not run itself has the action of its name. */
type PlainAction =
    | AppShortcutId
    | 'reopenWithEncoding'
    | 'keepEncoding'
    | 'convertEncoding'
    | 'convertLineEnding'
    | 'chooseLanguage'
    | 'toggleStacked'
    | 'toggleInvisibles'
    | 'toggleSoftWrap'
    | 'showChanges'
    | 'askAi'
    | 'editCheck'
    | 'compare';

/** All that the editor's controls and shortcuts can do. An action shows its own progress and failure. */
export interface EditorActions extends Record<PlainAction, () => void> {
    /** Resolves when the action has ended, its questions included. */
    runShortcut(id: ShortcutId): Promise<unknown>;
    showTab(id: string): void;
    closeTabOf(id: string): void;
    rollBackOf(id: string): void;
    reopenAs(encoding: Encoding): void;
}

export function createEditorActions(tools: FlowTools): EditorActions {
    const { documents, settings, editor } = tools;
    let latest: Promise<unknown> = Promise.resolve();
    const start = (work: () => Promise<unknown>, quiet = false): void => void (latest = attempt(work, { quiet }));
    const onDocument = (flow: (tools: FlowTools, document: DocumentInfo) => Promise<unknown>) => (): void => {
        const document = focusedDocument(useWorkspace.getState());
        if (document) start(() => flow(tools, document));
    };
    const toggleLayout = (key: 'split' | 'stacked') => (): void =>
        start(() => documents.arrange({ [key]: !useWorkspace.getState().workspace[key] }));
    const toggleSetting = (key: 'showInvisibles' | 'softWrap') => (): void =>
        start(() => settings.update({ [key]: !useSettings.getState()[key] }));
    const resizeText = (step: number) => (): void => {
        const fontSize = useSettings.getState().fontSize + step;
        if (fontSize >= FONT_SIZES.min && fontSize <= FONT_SIZES.max) start(() => settings.update({ fontSize }));
    };

    const actions: EditorActions = {
        runShortcut(id) {
            const { command } = shortcutById(id);
            latest = Promise.resolve();
            if (command) editor.run(command);
            else actions[id as AppShortcutId]();
            return latest;
        },

        newFile: () => start(() => newFile(tools)),
        newWindow: () => newWindow?.(),
        openFile: () => start(() => openFile(tools)),
        save() {
            const document = focusedDocument(useWorkspace.getState());
            // The status bar shows an upload, and unlike the progress mark it covers no text.
            if (document) start(() => save(tools, document.id), document.fileRef.connectionId !== undefined);
        },
        saveAs: onDocument(saveAs),
        showTab: (id) => start(() => documents.show(id)),
        nextTab: onDocument((_, document) => stepTab(tools, document, 1)),
        previousTab: onDocument((_, document) => stepTab(tools, document, -1)),
        closeTab: onDocument((_, { id }) => closeTab(tools, id)),
        closeTabOf: (id) => start(() => closeTab(tools, id)),

        reopenWithEncoding: onDocument(reopenWithEncoding),
        reopenAs: (encoding) => onDocument((_, document) => reopenAs(tools, document, encoding))(),
        keepEncoding: onDocument((_, { id }) => documents.dismissNotice(id)),
        convertEncoding: onDocument(convertEncoding),
        convertLineEnding: onDocument(convertLineEnding),
        chooseLanguage: onDocument(chooseLanguage),

        // Not waited for: the selection of a file that is still arriving comes long after the panel.
        find: onDocument(async () => void openFind(editor)),
        closeFind: () => closeFind(editor),
        grep: () => start(() => grep(tools)),
        goToLine: onDocument(goToLine),
        compare: onDocument(compare),
        showChanges: onDocument(showChanges),
        askAi: onDocument(askAi),
        editCheck: onDocument(editCheck),
        rollBackOf: (id) => start(() => rollBack(tools, id)),

        switchToTerminal: tools.showTerminal,
        toggleSplit: toggleLayout('split'),
        toggleStacked: toggleLayout('stacked'),
        toggleInvisibles: toggleSetting('showInvisibles'),
        toggleSoftWrap: toggleSetting('softWrap'),
        largerText: resizeText(1),
        smallerText: resizeText(-1),
    };
    return actions;
}
