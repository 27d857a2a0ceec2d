import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

export interface PickedDocument {
    name: string;
    size: number;
    read(): Promise<Uint8Array>;
    /** Drops the copy that the picker made. */
    release(): void;
}

/** Shows the system's document picker. Resolves to no documents if the user cancels. */
export async function pickDocuments(): Promise<PickedDocument[]> {
    const { assets } = await getDocumentAsync({ multiple: true });
    return (assets ?? []).map(({ name, uri }) => {
        const copy = new File(uri);
        return { name, size: copy.size, read: () => copy.bytes(), release: () => copy.delete() };
    });
}
