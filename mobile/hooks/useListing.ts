import type { WorkspaceState } from '@text-editor/core/documents/documentService';
import { messageOf } from '@text-editor/core/failure';
import { type FileEntry, type FileLocation, locationId } from '@text-editor/core/sources/fileRef';
import { useCallback, useRef, useState } from 'react';
import { onReturn } from '@/platform/onReturn';
import { useServices } from './useServices';
import { useWorkspace } from './useWorkspace';

export interface Listing {
    /** Absent until the folder has been read, and after a failure. */
    entries?: FileEntry[];
    error?: string;
    reload: () => Promise<void>;
    /** Reads the folder now, after each save and on coming back to the app, until its result is called. */
    follow: () => () => void;
}

function savedSince(former: WorkspaceState, { documents }: WorkspaceState): boolean {
    return Object.values(documents).some(({ id, fileRef }) => {
        const was = former.documents[id]?.fileRef ?? fileRef;
        return was.id !== fileRef.id || was.modifiedAt !== fileRef.modifiedAt;
    });
}

/** A folder's contents. Run `follow` as an effect for as long as they are on show. */
export function useListing(folder: FileLocation): Listing {
    const { files } = useServices();
    const [last, setLast] = useState<{ folderId: string; entries?: FileEntry[]; error?: string }>();
    const requests = useRef(0);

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

    const follow = useCallback(() => {
        void reload();
        const stops = [
            onReturn(() => void reload()),
            useWorkspace.subscribe((state, former) => savedSince(former, state) && void reload()),
        ];
        return () => stops.forEach((stop) => stop());
    }, [reload]);

    const known = last?.folderId === locationId(folder) ? last : undefined;
    return { entries: known?.entries, error: known?.error, reload, follow };
}
