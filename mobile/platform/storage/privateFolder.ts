import { Directory } from 'expo-file-system';
import { Platform } from 'react-native';
import app from '../../app.json';
import { storageUri, uriBelow } from './uris';

// No module lets us mark a folder as left out of iOS's backups, but AsyncStorage marks its own, with all that it holds.
// The system never purges it, as it may the caches. On Android, plugins/withBackupRules.js does this job.
const NOT_BACKED_UP = `/Library/Application Support/${app.expo.ios.bundleIdentifier}/RCTAsyncLocalStorage_V1`;

/** Makes a folder of the app's own that no backup holds, and gives its address. */
export function makePrivateFolder(folder: string): string {
    let uri = storageUri(folder);
    if (Platform.OS === 'ios') {
        const former = new Directory(uri);
        const parent = uriBelow(storageUri('/').replace(/[^/]+\/$/, ''), NOT_BACKED_UP);
        uri = uriBelow(parent, folder);
        new Directory(parent).create({ intermediates: true, idempotent: true });
        // Earlier builds kept it beside the user's folder.
        if (former.exists && !new Directory(uri).exists) former.moveSync(new Directory(uri));
    }
    new Directory(uri).create({ intermediates: true, idempotent: true });
    return uri;
}
