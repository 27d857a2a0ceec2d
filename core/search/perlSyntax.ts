// Respells the Perl syntax that PCRE2 10.34 refuses or reads otherwise.
import { Failure } from '../failure';
import { type Token, tokensOf } from './patternTokens';
import { propertyRanges } from './unicodeProperties';

const CHARACTER_SET = /^(?:\\[dDhHpPsSvVwW]|\[:)/;
const PROPERTY = /^\\(p|P)\{(\^?)(.+)\}$/;

export function toPcreSyntax(pattern: string): string {
    return tokensOf(pattern).map(respell).join('');
}

function respell({ kind, text, inClass }: Token, index: number, tokens: Token[]): string {
    if (text === '\\C') throw new Failure('invalid-input', 'Invalid pattern: \\C would split a character.');

    const [before, after] = [tokens[index - 1], tokens[index + 1]];
    if (kind === 'quantifier' && before && before.kind !== 'group') return text.replace('{,', '{0,');

    // Beside a set such as \w, a hyphen cannot make a range.
    if (inClass && text === '-' && [before, after].some((token) => CHARACTER_SET.test(token?.text ?? ''))) return '\\-';

    const [, letter, caret, name] = PROPERTY.exec(text) ?? [];
    const ranges = name && propertyRanges(name, (letter === 'P') !== (caret === '^'));
    if (ranges) return inClass ? ranges : `[${ranges}]`;
    return text;
}
