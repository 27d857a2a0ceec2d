// RegExp is many times faster than PCRE2 in WebAssembly, so it runs the patterns that mean the same in both.
// Whatever is not recognised here, invalid patterns included, is left to PCRE2.
import { type Token, tokensOf } from './patternTokens';
import { ASSERTIONS, CLASS_SETS, literalOf, SETS, spell, WORD_START } from './regExpAtoms';

export interface Translation {
    /** For a RegExp with the flags `mu`. */
    source: string;
    groupNames: Map<string, number[]>;
}

interface Part {
    source: string;
    canBeEmpty: boolean;
}

const MAX_REPEAT = 1000;
/** Repeated groups are what backtracks without end, and only PCRE2 says so when it gives up. */
const MAX_GROUP_REPEAT = 8;

const SHORT_QUANTIFIERS = new Map([
    ['*', '{0,}'],
    ['+', '{1,}'],
    ['?', '{0,1}'],
]);

class Untranslatable extends Error {}

function need(condition: unknown): asserts condition {
    if (!condition) throw new Untranslatable();
}

export function translate(pattern: string): Translation | null {
    try {
        return new Translator(tokensOf(pattern)).run();
    } catch (error) {
        if (error instanceof Untranslatable) return null;
        throw error;
    }
}

class Translator {
    private position = 0;
    private groupCount = 0;
    private readonly groupNames = new Map<string, number[]>();

    constructor(private readonly tokens: Token[]) {}

    run(): Translation {
        const { source, canBeEmpty } = this.alternatives();
        // After an empty match Perl tries for a longer one at the same place, which RegExp cannot.
        need(!canBeEmpty && !this.peek());
        return { source, groupNames: this.groupNames };
    }

    private peek(ahead = 0): Token | undefined {
        return this.tokens[this.position + ahead];
    }

    private take(): Token {
        const token = this.tokens[this.position++];
        need(token);
        return token;
    }

    private skip(text: string): boolean {
        const found = this.peek()?.text === text;
        if (found) this.position++;
        return found;
    }

    private alternatives(): Part {
        const branches = [this.sequence()];
        while (this.skip('|')) branches.push(this.sequence());
        return {
            source: branches.map((branch) => branch.source).join('|'),
            canBeEmpty: branches.some((branch) => branch.canBeEmpty),
        };
    }

    private sequence(): Part {
        const parts: Part[] = [];
        while (!['|', ')', undefined].includes(this.peek()?.text)) parts.push(this.term());
        return {
            source: parts.map((part) => part.source).join(''),
            canBeEmpty: parts.every((part) => part.canBeEmpty),
        };
    }

    private term(): Part {
        const groupsBefore = this.groupCount;
        const first = this.take();
        const atom = this.atom(first);
        if (this.peek()?.kind !== 'quantifier') return atom;

        const { text } = this.take();
        const bounds = text.replace(/^./, (sign) => SHORT_QUANTIFIERS.get(sign) ?? sign);
        const [, least, comma, most] = /^\{(\d+)(,?)(\d*)\}\??$/.exec(bounds) ?? [];
        const min = Number(least);
        const max = comma ? Number(most || Infinity) : min;
        need(!atom.canBeEmpty && min <= max && Math.max(min, Number(most)) <= MAX_REPEAT);
        // RegExp also forgets what a group captured each time round.
        if (first.kind === 'group') need(max <= (this.groupCount > groupsBefore ? 1 : MAX_GROUP_REPEAT));
        return { source: atom.source + text, canBeEmpty: min === 0 };
    }

    private atom(token: Token): Part {
        if (token.kind === 'group') return this.group(token.text);
        if (token.kind === 'class-start') return { source: token.text + this.classMembers(), canBeEmpty: false };
        const assertion = token.text === '\\b' && this.wordFollows() ? WORD_START : ASSERTIONS.get(token.text);
        if (assertion) return { source: assertion, canBeEmpty: true };
        return { source: SETS.get(token.text) ?? spell(this.literal(token)), canBeEmpty: false };
    }

    private wordFollows(): boolean {
        return /^(?:\w|\\[dw])$/.test(this.peek()?.text ?? '') && !/^[*?{]/.test(this.peek(1)?.text ?? '');
    }

    private literal(token: Token): number {
        const code = literalOf(token);
        need(code !== undefined);
        return code;
    }

    private group(opening: string): Part {
        const name = /<(\w+)>/.exec(opening)?.[1];
        const captures = opening === '(' || name !== undefined;
        need(opening !== '(?');
        if (captures) this.groupCount++;
        if (name) this.groupNames.set(name, [...(this.groupNames.get(name) ?? []), this.groupCount]);

        const [start, groupsBefore] = [this.position, this.groupCount];
        const body = this.alternatives();
        need(this.skip(')'));
        const source = `${captures ? '(' : opening}${body.source})`;
        if (captures || opening === '(?:') return { source, canBeEmpty: body.canBeEmpty };

        need(this.groupCount === groupsBefore);
        // PCRE2 looks behind by fixed lengths only.
        const inside = this.tokens.slice(start, this.position);
        if (opening.includes('<')) need(inside.every(({ kind }) => kind !== 'quantifier' && kind !== 'group'));
        return { source, canBeEmpty: true };
    }

    private classMembers(): string {
        // PCRE2 takes `[:alpha:]` for a mistake.
        need(!/^[:.=]$/.test(this.peek()?.text ?? '') || this.lastMember()?.text !== this.peek()?.text);
        let members = '';
        for (let token = this.take(); token.kind !== 'class-end'; token = this.take()) {
            const isRange = this.peek()?.text === '-' && this.peek(1)?.kind !== 'class-end';
            if (isRange) {
                this.skip('-');
                const [low, high] = [this.literal(token), this.literal(this.take())];
                need(low <= high);
                members += `${spell(low)}-${spell(high)}`;
            } else {
                members += CLASS_SETS.get(token.text) ?? spell(this.literal(token));
            }
        }
        return `${members}]`;
    }

    private lastMember(): Token | undefined {
        const end = this.tokens.findIndex(({ kind }, index) => index > this.position && kind === 'class-end');
        return end - 1 > this.position ? this.tokens[end - 1] : undefined;
    }
}
