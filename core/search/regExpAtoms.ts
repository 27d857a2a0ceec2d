// What the smallest pieces of a PCRE2 pattern are called in a RegExp with the flags `mu`.
import type { Token } from './patternTokens';

const WORD = String.raw`\p{L}\p{N}_`;
const BLANK = String.raw`\t\p{Zs}\u180e`;
const SPACE = String.raw`${BLANK}\n-\r\x85\u2028\u2029`;
/** RegExp ends a line at these too. */
const OTHER_BREAK = String.raw`[\r\u2028\u2029]`;

export const ASSERTIONS = new Map([
    ['^', String.raw`^(?<!${OTHER_BREAK})(?!(?<=\n)(?![^]))`],
    ['$', `$(?!${OTHER_BREAK})`],
    ['\\b', `(?:(?<=[${WORD}])(?![${WORD}])|(?<![${WORD}])(?=[${WORD}]))`],
]);

/** What `\b` comes to before a word character. RegExp skips ahead far faster with this form. */
export const WORD_START = `(?<![${WORD}])`;

/** Sets that can stand inside a class. */
export const CLASS_SETS = new Map([
    ['\\d', '\\p{Nd}'],
    ['\\w', WORD],
    ['\\s', SPACE],
    ['\\h', BLANK],
]);

export const SETS = new Map([
    ['.', '[^\\n]'],
    ...[...CLASS_SETS].flatMap(([name, members]): [string, string][] => [
        [name, `[${members}]`],
        [name.toUpperCase(), `[^${members}]`],
    ]),
]);

const CONTROLS = new Map([
    ['\\t', 9],
    ['\\n', 10],
    ['\\r', 13],
]);

/** The code point that a token stands for, if it is a literal one. */
export function literalOf({ kind, text }: Token): number | undefined {
    if (kind === 'character') return text.codePointAt(0);
    if (/^\\[^\dA-Za-z]$/u.test(text)) return text.codePointAt(1);
    const [, braced, bare] = /^\\x(?:\{([\da-fA-F]+)\}|([\da-fA-F]+))$/.exec(text) ?? [];
    const code = parseInt(braced ?? bare ?? '', 16);
    const isScalar = code < 0xd800 || (code > 0xdfff && code <= 0x10ffff);
    return isScalar ? code : CONTROLS.get(text);
}

export function spell(code: number): string {
    return `\\u{${code.toString(16)}}`;
}
