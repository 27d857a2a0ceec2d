import { escapeHtml, escapeUrl, matchAt, skipSpaces, sourceToHtml } from './characters';

/** Both are ready to stand in an attribute. */
export type Target = { url: string; title: string };
export type Definitions = Map<string, Target>;
type Found<Value> = { value: Value; end: number };

const MAX_LABEL_LENGTH = 999;
/** Without a limit, each `](` in a long run of them would be read to the end of the text. */
const MAX_PARENTHESES = 16;
const CLOSERS: Record<string, string> = { '[': ']', '<': '>', '(': ')', '"': '"', "'": "'" };
const LINE_END = /[ \t]*(?:\n|$)/y;
const ANGLED_URL = /<([a-z][a-z\d+.-]{1,31}:[^\s<>]*)>/iy;
const ANGLED_EMAIL = /<([\w.!#$%&'*+/=?^`{|}~-]+@[a-z\d][a-z\d.-]*)>/iy;
/** CJK punctuation ends an address, since no space follows one in such text. */
const BARE_URL = /(?:https?:\/\/|www\.)[a-z\d][^\s<\u3001-\u3003\u3008-\u3011\uff01-\uff0f\uff1a-\uff1f]*/y;

/** Reads from one of `openers` to its closer, giving up at a second opener. */
function readEnclosed(text: string, position: number, openers: string): Found<string> | undefined {
    const opener = text[position];
    if (!opener || !openers.includes(opener)) return undefined;
    const closer = CLOSERS[opener];
    for (let at = position + 1; at < text.length; at++) {
        if (text[at] === closer) return { value: text.slice(position + 1, at), end: at + 1 };
        if (text[at] === opener) break;
        if (text[at] === '\\') at++;
    }
    return undefined;
}

function readDestination(text: string, position: number): Found<string> | undefined {
    if (text[position] === '<') {
        const angled = readEnclosed(text, position, '<');
        return angled?.value.includes('\n') ? undefined : angled;
    }
    let depth = 0;
    let end = position;
    for (; text.charCodeAt(end) > 0x20 && depth <= MAX_PARENTHESES; end++) {
        const character = text[end];
        if (character === '\\' && text.charCodeAt(end + 1) > 0x20) end++;
        else if (character === '(') depth++;
        else if (character === ')' && depth === 0) break;
        else if (character === ')') depth--;
    }
    return depth === 0 ? { value: text.slice(position, end), end } : undefined;
}

function readTitle(text: string, afterDestination: number): Found<string> | undefined {
    const start = skipSpaces(text, afterDestination);
    return start > afterDestination ? readEnclosed(text, start, `"'(`) : undefined;
}

function toTarget(destination: string, title = ''): Target {
    return { url: sourceToHtml(destination, escapeUrl), title: sourceToHtml(title) };
}

export function readLabel(text: string, position: number): Found<string> | undefined {
    const label = readEnclosed(text, position, '[');
    return label && label.value.length <= MAX_LABEL_LENGTH ? label : undefined;
}

/** Going through both cases folds letters such as ẞ, whose cases differ in length. */
export function labelKey(label: string): string {
    return label.trim().replace(/\s+/g, ' ').toLowerCase().toUpperCase();
}

/** Reads `(destination "title")`. */
export function readInlineTarget(text: string, position: number): Found<Target> | undefined {
    const destination = text[position] === '(' && readDestination(text, skipSpaces(text, position + 1));
    if (!destination) return undefined;
    const title = readTitle(text, destination.end);
    const end = skipSpaces(text, (title ?? destination).end);
    return text[end] === ')' ? { value: toTarget(destination.value, title?.value), end: end + 1 } : undefined;
}

/** Moves the definitions that begin a paragraph into `definitions`, and returns the text after them. */
export function takeDefinitions(text: string, definitions: Definitions): string {
    let position = 0;
    for (let label; (label = readLabel(text, position)) && text[label.end] === ':'; position = LINE_END.lastIndex) {
        const key = labelKey(label.value);
        const start = skipSpaces(text, label.end + 1);
        const destination = readDestination(text, start);
        // A footnote is not supported, and is better shown as text than taken for a link and hidden.
        if (!key || key[0] === '^' || !destination || destination.end === start) break;
        const title = readTitle(text, destination.end);
        const titled = title && matchAt(LINE_END, text, title.end);
        if (!titled && !matchAt(LINE_END, text, destination.end)) break;
        if (!definitions.has(key)) definitions.set(key, toTarget(destination.value, titled ? title.value : ''));
    }
    return text.slice(position);
}

/** Reads an address or an email address between angle brackets. */
export function readAutolink(text: string, position: number): Found<{ url: string; text: string }> | undefined {
    const url = matchAt(ANGLED_URL, text, position)?.[1];
    const address = url ?? matchAt(ANGLED_EMAIL, text, position)?.[1];
    return address ? autolink(url ? '' : 'mailto:', address, position + address.length + 2) : undefined;
}

/** Reads an address in running text, without the punctuation of the sentence around it. */
export function readBareUrl(text: string, position: number): ReturnType<typeof readAutolink> {
    const run = /[a-z\d]/i.test(text[position - 1] ?? '') ? undefined : matchAt(BARE_URL, text, position)?.[0];
    if (!run) return undefined;
    let unopened = run.split(')').length - run.split('(').length;
    let length = run.length;
    while (`?!.,:;*_~'">`.includes(run[length - 1]!) || (run[length - 1] === ')' && unopened-- > 0)) length--;
    return autolink(run[0] === 'w' ? 'http://' : '', run.slice(0, length), position + length);
}

function autolink(scheme: string, address: string, end: number): ReturnType<typeof readAutolink> {
    return { value: { url: escapeUrl(scheme + address), text: escapeHtml(address) }, end };
}
