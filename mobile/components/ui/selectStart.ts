import { Platform, type TextInput } from 'react-native';

/** Selects the first `length` characters of a field, so that typing replaces them. */
export function selectStart(field: TextInput | null, length: number): void {
    if (Platform.OS === 'web') (field as unknown as HTMLInputElement | null)?.setSelectionRange(0, length);
    else field?.setSelection(0, length);
}
