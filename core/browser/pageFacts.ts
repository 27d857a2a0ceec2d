import type { FetchedPage } from './fetchPage';
import { loadSniffer } from './loadSniffer.cjs';

const MAX_STEM_LENGTH = 60;

/** The web's name for the encoding that a page declares, such as `Shift_JIS`. */
export function declaredEncoding({ bytes, header }: FetchedPage): string | null {
    const transportLayerEncodingLabel = /;\s*charset="?([^";,\s]+)/i.exec(header('content-type'))?.[1];
    return loadSniffer()(bytes, { transportLayerEncodingLabel, defaultEncoding: null });
}

/** `about.html` for `/about.php`, and `example.com.html` for a site's front page. */
export function sourceName({ hostname, pathname }: URL): string {
    const last = decoded(pathname.split('/').findLast(Boolean) ?? '').replace(/\.(?:[sx]?html?|php|aspx?|jsp)$/i, '');
    const stem = (last || hostname).replace(/[\p{C}/\\:*?"<>|]+/gu, '-').replace(/^[.\s]+/, '');
    return `${[...stem].slice(0, MAX_STEM_LENGTH).join('') || 'page'}.html`;
}

function decoded(name: string): string {
    try {
        return decodeURIComponent(name);
    } catch {
        return name;
    }
}

/** A policy that names a loopback host may mean the app, so the frame is left to try. */
export function forbidsFrames({ header }: FetchedPage): boolean {
    const policies = header('content-security-policy')
        .split(/[;,]/)
        .filter((directive) => /^\s*frame-ancestors(?:\s|$)/i.test(directive));
    if (policies.length === 0) return /\b(?:deny|sameorigin)\b/i.test(header('x-frame-options'));
    return policies.some((sources) => !/\s(?:\*|http:)(?:\s|$)|127\.0\.0\.1|localhost/i.test(sources));
}
