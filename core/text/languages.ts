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
    perl: 'pl pm t cgi psgi',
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
    [/^#!.*\b(ba|da|a|k|z)?sh\b/, 'shell'],
    [/^#!.*\bpython/, 'python'],
    [/^#!.*\bperl/, 'perl'],
    [/^#!.*\bruby/, 'ruby'],
    [/^#!.*\bphp/, 'php'],
    [/^#!.*\b(ts-node|tsx|deno)\b/, 'typescript'],
    [/^#!.*\b(node|nodejs|bun)\b/, 'javascript'],
];

const SHEBANG_LENGTH = 256;

export function languageOf(path: string, firstLine: string): Language {
    const folders = path.toLowerCase().split('/');
    const name = folders.pop() ?? '';
    const extension = name.includes('.') ? name.slice(name.lastIndexOf('.') + 1) : '';
    const byExtension = LANGUAGES.find((language) => EXTENSIONS[language].split(' ').includes(extension));
    // Sites there are named `default`, `example.com` or `example.conf`.
    const isNginxSite = folders.includes('nginx');
    return (
        firstMatch(WELL_KNOWN_NAMES, name) ??
        (isNginxSite && extension === 'conf' ? 'nginx' : byExtension) ??
        firstMatch(WELL_KNOWN_STEMS, name) ??
        firstMatch(INTERPRETERS, firstLine.slice(0, SHEBANG_LENGTH)) ??
        (isNginxSite ? 'nginx' : 'plain')
    );
}

function firstMatch(rules: [RegExp, Language][], subject: string): Language | undefined {
    return rules.find(([pattern]) => pattern.test(subject))?.[1];
}
