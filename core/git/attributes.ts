import { latin1fromString, latin1toString } from '@exodus/bytes/single-byte.js';
import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { loadIgnore } from './loadGit.cjs';
import type { Repo } from './repo';
import { contentOf, foldersAbove, type Item } from './snapshot';

const MAX_RULES_BYTES = 2 ** 20;
/** Attributes with which `git` runs a file through a program or a converter before storing it. */
const FILTERS = ['filter', 'working-tree-encoding'];

type Values = Record<string, string | boolean | undefined>;

interface Rule {
    matches(path: string): boolean;
    values: Values;
}

/** What `.gitattributes` and `core.autocrlf` say about storing a file. */
export class Attributes {
    private readonly rules = new Map<string, Promise<Rule[]>>();
    private autocrlf: Promise<unknown> | undefined;

    constructor(private readonly repo: Repo) {}

    async isFiltered(path: string): Promise<boolean> {
        const values = await this.valuesFor(path);
        return FILTERS.some((name) => typeof values[name] === 'string');
    }

    /** The bytes with the line ends that `git add` would store. */
    async normalize(path: string, bytes: Uint8Array, known: Item | undefined): Promise<Uint8Array> {
        if (!bytes.includes(13)) return bytes;
        const { git, at } = this.repo;
        const { text, eol } = await this.valuesFor(path);
        const autocrlf = String(await (this.autocrlf ??= git.getConfig({ ...at, path: 'core.autocrlf' })));
        const rule = text ?? (eol ? true : /^(true|yes|on|1|input)$/i.test(autocrlf) && 'auto');
        if (!rule) return bytes;
        const content = latin1toString(bytes);
        // Left to guess, git spares what looks binary, and a file that it already stores with CRLF.
        if (rule !== true && /\0|\r(?!\n)/.test(content)) return bytes;
        if (rule !== true && latin1toString(await contentOf(this.repo, known)).includes('\r\n')) return bytes;
        return latin1fromString(content.replaceAll('\r\n', '\n'));
    }

    private async valuesFor(path: string): Promise<Values> {
        const prefixes = ['', ...foldersAbove(path).map((folder) => `${folder}/`)];
        const files = [...prefixes.map((prefix) => [prefix, `${prefix}.gitattributes`]), ['', '.git/info/attributes']];
        const values: Values = {};
        for (const [prefix = '', file = ''] of files) {
            if (!this.rules.has(file)) this.rules.set(file, this.readRules(file));
            for (const rule of await this.rules.get(file)!) {
                if (rule.matches(path.slice(prefix.length))) Object.assign(values, rule.values);
            }
        }
        return values;
    }

    private async readRules(file: string): Promise<Rule[]> {
        const { site, root } = this.repo;
        const facts = await site.source.stat(`${root}/${file}`);
        if (facts?.kind !== 'file' || facts.linkTarget !== undefined) return [];
        return parseRules(utf8toStringLoose((await site.source.read(`${root}/${file}`, MAX_RULES_BYTES)).bytes));
    }
}

function parseRules(text: string): Rule[] {
    const macros = new Map<string, Values>([['binary', { text: false }]]);
    const rules: Rule[] = [];
    for (const line of text.split('\n')) {
        const [first, ...words] = line.match(/"[^"]*"|\S+/g) ?? [];
        if (!first || /^[#!]/.test(first)) continue;
        const values: Values = {};
        for (const word of words) {
            const [name = '', value = true] = word.replace(/^[-!]/, '').split('=');
            if (/^[-!]/.test(word)) values[name] = word[0] === '-' ? false : undefined;
            else Object.assign(values, macros.get(name), { [name]: value });
        }
        if (first.startsWith('[attr]')) {
            macros.set(first.slice('[attr]'.length), values);
            continue;
        }
        // Git LFS writes a space as a class. Unlike in `.gitignore`, a folder that matches does not pass it on.
        const pattern = first.replace(/^"|"$/g, '').replaceAll('[[:space:]]', ' ');
        const patterns = loadIgnore()({ ignorecase: false, allowRelativePaths: true }).add([pattern, '!*/']);
        rules.push({ matches: (path) => patterns.ignores(path), values });
    }
    return rules;
}
