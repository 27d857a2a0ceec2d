const ESCAPES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };
const ESCAPE_OR_ENTITY = /\\([!-/:-@[-`{-~])|&#(\d{1,7}|x[\da-f]{1,6});|(&[a-z][a-z\d]{1,31};)|[^\\&]+|[\\&]/gi;
const UNFIT_FOR_URL = /[\ud800-\udbff][\udc00-\udfff]|[^\w!#$%&'()*+,./:;=?@~-]/g;
export const REPLACEMENT = '\ufffd';

export function escapeHtml(text: string): string {
    return text.replace(/[&<>"]/g, (character) => ESCAPES[character]!);
}

export function escapeUrl(url: string): string {
    return escapeHtml(url.replace(UNFIT_FOR_URL, (found) => encodeURI(fromCodePoint(found.codePointAt(0)!))));
}

/** Reads backslash escapes and numeric entities. Named entities are left for the browser, which has their table. */
export function sourceToHtml(source: string, escape = escapeHtml): string {
    return source.replace(
        ESCAPE_OR_ENTITY,
        (plain, escaped?: string, number?: string, named?: string) =>
            named ?? escape(number ? fromCodePoint(Number(`0${number}`)) : (escaped ?? plain)),
    );
}

function fromCodePoint(code: number): string {
    const valid = code > 0 && code <= 0x10ffff && (code < 0xd800 || code > 0xdfff);
    return valid ? String.fromCodePoint(code) : REPLACEMENT;
}

/** Runs a sticky pattern at `position`, or a global one from there on. */
export function matchAt(pattern: RegExp, text: string, position: number): RegExpExecArray | null {
    pattern.lastIndex = position;
    return pattern.exec(text);
}

function isSpace(character: string | undefined): boolean {
    return character === ' ' || character === '\t' || character === '\n';
}

export function skipSpaces(text: string, position: number): number {
    while (isSpace(text[position])) position++;
    return position;
}

/** Unlike `trimEnd`, keeps no-break and ideographic spaces, which are text in Markdown. */
export function trimSpacesAtEnd(text: string): string {
    let end = text.length;
    while (isSpace(text[end - 1])) end--;
    return text.slice(0, end);
}

export function trimSpaces(text: string): string {
    return trimSpacesAtEnd(text.slice(skipSpaces(text, 0)));
}
