import { fromByteArray } from 'react-native-quick-base64';

/** Readies bytes for a page. A WebView's bridge carries only text. */
export function packBytes(bytes: Uint8Array): Uint8Array | string {
    return fromByteArray(bytes);
}
