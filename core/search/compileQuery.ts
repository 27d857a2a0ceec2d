import { Failure } from '../failure';
import { type Pattern, type PcreCompiler, TOO_SLOW } from './pattern';
import { toPcreSyntax } from './perlSyntax';
import { translate, type Translation } from './regExpTranslation';
import { literalPattern, type SearchQuery } from './searchQuery';

const WORD_CHARACTER = String.raw`[\p{L}\p{M}\p{N}_]`;
/** Anywhere but inside a word, so that `$total` and `init(` can be whole words too. Both engines read this alike. */
const WORD_EDGE = `(?!(?<=${WORD_CHARACTER})${WORD_CHARACTER})`;

/** Throws a `Failure` for an invalid pattern. Matching can run without end: do it in a worker that can be stopped. */
export function compileQuery(query: SearchQuery, compilePcre: PcreCompiler): Pattern {
    if (isExactText(query)) return onIndexOf(query.pattern);
    const translation = translate(pcreSourceOf(query));
    return translation ? onRegExp(translation, query) : onPcre(query, compilePcre);
}

function pcreSourceOf({ pattern, regex }: SearchQuery): string {
    return regex ? toPcreSyntax(pattern) : literalPattern(pattern);
}

/** What a query means: the faster ways are tested against this one. */
export function onPcre(query: SearchQuery, compilePcre: PcreCompiler): Pattern {
    const source = pcreSourceOf(query);
    // Compiled alone first, since the brackets below would balance `a)(b`.
    const alone = compilePcre(source, query.caseSensitive);
    if (!query.wholeWord) return alone;
    // `\E` ends an open quote, and the line break an open comment.
    return compilePcre(`${WORD_EDGE}(?:${source}\\E(?x)\n)${WORD_EDGE}`, query.caseSensitive);
}

/** A lone surrogate is left to the engines, since `indexOf` would find it in half of a pair. */
function isExactText({ pattern, regex, caseSensitive, wholeWord }: SearchQuery): boolean {
    return !regex && caseSensitive && !wholeWord && pattern !== '' && !/\p{Cs}/u.test(pattern);
}

function onIndexOf(needle: string): Pattern {
    const groups = [needle];
    return {
        groupNames: new Map(),
        next(text, previous) {
            const from = text.indexOf(needle, previous?.to ?? 0);
            return from < 0 ? null : { from, to: from + needle.length, groups };
        },
    };
}

function onRegExp({ source, groupNames }: Translation, { caseSensitive, wholeWord }: SearchQuery): Pattern {
    const regExp = new RegExp(
        wholeWord ? `${WORD_EDGE}(?:${source})${WORD_EDGE}` : source,
        caseSensitive ? 'gmu' : 'gimu',
    );
    return {
        groupNames,
        next(text, previous) {
            regExp.lastIndex = previous?.to ?? 0;
            try {
                const groups = regExp.exec(text);
                return groups && { from: groups.index, to: regExp.lastIndex, groups };
            } catch {
                // It ran out of room to backtrack.
                throw new Failure('too-large', TOO_SLOW);
            }
        },
    };
}
