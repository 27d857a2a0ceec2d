import { type FileLocation, type FileRef, locationId } from '../sources/fileRef';
import { baseName } from '../sources/paths';

export function fileRefAt(
    { source, connectionId, path }: FileLocation,
    { size, modifiedAt }: Pick<FileRef, 'size' | 'modifiedAt'>,
): FileRef {
    const location = { source, ...(connectionId !== undefined && { connectionId }), path };
    return { ...location, id: locationId(location), name: baseName(path), size, modifiedAt };
}

/** A file's id once it, or a folder above it, has moved. Null if the move did not touch it. */
export function movedId(fileId: string, from: FileLocation, to: FileLocation): string | null {
    const fromId = locationId(from);
    return fileId === fromId || fileId.startsWith(`${fromId}/`) ? locationId(to) + fileId.slice(fromId.length) : null;
}

/** The same, for a whole reference. */
export function movedFile(fileRef: FileRef, from: FileLocation, to: FileLocation): FileRef | null {
    if (movedId(fileRef.id, from, to) === null) return null;
    return fileRefAt({ ...to, path: to.path + fileRef.path.slice(from.path.length) }, fileRef);
}
