import type { Platform } from '../platform';
import { createFiles } from '../sources/createFiles';
import type { FileLocation } from '../sources/fileRef';
import { joinPath } from '../sources/paths';

export const bytesOf = (text: string) => new Uint8Array(Buffer.from(text));

/** Starts the file services on a platform, with short ways to fill and read its home. Paths are relative to that. */
export async function startFiles(platform: Platform) {
    const { service, documentFiles } = createFiles(platform);
    const home = await service.home();
    const at = (path: string): FileLocation => ({ ...home, path: path ? joinPath(home.path, path) : home.path });

    /** Every file's text by its path, with null for a folder. */
    async function tree(folder = ''): Promise<Record<string, string | null>> {
        const found: Record<string, string | null> = {};
        for (const entry of await service.list(at(folder))) {
            const path = folder ? `${folder}/${entry.name}` : entry.name;
            if (entry.kind === 'folder') Object.assign(found, { [path]: null }, await tree(path));
            else found[path] = Buffer.from(await service.read(entry)).toString();
        }
        return found;
    }

    /** Writes a tree behind the services' back, as another program would. */
    async function given(files: Record<string, string | null>) {
        const source = platform.localFiles;
        for (const [name, text] of Object.entries(files)) {
            const { path } = at(name);
            if (await source.stat(path)) await source.remove(path);
            await (text === null ? source.createFolder(path) : source.createFile(path, bytesOf(text)));
        }
    }

    async function edit(path: string, text: string) {
        const { version } = await documentFiles.load(at(path), 2 ** 24);
        return documentFiles.store(at(path), bytesOf(text), { version });
    }

    return { ...documentFiles, ...service, platform, at, tree, given, edit };
}

export type StartedFiles = Awaited<ReturnType<typeof startFiles>>;
