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
