import { Platform } from 'react-native';

/** On desktop a page is in a frame, which a site may refuse, and which tells of neither its errors nor its links. */
export const FRAMED = Platform.OS === 'web';
