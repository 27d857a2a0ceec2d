import { Directory, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { concerning, writeNew } from './storage/nativeFiles';
import { uriBelow } from './storage/uris';

/** Hands a copy to the system's share sheet, so a file from any source can be shared. */
export async function shareFile(name: string, bytes: Uint8Array): Promise<void> {
    // The receiving app may still be reading when the sheet closes, so a copy stays until the next is made.
    const folder = new Directory(Paths.cache, 'shared');
    if (folder.exists) folder.delete();
    folder.create();
    const uri = uriBelow(folder.uri, `/${name}`);
    await concerning(name, () => writeNew(uri, bytes));
    await shareAsync(uri, { dialogTitle: name });
}
