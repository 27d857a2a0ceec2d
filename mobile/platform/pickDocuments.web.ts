import { getDocumentAsync } from 'expo-document-picker';
import type { PickedDocument } from './pickDocuments';

export async function pickDocuments(): Promise<PickedDocument[]> {
    const { assets } = await getDocumentAsync({ multiple: true, base64: false });
    return (assets ?? []).flatMap(({ file, uri }) =>
        file
            ? {
                  name: file.name,
                  size: file.size,
                  read: async () => new Uint8Array(await file.arrayBuffer()),
                  release: () => URL.revokeObjectURL(uri),
              }
            : [],
    );
}
