import type { Directory, File } from 'expo-file-system';

export type Item = File | Directory;

/** The last part of a content URI, which only its provider is bound to understand. */
export function documentId({ uri }: Pick<Item, 'uri'>): string {
    return decodeURIComponent(/([^/]*)\/?$/.exec(uri)?.[1] ?? '');
}

/** Where ids are paths, as on the device's own storage. */
function nameInId(folder: Directory, item: Item): string | undefined {
    const start = documentId(folder).replace(/[^:/]$/, '$&/');
    const id = documentId(item);
    return /[:/]/.test(documentId(folder)) && id.startsWith(start)
        ? /^([^/]+)\/?$/.exec(id.slice(start.length))?.[1]
        : undefined;
}

/**
 * Gives a folder's items with their names. The module tells other providers' names only in `info`, apart from the URIs and
 * after measuring the whole folder, so they are remembered until a `fresh` look.
 */
export function createNamer(): (folder: Directory, fresh?: boolean) => [name: string, item: Item][] {
    const known = new Map<string, string>();

    function learn(folder: Directory, items: Item[]): void {
        const { files: names = [] } = folder.info();
        const uris = (some: Item[]): string => some.map(({ uri }) => uri).join(' ');
        if (names.length !== items.length || uris(folder.list()) !== uris(items)) {
            throw new Error('its folder changed while it was being read. Try again.');
        }
        items.forEach(({ uri }, index) => known.set(uri, names[index]!));
    }

    return (folder, fresh = false) => {
        const items = folder.list();
        if (items.some((item) => !nameInId(folder, item) && (fresh || !known.has(item.uri)))) learn(folder, items);
        return items.map((item) => [nameInId(folder, item) ?? known.get(item.uri)!, item]);
    };
}
