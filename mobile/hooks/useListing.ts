import { messageOf } from '@text-editor/core/failure';
import { type FileEntry, type FileLocation, locationId } from '@text-editor/core/sources/fileRef';
import { useCallback, useEffect, useRef, useState } from 'react';
import { onReturn } from '@/platform/onReturn';
import { useServices } from './useServices';
import { useWorkspace } from './useWorkspace';

export interface Listing {
    /** Absent until the folder has been read, and after a failure. */
    entries?: FileEntry[];
    error?: string;
    reload: () => Promise<void>;
}

/** A folder's contents. While `onShow`, they are read again after a save and on coming back to the app. */
export function useListing(folder: FileLocation, onShow = true): Listing {
    const { files } = useServices();
    const [last, setLast] = useState<{ folderId: string; entries?: FileEntry[]; error?: string }>();
    const requests = useRef(0);
    const savedVersions = useWorkspace(({ documents }) =>
        Object.values(documents)
            .map(({ fileRef }) => fileRef.id + fileRef.modifiedAt)
            .join(),
    );

    const reload = useCallback(() => {
        const request = ++requests.current;
        return files
            .list(folder)
            .then(
                (entries) => ({ entries }),
                (error: unknown) => ({ error: messageOf(error) }),
            )
            .then((outcome) => {
                if (request === requests.current) setLast({ folderId: locationId(folder), ...outcome });
            });
    }, [files, folder]);

    useEffect(() => {
        if (!onShow) return;
        void reload();
        return onReturn(() => void reload());
    }, [onShow, reload, savedVersions]);

    return last?.folderId === locationId(folder) ? { entries: last.entries, error: last.error, reload } : { reload };
}
