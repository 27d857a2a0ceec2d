export interface Token {
    kind: 'escape' | 'quantifier' | 'group' | 'class-start' | 'class-end' | 'posix' | 'comment' | 'character';
    text: string;
    inClass: boolean;
}

type Rule = [Token['kind'], RegExp];

const ESCAPE: Rule = ['escape', /\\(?:Q.*?(?:\\E|$)|[gkNopPx]\{[^}]*\}|x[\da-fA-F]{0,2}|[cpP].|.|$)/suy];
const CHARACTER: Rule = ['character', /./suy];

const OUTSIDE_CLASS: Rule[] = [
    ESCAPE,
    ['class-start', /\[\^?/y],
    ['comment', /\(\?#[^)]*\)/y],
    ['group', /\((?:\?(?:[:=!]|<[=!]|<[A-Za-z_]\w{0,31}>)?)?/y],
    ['quantifier', /(?:[*+?]|\{(?:\d+,?\d*|,\d+)\})[?+]?/y],
    CHARACTER,
];
// A bracket that comes first in a class is one of its members.
const FIRST_IN_CLASS: Rule[] = [ESCAPE, ['posix', /\[([:.=]).*?\1\]/y], CHARACTER];
const LATER_IN_CLASS: Rule[] = [['class-end', /\]/y], ...FIRST_IN_CLASS];

/** Splits a Perl pattern, valid or not, into pieces that join back into it. */
export function tokensOf(pattern: string): Token[] {
    const tokens: Token[] = [];
    let rules = OUTSIDE_CLASS;
    for (let offset = 0; offset < pattern.length;) {
        for (const [kind, rule] of rules) {
            rule.lastIndex = offset;
            const text = rule.exec(pattern)?.[0];
            if (!text) continue;
            const inClass = rules !== OUTSIDE_CLASS && kind !== 'class-end';
            tokens.push({ kind, text, inClass });
            offset += text.length;
            if (kind === 'class-start') rules = FIRST_IN_CLASS;
            else rules = inClass ? LATER_IN_CLASS : OUTSIDE_CLASS;
            break;
        }
    }
    return tokens;
}
