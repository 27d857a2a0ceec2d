import type { FencedCode, Heading } from './blocks';
import { trimSpaces, trimSpacesAtEnd } from './characters';
import type { Line } from './line';

export const CODE_INDENT = 4;
const RULE = /^(?:(?:\*[ \t]*){2}\*[* \t]*|(?:-[ \t]*){2}-[- \t]*|(?:_[ \t]*){2}_[_ \t]*)$/;
const LIST_MARKER = /^(?:[-+*]|(\d{1,9})[.)])(?=[ \t]|$)/;

export function isRule(content: string): boolean {
    return RULE.test(content);
}

/** The level of the heading that this line would underline. */
export function underlineLevel(content: string): number | undefined {
    if (!/^(?:=+|-+)[ \t]*$/.test(content)) return undefined;
    return content[0] === '=' ? 1 : 2;
}

export function readHeading(content: string): Heading | undefined {
    const level = /^#{1,6}(?=[ \t]|$)/.exec(content)?.[0].length;
    if (!level) return undefined;
    const text = trimSpacesAtEnd(content.slice(level)).replace(/[ \t]#+$/, '');
    return { kind: 'heading', level, text: trimSpaces(text) };
}

export function startFence({ content, indent }: Line): FencedCode | undefined {
    const fence = /^(?:```+|~~~+)/.exec(content)?.[0];
    if (!fence || (fence[0] === '`' && content.includes('`', fence.length))) return undefined;
    return { kind: 'fenced', lines: [], language: /\S+/.exec(content.slice(fence.length))?.[0] ?? '', fence, indent };
}

export function closesFence({ content, indent }: Line, { fence }: FencedCode): boolean {
    return indent < CODE_INDENT && content.startsWith(fence) && /^(?:`+|~+)[ \t]*$/.test(content);
}

export function takeQuoteMarker(line: Line): boolean {
    if (line.indent >= CODE_INDENT || line.content[0] !== '>') return false;
    line.takeMarker(1);
    line.takeIndent(1);
    return true;
}

export type ListMarker = { marker: string; start?: number; indent: number };

export function takeListMarker(line: Line, inParagraph: boolean): ListMarker | undefined {
    const found = line.indent < CODE_INDENT && LIST_MARKER.exec(line.content);
    if (!found || isRule(line.content)) return undefined;
    const [marker, digits] = found;
    const start = digits ? Number(digits) : undefined;
    if (inParagraph && ((start ?? 1) !== 1 || trimSpacesAtEnd(line.content) === marker)) return undefined;
    const markerEnd = line.indent + marker.length;
    line.takeMarker(marker.length);
    const gap = line.content && line.indent <= CODE_INDENT ? line.indent : 1;
    line.takeIndent(gap);
    return { marker: marker.slice(-1), start, indent: markerEnd + gap };
}

/** YAML front matter, as a block of code. It must begin with a key, or it is a rule and a heading. */
export function readFrontMatter(lines: string[]): FencedCode | undefined {
    if (lines[0]?.trimEnd() !== '---') return undefined;
    const end = lines.findIndex((line, index) => index > 0 && /^(?:---|\.\.\.)[ \t]*$/.test(line));
    const yaml = lines.slice(1, Math.max(end, 1));
    const first = yaml.find((line) => line && !line.startsWith('#')) ?? '';
    if (!/^[^\s:][^:]*:(?:\s|$)/.test(first)) return undefined;
    return { kind: 'fenced', lines: yaml, language: 'yaml', fence: '---', indent: 0 };
}
