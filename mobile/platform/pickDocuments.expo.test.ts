import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';
import { pickDocuments } from './pickDocuments';
import { device } from './storage/testing/nativeFileSystem';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

test('a picked file is read, and no copy of it outlasts its release', async () => {
    const key = Uint8Array.of(1, 2, 3);
    device.reset();
    getDocumentAsync.mockImplementation(async ({ copyToCacheDirectory = true }) => {
        const copies = [Platform.OS === 'ios' && '/app/tmp/Inbox/key', copyToCacheDirectory && '/app/cache/key'];
        const paths = copies.filter(Boolean);
        for (const path of paths) device.items.set(path, key);
        return { assets: [{ name: 'key', uri: `file://${paths.at(-1)}` }] };
    });

    const [picked] = await pickDocuments();
    expect([picked.name, picked.size, await picked.read()]).toEqual(['key', 3, key]);
    picked.release();
    expect([...device.items.values()].filter(Boolean)).toEqual([]);
});
