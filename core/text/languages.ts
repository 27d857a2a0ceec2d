export const LANGUAGE_LABELS = {
    plain: 'Plain text',
    cpp: 'C++',
    css: 'CSS',
    dockerfile: 'Dockerfile',
    html: 'HTML',
    ini: 'INI',
    java: 'Java',
    javascript: 'JavaScript',
    json: 'JSON',
    markdown: 'Markdown',
    nginx: 'nginx',
    perl: 'Perl',
    php: 'PHP',
    python: 'Python',
    ruby: 'Ruby',
    shell: 'Shell',
    sql: 'SQL',
    toml: 'TOML',
    typescript: 'TypeScript',
    xml: 'XML',
    yaml: 'YAML',
} as const;

export type Language = keyof typeof LANGUAGE_LABELS;

export const LANGUAGES = Object.keys(LANGUAGE_LABELS) as Language[];

const EXTENSIONS: Record<Language, string> = {
    plain: 'txt text log',
    cpp: 'c cc cpp cxx c++ h hh hpp hxx h++ ino',
    css: 'css scss less',
    dockerfile: 'dockerfile containerfile',
    html: 'html htm xhtml shtml vue svelte',
    ini: 'ini cfg cnf conf properties service socket timer mount desktop repo editorconfig gitconfig gitmodules npmrc',
    java: 'java',
    javascript: 'js mjs cjs jsx',
    json: 'json jsonc json5 jsonl webmanifest',
    markdown: 'md markdown mdown mkd',
    nginx: 'nginx',
    perl: 'pl pm t psgi',
    php: 'php phtml',
    python: 'py pyi pyw wsgi',
    ruby: 'rb rake gemspec ru',
    shell: 'sh bash zsh ksh env envrc profile bashrc bash_profile bash_aliases bash_login bash_logout zshrc zshenv zprofile',
    sql: 'sql',
    toml: 'toml',
    typescript: 'ts mts cts tsx',
    xml: 'xml svg xsl xslt xsd plist rss atom xaml csproj',
    yaml: 'yaml yml',
};

/** Names that say more than their extension does. */
const WELL_KNOWN_NAMES: [RegExp, Language][] = [
    [/^nginx\.conf$/, 'nginx'],
    [/^(gemfile|rakefile|vagrantfile|podfile|brewfile)$/, 'ruby'],
    [/^(pipfile|(cargo|poetry|uv)\.lock)$/, 'toml'],
];

/** Names that take any suffix, such as `Dockerfile.dev`, unless that suffix is a known extension. */
const WELL_KNOWN_STEMS: [RegExp, Language][] = [
    [/^(docker|container)file(\.|$)/, 'dockerfile'],
    [/^\.env\./, 'shell'],
];

const INTERPRETERS: [RegExp, Language][] = [
    [/^(ba|da|a|k|z)?sh$/, 'shell'],
    [/^python/, 'python'],
    [/^perl/, 'perl'],
    [/^ruby/, 'ruby'],
    [/^php/, 'php'],
    [/^(ts-node|tsx|deno)$/, 'typescript'],
    [/^(node|nodejs|bun)$/, 'javascript'],
];

/** The kernel reads no more of it. */
const SHEBANG_LENGTH = 256;

export function languageOf(path: string, firstLine: string): Language {
    const folders = path.toLowerCase().split('/');
    const name = folders.pop() ?? '';
    const extension = name.includes('.') ? name.slice(name.lastIndexOf('.') + 1) : '';
    const inNginx = folders.includes('nginx');
    // Sites are named after their domains, and `example.pl` is not Perl.
    if (inNginx && (extension === 'conf' || folders.at(-1)?.startsWith('sites-'))) return 'nginx';
    return (
        firstMatch(WELL_KNOWN_NAMES, name) ??
        LANGUAGES.find((language) => EXTENSIONS[language].split(' ').includes(extension)) ??
        firstMatch(WELL_KNOWN_STEMS, name) ??
        firstMatch(INTERPRETERS, interpreterOf(firstLine)) ??
        (inNginx ? 'nginx' : 'plain')
    );
}

function interpreterOf(firstLine: string): string {
    if (!firstLine.startsWith('#!')) return '';
    const words = firstLine.slice(2, SHEBANG_LENGTH).trim().split(/\s+/);
    const programs = words.filter((word) => !/^-|=/.test(word)).map((word) => word.slice(word.lastIndexOf('/') + 1));
    return programs.find((program) => program !== 'env') ?? '';
}

function firstMatch(rules: [RegExp, Language][], subject: string): Language | undefined {
    return rules.find(([pattern]) => pattern.test(subject))?.[1];
}
