import { useNavigation } from '@react-navigation/native';
import type { FileLocation } from '@text-editor/core/sources/fileRef';
import { baseName } from '@text-editor/core/sources/paths';
import type { Cursor } from '@text-editor/core/text/textFormat';
import { useCallback } from 'react';
import { ask, attempt } from '@/components/ui/overlays';
import { useServices } from './useServices';

export type OpenFile = (file: FileLocation, options?: { goTo?: Cursor; create?: boolean }) => Promise<boolean>;

/** Shows a file in the editor, and resolves to whether it did. The user has been told of any refusal. */
export function useOpenFile(): OpenFile {
    const { documents } = useServices();
    const navigation = useNavigation();

    return useCallback(
        async (file, { goTo, create } = {}) => {
            const opened = await attempt(async () => {
                if ((await documents.open(file, { create })).outcome === 'opened') return true;
                const answer = await ask({
                    title: `“${baseName(file.path)}” is not a text file`,
                    message: 'It may be unreadable here, and editing it could damage it.',
                    actions: ['Open anyway'],
                });
                if (answer) await documents.open(file, { allowBinary: true });
                return answer !== null;
            });
            if (opened) navigation.navigate('Tabs', { screen: 'Editor', params: goTo && { goTo } }, { pop: true });
            return opened === true;
        },
        [documents, navigation],
    );
}
