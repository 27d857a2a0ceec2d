import { type Language as Grammar, StreamLanguage } from '@codemirror/language';
import type { Language } from '@text-editor/core/text/languages';

type Dialect = Exclude<Language, 'plain'> | 'tsx';

// Unpacking a grammar's tables takes time, so each is imported when first needed. All of them are in the bundle.
// Only the bare grammars are taken: the packages' extras close tags and continue lists, which alters what is typed.
const BUILDERS: Record<Dialect, () => Promise<Grammar>> = {
    cpp: async () => (await import('@codemirror/lang-cpp')).cppLanguage,
    css: async () => (await import('@codemirror/lang-css')).cssLanguage,
    dockerfile: async () =>
        StreamLanguage.define((await import('@codemirror/legacy-modes/mode/dockerfile')).dockerFile),
    html: async () => (await import('@codemirror/lang-html')).html().language,
    ini: async () => {
        const { properties } = await import('@codemirror/legacy-modes/mode/properties');
        return StreamLanguage.define({ ...properties, languageData: { commentTokens: { line: '#' } } });
    },
    java: async () => (await import('@codemirror/lang-java')).javaLanguage,
    javascript: async () => (await import('@codemirror/lang-javascript')).jsxLanguage,
    json: async () => (await import('@codemirror/lang-json')).jsonLanguage,
    markdown: async () => {
        const { markdown, markdownLanguage } = await import('@codemirror/lang-markdown');
        return markdown({ base: markdownLanguage }).language;
    },
    nginx: async () => StreamLanguage.define((await import('./nginx')).nginx),
    perl: async () => StreamLanguage.define((await import('@codemirror/legacy-modes/mode/perl')).perl),
    php: async () => (await import('@codemirror/lang-php')).php().language,
    python: async () => (await import('@codemirror/lang-python')).pythonLanguage,
    ruby: async () => StreamLanguage.define((await import('@codemirror/legacy-modes/mode/ruby')).ruby),
    shell: async () => StreamLanguage.define((await import('@codemirror/legacy-modes/mode/shell')).shell),
    sql: async () => (await import('@codemirror/lang-sql')).StandardSQL.language,
    toml: async () => StreamLanguage.define((await import('@codemirror/legacy-modes/mode/toml')).toml),
    tsx: async () => (await import('@codemirror/lang-javascript')).tsxLanguage,
    typescript: async () => (await import('@codemirror/lang-javascript')).typescriptLanguage,
    xml: async () => (await import('@codemirror/lang-xml')).xmlLanguage,
    yaml: async () => (await import('@codemirror/lang-yaml')).yamlLanguage,
};

const built = new Map<Dialect, Promise<Grammar>>();

/** The file's name tells TSX from TypeScript, whose casts look like tags. Plain text has no grammar. */
export async function loadGrammar(language: Language, fileName: string): Promise<Grammar | null> {
    if (language === 'plain') return null;
    const dialect = language === 'typescript' && /\.tsx$/i.test(fileName) ? 'tsx' : language;
    const grammar = built.get(dialect) ?? BUILDERS[dialect]();
    built.set(dialect, grammar);
    return grammar;
}
