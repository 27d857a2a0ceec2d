import type { RawHtml } from './blocks';
import { matchAt, skipSpaces } from './characters';

const TAG_NAME = /<\/?[a-z][a-z\d-]*/iy;
const ATTRIBUTE = /[ \t\n]+[a-z_:][\w.:-]*(?:[ \t\n]*=[ \t\n]*(?:[^ \t\n"'=<>`]+|'[^']*'|"[^"]*"))?/iy;
const VERBATIM_START = /^<(?:pre|script|style|textarea)(?:[ \t>]|$)/i;
const VERBATIM_END = /<\/(?:pre|script|style|textarea)>/gi;
const BLOCK_TAGS = `address article aside base basefont blockquote body caption center col colgroup dd details dialog
    dir div dl dt fieldset figcaption figure footer form frame frameset h[1-6] head header hr html iframe legend li link
    main menu menuitem nav noframes ol optgroup option p param search section summary table tbody td tfoot th thead
    title tr track ul`;
const BLOCK_START = new RegExp(`^</?(?:${BLOCK_TAGS.replace(/\s+/g, '|')})(?:[ \\t>]|/>|$)`, 'i');

/** Comments, processing instructions, CDATA and declarations. */
const SECTIONS = [
    { start: /<!--/y, end: /-->/g },
    { start: /<\?/y, end: /\?>/g },
    { start: /<!\[CDATA\[/y, end: /]]>/g },
    { start: /<![a-z]/iy, end: />/g },
];

function sectionEnding(text: string, position: number): RegExp | undefined {
    return SECTIONS.find(({ start }) => matchAt(start, text, position))?.end;
}

function tagEnd(text: string, position: number): number | undefined {
    if (!matchAt(TAG_NAME, text, position)) return undefined;
    const opens = text[position + 1] !== '/';
    let end = TAG_NAME.lastIndex;
    while (opens && matchAt(ATTRIBUTE, text, end)) end = ATTRIBUTE.lastIndex;
    end = skipSpaces(text, end);
    if (opens && text[end] === '/') end++;
    return text[end] === '>' ? end + 1 : undefined;
}

/** Where the HTML at `position` ends. `absent` remembers the endings that `text` lacks, so each is sought once. */
export function inlineHtmlEnd(text: string, position: number, absent: Set<RegExp>): number | undefined {
    const ending = sectionEnding(text, position);
    if (!ending) return tagEnd(text, position);
    if (!absent.has(ending) && matchAt(ending, text, position + 2)) return ending.lastIndex;
    absent.add(ending);
    return undefined;
}

export function startHtmlBlock(content: string, inParagraph: boolean): RawHtml | undefined {
    if (content[0] !== '<') return undefined;
    const end = VERBATIM_START.test(content) ? VERBATIM_END : sectionEnding(content, 0);
    if (end || BLOCK_START.test(content)) return { kind: 'html', lines: [], end };
    const afterTag = inParagraph ? undefined : tagEnd(content, 0);
    return afterTag && skipSpaces(content, afterTag) === content.length ? { kind: 'html', lines: [] } : undefined;
}
