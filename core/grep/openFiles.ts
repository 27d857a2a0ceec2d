import type { ChangeSet, Text } from '@codemirror/state';
import type { WindowContext } from '../createWindowServices';
import type { DocumentParts } from '../documents/documentParts';
import type { OpenDocument } from '../documents/openDocument';
import type { FileLocation } from '../sources/fileRef';
import { isSamePlace } from '../sources/places';

export interface OpenFile {
    document: OpenDocument;
    parts: DocumentParts;
}

export type FindOpenFile = (realPath: string) => OpenFile[];

/** Finds the documents that stand for a file, under whichever name it was opened. This window's comes first. */
export async function openFilesIn(context: WindowContext, place: FileLocation): Promise<FindOpenFile> {
    const open = [...new Set([context.documents, ...context.everyWindow])].flatMap(({ parts }) =>
        parts.tabs
            .all()
            .filter((each) => isSamePlace(each.fileRef, place) && !parts.origins.isStranded(each))
            .map((document) => ({ document, parts })),
    );
    const realPaths = await context.visit(place, 'read', ({ source }) =>
        Promise.all(open.map(({ document: { fileRef } }) => source.realPath(fileRef.path).catch(() => fileRef.path))),
    );
    return (realPath) => open.filter((file, index) => realPaths[index] === realPath && isStillOpen(file));
}

/** As `openFilesIn`, for a long run of changes, during which the user may open one of its files. */
export function followOpenFiles(
    context: WindowContext,
    place: FileLocation,
): (realPath: string) => Promise<OpenFile[]> {
    let known: { ids: string; find: FindOpenFile } | undefined;
    return async (realPath) => {
        const ids = [...context.everyWindow].flatMap(({ parts }) => parts.tabs.all().map(({ id }) => id)).join();
        if (known?.ids !== ids) known = { ids, find: await openFilesIn(context, place) };
        return known.find(realPath);
    };
}

/** A restored tab that has not read its file yet has no text of its own. */
export const loadedOf = (tabs: OpenFile[]): OpenFile[] => tabs.filter(({ document }) => document.loaded);

export async function editTab({ document, parts }: OpenFile, changes: ChangeSet): Promise<void> {
    const applied = document.editFromOutside(changes);
    // The editor must hear of it now, however many turns it takes.
    parts.changed();
    await applied.finally(parts.changed);
}

export async function editTabsHolding(text: Text, tabs: OpenFile[], changes: ChangeSet): Promise<void> {
    const holding = tabs.filter((tab) => isStillOpen(tab) && tab.document.buffer.text.eq(text));
    await Promise.all(holding.map((tab) => editTab(tab, changes)));
}

export const isStillOpen = ({ document, parts }: OpenFile): boolean => parts.tabs.has(document.id);
