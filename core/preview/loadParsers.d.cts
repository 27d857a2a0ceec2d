import type { parse } from 'acorn';
import type { simple } from 'acorn-walk';
import type { Parser } from 'htmlparser2';
import type parseCss from 'postcss-value-parser';

export function loadHtmlParser(): typeof Parser;
export function loadCssParser(): typeof parseCss;
export function loadMime(): { getType(path: string): string | null };
export function loadScriptParser(): typeof parse;
export function loadScriptWalker(): typeof simple;
