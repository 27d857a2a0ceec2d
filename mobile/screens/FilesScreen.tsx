import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { locationId } from '@text-editor/core/sources/fileRef';
import type { ReactNode } from 'react';
import { FolderView } from '@/components/files/FolderView';
import { Page } from '@/components/ui/Page';
import { useHome } from '@/hooks/useHome';
import type { TabRoutes } from '@/navigation/routes';

export function FilesScreen({ route, navigation }: BottomTabScreenProps<TabRoutes, 'Files'>): ReactNode {
    const home = useHome();
    const folder = route.params?.folder ?? home;
    return (
        <Page>
            {home && folder && (
                <FolderView
                    // A filter, a selection and a scroll position belong to one folder.
                    key={locationId(folder)}
                    folder={folder}
                    home={home}
                    onVisit={(next) => navigation.setParams({ folder: next })}
                />
            )}
        </Page>
    );
}
