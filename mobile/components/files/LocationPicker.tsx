import type { FileEntry, FileLocation } from '@text-editor/core/sources/fileRef';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { useHome } from '@/hooks/useHome';
import { useListing } from '@/hooks/useListing';
import { useServices } from '@/hooks/useServices';
import { useSettings } from '@/hooks/useSettings';
import { sortEntries } from './arrangeEntries';
import { askNewFolder } from './askName';
import { Breadcrumb } from './Breadcrumb';
import { EntryList } from './EntryList';
import { FileRow } from './FileRow';
import { parentOf } from './folderTrail';
import { canGoUp } from './reach';

interface Props {
    title: string;
    start?: FileLocation;
    /** Without it, only folders can be tapped. */
    onPickFile?: (file: FileEntry) => void;
    /** Controls that choose the folder on show. With them, the user can also make a folder. */
    renderFooter?: (folder: FileLocation, entries: FileEntry[] | undefined) => ReactNode;
    onClose: () => void;
}

/** A sheet for walking through folders. */
export function LocationPicker(props: Props): ReactNode {
    const home = useHome();
    return home && <FolderSheet {...props} home={home} />;
}

function FolderSheet({
    title,
    start,
    home,
    onPickFile,
    renderFooter,
    onClose,
}: Props & { home: FileLocation }): ReactNode {
    const { files } = useServices();
    const settings = useSettings();
    const [folder, setFolder] = useState(start ?? home);
    const listing = useListing(folder);
    const { follow } = listing;
    useEffect(() => follow(), [follow]);
    const shown = useMemo(() => sortEntries(listing.entries ?? [], settings), [listing.entries, settings]);

    async function makeFolder(): Promise<void> {
        const made = await askNewFolder(files, folder);
        if (made) setFolder(made);
    }

    return (
        <Sheet
            tall
            guarded={Boolean(renderFooter)}
            title={title}
            onClose={onClose}
            leading={
                canGoUp(folder, home) && (
                    <IconButton
                        icon="back"
                        label="Enclosing folder"
                        variant="tonal"
                        onPress={() => setFolder(parentOf(folder))}
                    />
                )
            }
            footer={renderFooter?.(folder, listing.entries)}
        >
            <View style={styles.bar}>
                <View style={styles.path}>
                    <Breadcrumb folder={folder} home={home} onVisit={setFolder} />
                </View>
                {renderFooter && <IconButton icon="newFolder" label="New folder" onPress={() => void makeFolder()} />}
            </View>
            <EntryList
                listing={listing}
                shown={shown}
                empty={<EmptyState title="Empty folder" />}
                renderRow={(entry) => (
                    <FileRow
                        entry={entry}
                        disabled={entry.kind !== 'folder' && !onPickFile}
                        onPress={() => (entry.kind === 'folder' ? setFolder(entry) : onPickFile?.(entry))}
                    />
                )}
            />
        </Sheet>
    );
}

const styles = StyleSheet.create({ bar: { flexDirection: 'row', paddingRight: 12 }, path: { flex: 1 } });
