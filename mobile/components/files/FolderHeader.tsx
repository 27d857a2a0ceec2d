import type { FileLocation } from '@text-editor/core/sources/fileRef';
import { joinPath, tidyPath } from '@text-editor/core/sources/paths';
import type { ReactNode } from 'react';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { MenuButton } from '@/components/ui/MenuButton';
import type { MenuItem } from '@/components/ui/menuItems';
import { askText } from '@/components/ui/overlays';
import { useChangeSettings } from '@/hooks/useChangeSettings';
import type { Listing } from '@/hooks/useListing';
import { useServices } from '@/hooks/useServices';
import { useSettings } from '@/hooks/useSettings';
import { addMenu, viewMenu } from './fileMenus';
import { folderName, locationAt, parentOf, type Place, samePlace } from './folderTrail';
import { canGoUp, REACHES_ANY_FOLDER } from './reach';
import type { FileActions } from './useFileActions';

interface Props extends Place {
    listing: Listing;
    actions: FileActions;
    onSelect: () => void;
}

export function FolderHeader({ folder, home, onVisit, listing, actions, onSelect }: Props): ReactNode {
    const { files } = useServices();
    const settings = useSettings();
    const changeSettings = useChangeSettings();
    const atHome = samePlace(folder, home);
    const goUp = (): void => onVisit(parentOf(folder));

    async function goToFolder(): Promise<void> {
        const locate = (path: string): FileLocation =>
            locationAt(folder, tidyPath(path.startsWith('/') ? path : joinPath(folder.path, path)));
        const path = await askText({
            title: 'Go to folder',
            label: 'Path',
            initial: folder.path,
            confirm: 'Go',
            validate: async (typed) =>
                (await files.stat(locate(typed)))?.kind === 'folder' ? null : 'There is no folder at this path.',
        });
        if (path !== null) onVisit(locate(path));
    }

    const travel: MenuItem[] = [
        { label: 'Enclosing folder', icon: 'up', startsGroup: true, disabled: !canGoUp(folder, home), onSelect: goUp },
        { label: 'Go to folder', icon: 'right', onSelect: goToFolder },
    ];
    const more: MenuItem[] = [
        { label: 'Select', icon: 'select', disabled: !listing.entries?.length, onSelect },
        { label: 'Refresh', icon: 'refresh', onSelect: listing.reload },
        ...viewMenu(settings, changeSettings),
        ...(REACHES_ANY_FOLDER ? travel : []),
    ];

    return (
        <Header
            large={atHome}
            title={atHome ? 'Files' : folderName(folder, home)}
            leading={
                !atHome &&
                canGoUp(folder, home) && (
                    <IconButton icon="back" label="Enclosing folder" variant="tonal" onPress={goUp} />
                )
            }
            trailing={
                <>
                    <MenuButton label="Folder options" variant="tonal" items={more} />
                    {listing.error === undefined && (
                        <MenuButton label="Add" icon="add" variant="filled" items={addMenu(actions)} />
                    )}
                </>
            }
        />
    );
}
