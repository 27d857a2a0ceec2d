import { Failure } from '../failure';
import { repairFiles } from '../sources/repair';
import type { Site } from '../sources/site';
import { storeFile } from '../sources/storeFile';
import type { CloudProvider } from './cloudProvider';

/** A drive that the system shows as a folder, which is the site's `/`. Whoever owns the folder does the syncing. */
export function folderProvider(site: Site, name: string): CloudProvider {
    let repaired: Promise<void> | undefined;
    return {
        ...site.source,
        async signIn() {
            // Each time, since every file of a folder that is out of reach would otherwise look deleted.
            const root = await site.source.stat('/').catch(() => null);
            if (root?.kind === 'folder') return (repaired ??= site.saves.run(() => repairFiles(site)));
            repaired = undefined;
            throw new Failure(
                'unreachable',
                `The folder of “${name}” is gone, or access to it has ended. Connect it again under Cloud drives.`,
            );
        },
        signOut: async () => void (repaired = undefined),
        write: (path, bytes, ifVersion) => storeFile(site, path, bytes, ifVersion),
    };
}
