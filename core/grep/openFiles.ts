import type { WindowContext } from '../createWindowServices';
import type { DocumentParts } from '../documents/documentParts';
import type { OpenDocument } from '../documents/openDocument';
import type { FileLocation } from '../sources/fileRef';
import { isSamePlace } from '../sources/places';

export interface OpenFile {
    document: OpenDocument;
    parts: DocumentParts;
}

export type FindOpenFile = (realPath: string) => OpenFile | undefined;

/** Finds the document that stands for a file, under whichever name it was opened. Of two, this window's counts. */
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
    return (realPath) => open.find((file, index) => realPaths[index] === realPath && isStillOpen(file));
}

/** A restored tab that has not read its file yet has no text of its own. */
export const ifLoaded = (file: OpenFile | undefined): OpenFile | undefined =>
    file?.document.loaded ? file : undefined;

export const isStillOpen = ({ document, parts }: OpenFile): boolean => parts.tabs.has(document.id);
