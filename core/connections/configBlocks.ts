import { fitsInOrder } from '../text/wildcards';
import { splitWords } from './words';

/** The settings that an import uses. */
const KEYWORDS = ['hostname', 'port', 'user', 'identityfile', 'proxyjump', 'proxycommand'];

/** A `Host` line and the settings under it, with keywords in lower case. */
export interface ConfigBlock {
    /** The patterns that name one host each. */
    names: string[];
    matches(name: string): boolean;
    /** The first value of each, in the order written. */
    settings: Map<string, string>;
}

function anyOf(patterns: string[]): (name: string) => boolean {
    const tests = patterns.map((pattern) => {
        if (!/[*?]/.test(pattern)) return (name: string) => name === pattern;
        const escaped = pattern.replace(/[\\^$.+()[\]{}|]/g, '\\$&').replace(/\?/g, '.');
        return fitsInOrder(`^${escaped}$`.split(/\*+/));
    });
    return (name) => tests.some((fits) => fits(name));
}

function hostBlock(patterns: string[]): ConfigBlock {
    const included = anyOf(patterns.filter((pattern) => !pattern.startsWith('!')));
    const excluded = anyOf(patterns.filter((pattern) => pattern.startsWith('!')).map((pattern) => pattern.slice(1)));
    return {
        names: patterns.filter((pattern) => !/^!|[*?]/.test(pattern)),
        matches: (name) => included(name) && !excluded(name),
        settings: new Map(),
    };
}

/** Only reads: `Match`, which can run commands, and `Include` are left out and listed in `skipped`. */
export function readBlocks(text: string): { blocks: ConfigBlock[]; skipped: string[] } {
    const blocks = [hostBlock(['*'])];
    const skipped: string[] = [];
    text.split(/\r\n?|\n/).forEach((line, index) => {
        const [, name = '', rest = ''] = /^(\w+)(?:\s*=|\s)(.*)$/.exec(line.trim()) ?? [];
        const keyword = name.toLowerCase();
        const values = splitWords(rest);
        if (keyword === 'host') {
            blocks.push(hostBlock(values));
        } else if (keyword === 'match') {
            const always = values.join(' ').toLowerCase() === 'all';
            blocks.push(hostBlock(always ? ['*'] : []));
            if (!always) skipped.push(`Line ${index + 1}: the settings under Match are not applied.`);
        } else if (keyword === 'include') {
            skipped.push(`Line ${index + 1}: Include is not followed. Import ${values.join(', ')} separately.`);
        } else if (values[0] && KEYWORDS.includes(keyword)) {
            const { settings } = blocks.at(-1)!;
            if (!settings.has(keyword)) settings.set(keyword, values[0]);
        }
    });
    return { blocks, skipped };
}
