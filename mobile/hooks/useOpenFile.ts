import type { DocumentService, OpenOptions } from '@text-editor/core/documents/documentService';
import type { FileLocation } from '@text-editor/core/sources/fileRef';
import { baseName } from '@text-editor/core/sources/paths';
import type { Cursor } from '@text-editor/core/text/textFormat';
import { useCallback } from 'react';
import { offerSudo, sudoMayHelp } from '@/components/editor/flows/sudo';
import { waitingPlaces } from '@/components/editor/waitingPlaces';
import { ask, attempt, toast } from '@/components/ui/overlays';
import { useGoToTab } from '@/navigation/useGoToTab';
import { useServices } from './useServices';

export type OpenFile = (file: FileLocation, options?: { goTo?: Cursor; create?: boolean }) => Promise<boolean>;

type Wish = OpenOptions & { goTo?: Cursor };

async function openAsking(documents: DocumentService, file: FileLocation, wish: Wish): Promise<boolean> {
    const { goTo, ...options } = wish;
    try {
        const result = await documents.open(file, options);
        if (result.outcome === 'opened') {
            if (result.behind) toast(`Opened “${baseName(file.path)}” in another tab`);
            if (result.behind && goTo) waitingPlaces.set(result.id, goTo);
            return !result.behind;
        }
    } catch (error) {
        if (!sudoMayHelp(error, file) || file.sudo === 'reading') throw error;
        return (await offerSudo('Open', file)) && openAsking(documents, { ...file, sudo: 'reading' }, wish);
    }
    const answer = await ask({
        title: `“${baseName(file.path)}” is not a text file`,
        message: 'It may be unreadable here, and editing it could damage it.',
        actions: ['Open anyway'],
    });
    return answer !== null && openAsking(documents, file, { goTo, allowBinary: true });
}

/** Shows a file in the editor, and resolves to whether it did. The user has been told of any refusal. */
export function useOpenFile(): OpenFile {
    const { documents } = useServices();
    const goToTab = useGoToTab();

    return useCallback(
        async (file, { goTo, create } = {}) => {
            const opened = await attempt(() => openAsking(documents, file, { goTo, create }));
            if (opened) goToTab('Editor', goTo && { goTo });
            return opened === true;
        },
        [documents, goToTab],
    );
}
