import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { openRecords } from './records';
import { device } from './testing/nativeFileSystem';

beforeEach(async () => {
    device.reset();
    await AsyncStorage.clear();
});

test('records outlast the database, on the system that deletes it', async () => {
    const records = await openRecords();
    await records.set('connections', 'older');
    await records.set('connections', 'Grüße');
    await AsyncStorage.clear();

    expect(await (await openRecords()).get('connections')).toBe(Platform.OS === 'android' ? 'Grüße' : null);
});

test('a record is saved even if its spare cannot be', async () => {
    const records = await openRecords();
    await records.set('keys', 'older');
    device.stepsLeft = 0;
    await records.set('keys', 'newer');
    device.stepsLeft = Infinity;

    expect(await records.get('keys')).toBe('newer');
});
