import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { randomUUID } from 'react-native-quick-crypto';

export interface PickedDocument {
    name: string;
    size: number;
    read(): Promise<Uint8Array>;
    /** Drops the copy that the picker made. */
    release(): void;
}

/** Shows the system's document picker. Resolves to no documents if the user cancels. */
export async function pickDocuments(): Promise<PickedDocument[]> {
    // iOS makes a copy itself, which the module would copy again and leave behind, even that of a private key.
    const copyToCacheDirectory = Platform.OS !== 'ios';
    const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory });
    return (assets ?? []).map(({ name, uri }) => {
        const copy = new File(uri);
        if (!copyToCacheDirectory) copy.moveSync(new File(Paths.cache, randomUUID()));
        return { name, size: copy.size, read: () => copy.bytes(), release: () => copy.delete() };
    });
}
