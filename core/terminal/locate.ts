import { Failure } from '../failure';
import type { FileLocation } from '../sources/fileRef';
import type { FileService } from '../sources/fileService';
import { joinPath, parentPath } from '../sources/paths';
import { splitCursor, type Target } from '../targets/target';
import type { EditRequest } from './terminalService';

export type Lookup = Pick<FileService, 'resolve' | 'stat'>;
export type PathTarget = Extract<Target, { kind: 'file' | 'folder' }>;

/** As in Linux. */
const MAX_LINKS = 40;

export const onServer = (connectionId: string, path: string): FileLocation => ({ source: 'sftp', connectionId, path });

/** Finds a path as the server's programs do: `..` after a link leads above the link's target, not above the link. */
export async function locate(files: Lookup, from: FileLocation, path: string): Promise<FileLocation> {
    const fromHome = /^~(?:\/|$)/.test(path);
    let here = fromHome ? (await files.resolve(from, '~')).path : path.startsWith('/') ? '/' : from.path;
    const names = path.split('/').slice(fromHome ? 1 : 0);
    let links = 0;
    for (let name = names.shift(); name !== undefined; name = names.shift()) {
        if (name === '' || name === '.') continue;
        const link = name === '..' ? (await files.stat({ ...from, path: here }))?.linkTarget : undefined;
        here = name === '..' ? parentPath(here) : joinPath(here, name);
        if (link === undefined) continue;
        if (++links > MAX_LINKS) throw new Failure('invalid-input', `“${path}” leads through too many links.`);
        if (link.startsWith('/')) here = '/';
        names.unshift(...link.split('/'), '..');
    }
    return { ...from, path: here };
}

/** The shell has already looked, so this costs no round trip unless the path holds `..`. */
export async function targetOfEdit(files: Lookup, request: EditRequest): Promise<PathTarget> {
    const { connectionId, kind } = request;
    const { path, cursor } = kind === 'name' ? splitCursor(request.path) : { path: request.path, cursor: undefined };
    if (kind === 'name' && path.endsWith('/')) throw new Failure('not-found', `There is no folder “${path}”.`);
    // The name without its lost bytes would be that of another file.
    if (path.includes('\ufffd')) throw new Failure('invalid-input', `“${path}” is not in this connection’s encoding.`);
    const location = await locate(files, onServer(connectionId, '/'), path);
    return kind === 'folder' ? { kind, folder: location } : { kind: 'file', file: location, cursor };
}
