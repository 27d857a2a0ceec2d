import type { ServerUrl } from '../connections/address';
import type { FileLocation } from '../sources/fileRef';
import type { Cursor } from '../text/textFormat';

/** Something that the command line or a link asks the app to show. */
export type Target =
    | { kind: 'file'; file: FileLocation; cursor?: Cursor }
    | { kind: 'folder'; folder: FileLocation }
    /** `unconfirmed`: it came as a link, which any page or message can hold. */
    | ({ kind: 'server'; unconfirmed?: boolean } & ServerUrl);

/** Splits `FILE[:LINE[:COLUMN]]`. A last colon, as `grep -n` and compilers print, is allowed. */
export function splitCursor(text: string): { path: string; cursor?: Cursor } {
    const [, path, line, col] = /^(.+?):(\d+)(?::(\d+))?:?$/s.exec(text) ?? [];
    if (path === undefined) return { path: text };
    return { path, cursor: { line: Math.max(1, Number(line)), col: Math.max(1, Number(col ?? 1)) } };
}
