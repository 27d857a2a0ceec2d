import { matchesOf, type Pattern } from '../search/pattern';
import type { GrepHit } from './grepService';

/** How much of a long line is shown, and how much of that comes before the match. */
const EXCERPT_LENGTH = 240;
const LEAD_LENGTH = 60;

/** The first matches, one hit each. A match over several lines is shown on its first. */
export function hitsIn(text: string, pattern: Pattern, limit: number): GrepHit[] {
    const hits: GrepHit[] = [];
    const endOfLine = (offset: number): number => (text.indexOf('\n', offset) + 1 || text.length + 1) - 1;
    const outsidePair = (offset: number): number =>
        (text.codePointAt(offset - 1) ?? 0) > 0xffff ? offset - 1 : offset;
    let line = 0;
    let lineStart = 0;
    let lineEnd = -1;
    for (const { from, to } of matchesOf(pattern, text)) {
        for (; from > lineEnd; line++) lineEnd = endOfLine((lineStart = lineEnd + 1));
        const isLong = lineEnd - lineStart > EXCERPT_LENGTH;
        const start = isLong ? outsidePair(Math.max(lineStart, from - LEAD_LENGTH)) : lineStart;
        const end = outsidePair(Math.min(lineEnd, start + EXCERPT_LENGTH));
        hits.push({
            line,
            col: from - lineStart + 1,
            text: text.slice(start, end),
            matchStart: from - start,
            matchEnd: Math.min(to, end) - start,
        });
        if (hits.length >= limit) break;
    }
    return hits;
}
