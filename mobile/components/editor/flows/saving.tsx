import type { DocumentInfo, SaveOptions, SaveResult } from '@text-editor/core/documents/documentService';
import { notSaved } from '@text-editor/core/documents/notSaved';
import { quotedName } from '@text-editor/core/sources/fileFailure';
import type { FileLocation } from '@text-editor/core/sources/fileRef';
import { getNetworkStateAsync, NetworkStateType } from 'expo-network';
import { AccessibilityInfo } from 'react-native';
import { parentOf } from '@/components/files/folderTrail';
import { pickSaveTarget } from '@/components/files/pickLocation';
import { useOverlays } from '@/components/ui/overlay/overlayStack';
import { ask, showSheet } from '@/components/ui/overlays';
import { useServers } from '@/hooks/useServers';
import { connectionOf } from '../remote/serverOf';
import { type UnencodableAnswer, UnencodableSheet } from '../UnencodableSheet';
import { type FlowTools, onePerDocument, settled } from './flowTools';
import { offerSudo, sudoMayHelp } from './sudo';

type Refusal = Exclude<SaveResult, { outcome: 'saved' }> | { outcome: 'denied' };

const oneQuestion = onePerDocument();

async function isOffline(): Promise<boolean> {
    const state = await getNetworkStateAsync().catch(() => null);
    return state?.type === NetworkStateType.NONE;
}

async function trySave(
    { documents }: FlowTools,
    document: DocumentInfo,
    options: SaveOptions,
): Promise<SaveResult | Refusal> {
    const file: FileLocation = options.as ?? document.fileRef;
    const remote = file.connectionId !== undefined;
    try {
        return await documents.save(document.id, remote ? { ...options, offline: await isOffline() } : options);
    } catch (error) {
        if (sudoMayHelp(error, file) && !file.sudo && !options.sudo) return { outcome: 'denied' };
        throw notSaved(error, { remote });
    }
}

/** Saves, asking about whatever stands in the way. Resolves to whether the file was written. */
export async function save(tools: FlowTools, id: string, options: SaveOptions = {}): Promise<boolean> {
    const document = await settled(tools, id).catch((error: unknown) => Promise.reject(notSaved(error)));
    if (!document) return false;
    const result = await trySave(tools, document, options);
    if (result.outcome === 'saved') {
        dropNotSaved();
        AccessibilityInfo.announceForAccessibility('Saved');
        return true;
    }
    const retry = await oneQuestion(id, () => askWayOut(tools, document, options, result));
    return retry !== null && save(tools, id, retry);
}

/** For when the news of an earlier failure would mislead. */
export function dropNotSaved(): void {
    if (useOverlays.getState().toast?.message.startsWith('Not saved')) useOverlays.setState({ toast: null });
}

export async function saveAs(tools: FlowTools, document: DocumentInfo): Promise<boolean> {
    const options = await askTarget(document);
    return options !== null && save(tools, document.id, options);
}

async function askTarget(document: DocumentInfo): Promise<SaveOptions | null> {
    const { fileRef, origin } = document;
    const stranded = origin && !connectionOf(document, useServers.getState().connections);
    const target = await pickSaveTarget({ start: stranded ? undefined : parentOf(fileRef), name: fileRef.name });
    return target && { as: target };
}

/** Resolves to the options for another try, or to null if the user leaves the file unsaved. */
async function askWayOut(
    tools: FlowTools,
    document: DocumentInfo,
    options: SaveOptions,
    refusal: Refusal,
): Promise<SaveOptions | null> {
    const { id, fileRef } = document;
    const overwriting = { ...options, overwrite: true };
    switch (refusal.outcome) {
        case 'denied':
            return (await offerSudo('Save', options.as ?? fileRef)) ? { ...options, sudo: true } : null;
        case 'changed': {
            const cause = refusal.savedInAnother ? `Another ${refusal.savedInAnother} saved` : 'Something else changed';
            const answer = await ask({
                title: `${quotedName(fileRef.path)} has changed`,
                message: `${cause} the file after you opened it. Overwriting loses those changes.`,
                actions: ['Overwrite', 'Compare'],
                destructive: 'Overwrite',
            });
            if (answer === 'Compare') tools.showCompare({ left: { file: fileRef }, right: { documentId: id } });
            return answer === 'Overwrite' ? overwriting : null;
        }
        case 'deleted': {
            const answer = await ask({
                title: `${quotedName(fileRef.path)} is gone`,
                message: 'The file was deleted or moved after you opened it. Your text is still here.',
                actions: ['Create again', 'Save as'],
            });
            return answer === 'Save as' ? askTarget(document) : answer && overwriting;
        }
        case 'exists': {
            const answer = await ask({
                title: `Replace ${quotedName((options.as ?? fileRef).path)}?`,
                message: 'A file of that name is already there. Replacing it loses what it holds.',
                actions: ['Replace'],
                destructive: 'Replace',
            });
            return answer && overwriting;
        }
        case 'unencodable': {
            const answer = await showSheet<UnencodableAnswer>((close) => (
                <UnencodableSheet {...refusal} encoding={document.encoding} onClose={close} />
            ));
            if (answer === 'utf-8') {
                await tools.documents.convert(id, { encoding: { id: 'utf-8', bom: false } });
                return options;
            }
            if (answer) {
                await tools.documents.show(id);
                tools.editor.goTo(answer);
                tools.editor.focus();
            }
            return null;
        }
    }
}
