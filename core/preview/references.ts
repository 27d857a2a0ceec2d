import { inTurns, REST, type Steps } from '../async/steps';
import { guardLoops } from './guardLoops';
import { loadCssParser, loadHtmlParser } from './loadParsers.cjs';

/** `media` is a picture or a font. */
export type Kind = 'style' | 'script' | 'media';

/** Gives the address to use in place of one that a page names. An `other` is of no kind that is loaded. */
export type Replace = (address: string, kind: Kind | 'other') => Promise<string>;

interface Patch {
    from: number;
    to: number;
    text: Promise<string> | string;
}

const HTML_PER_STEP = 4096;
const PICTURE_ATTRIBUTE = /^(?:(?:img|input) src|video poster|image (?:xlink:)?href|(?:body|table|td|th) background)$/;
const OTHER_ATTRIBUTE = /^(?:(?:i?frame|embed|video|audio|source|track) src|object data|use (?:xlink:)?href)$/;
/** The page's own policy would refuse data addresses, and a refresh would leave the page. */
const DROPPED_HEADER = /^\s*(?:content-security-policy|refresh)\s*$/i;
/** An address may hold commas, as a data address does, but ends at white space. */
const SRCSET_CANDIDATE = /([^\s,](?:\S*[^\s,])?)[^,]*/g;

let parserIsLoaded = false;

async function patched(text: string, patches: Patch[]): Promise<string> {
    const texts = await Promise.all(patches.map(async (patch) => patch.text));
    const pieces = patches.map(({ from }, index) => text.slice(patches[index - 1]?.to ?? 0, from) + texts[index]);
    return pieces.join('') + text.slice(patches.at(-1)?.to ?? 0);
}

export async function rewriteCss(css: string, replace: Replace): Promise<string> {
    if (!/url\(|@import|image-set\(/i.test(css)) return css;
    const patches: Patch[] = [];
    let importing = false;
    loadCssParser()(css).walk((node) => {
        if (node.type === 'space' || node.type === 'comment') return;
        const name = node.type === 'function' ? node.value.toLowerCase() : '';
        const inside = node.type === 'function' ? node.nodes : [];
        let named = inside.filter(({ type }) => type === 'string' && name.endsWith('image-set'));
        if (name === 'url') named = inside.slice(0, 1);
        else if (importing && node.type === 'string') named = [node];

        for (const { value, sourceIndex: from, sourceEndIndex: to } of named) {
            const address = value.replace(/\\([^\da-f])/gi, '$1');
            const text = replace(address, importing ? 'style' : 'media').then((given) =>
                given === address ? css.slice(from, to) : JSON.stringify(given),
            );
            patches.push({ from, to, text });
        }
        importing = node.type === 'word' && /@import$/i.test(node.value);
    });
    patches.sort((one, other) => one.from - other.from);
    return patched(css, patches);
}

function rewriteSrcset(srcset: string, replace: Replace): Promise<string> {
    const patches = [...srcset.matchAll(SRCSET_CANDIDATE)].map(({ index, 1: address = '' }) => ({
        from: index,
        to: index + address.length,
        text: replace(address, 'media'),
    }));
    return patched(srcset, patches);
}

/** What needs no change stays exactly as it was written. */
export async function rewriteHtml(html: string, replace: Replace): Promise<string> {
    return patched(html, await inTurns(patchesFor(html, replace)));
}

function* patchesFor(html: string, replace: Replace): Steps<Patch[]> {
    if (!parserIsLoaded) {
        parserIsLoaded = true;
        // Loading it takes a whole turn.
        yield REST;
        loadHtmlParser();
        yield;
    }
    const patches: Patch[] = [];
    let base = '';
    let codeStart: number | null = null;
    const fromBase: Replace = (address, kind) =>
        replace(/^\s*(?:[/#]|[a-z][a-z\d+.-]*:|$)/i.test(address) ? address : base + address, kind);

    function rewriteAttribute(tag: string, name: string, value: string, rel = ''): Promise<string> | null {
        const place = `${tag} ${name}`;
        if (name === 'style' && value.includes('(')) return rewriteCss(value, fromBase);
        if (name === 'srcset') return rewriteSrcset(value, fromBase);
        if (place === 'script src') return fromBase(value, 'script');
        if (place === 'link href' && /\bstylesheet\b/i.test(rel)) return fromBase(value, 'style');
        if (OTHER_ATTRIBUTE.test(place)) return fromBase(value, 'other');
        return PICTURE_ATTRIBUTE.test(place) ? fromBase(value, 'media') : null;
    }

    const parser = new (loadHtmlParser())({
        onopentag(tag, attributes, implied) {
            if (implied) return;
            const [from, to] = [parser.startIndex, parser.endIndex + 1];
            if (tag === 'base') base ||= attributes.href?.replace(/[^/]*$/, '') ?? '';
            const isCode = tag === 'style' || (tag === 'script' && /^$|module|javascript/i.test(attributes.type ?? ''));
            codeStart = isCode ? to : null;
            if (tag === 'meta' && DROPPED_HEADER.test(attributes['http-equiv'] ?? '')) {
                return void patches.push({ from, to, text: '' });
            }
            // A hash is of the file's bytes, and the page gets its text, which may be unsaved.
            const kept = Object.entries(attributes).filter(([name]) => name !== 'integrity');
            const values = kept.map(([name, value]) => rewriteAttribute(tag, name, value, attributes.rel));
            if (values.every((value) => value === null)) return;
            const written = kept.map(async ([name, value], index) => attribute(name, (await values[index]) ?? value));
            const end = html[to - 2] === '/' ? '/>' : '>';
            patches.push({ from, to, text: Promise.all(written).then((all) => `<${tag}${all.join('')}${end}`) });
        },
        onclosetag(tag, implied) {
            const [from, to] = [codeStart, parser.startIndex];
            codeStart = null;
            if (from === null || implied || to < from) return;
            const code = html.slice(from, to);
            patches.push({ from, to, text: tag === 'style' ? rewriteCss(code, fromBase) : guardLoops(code) });
        },
    });
    for (let from = 0; from < html.length; from += HTML_PER_STEP) {
        const known = patches.length;
        parser.write(html.slice(from, from + HTML_PER_STEP));
        // A failure is heard once the whole page has been read, and must not count as unhandled before.
        for (const { text } of patches.slice(known)) if (typeof text !== 'string') text.catch(() => {});
        yield;
    }
    parser.end();
    return patches;
}

function attribute(name: string, value: string): string {
    return ` ${name}="${value.replaceAll('&', '&amp;').replaceAll('"', '&quot;')}"`;
}
