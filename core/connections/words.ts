const WORD = /(?:"[^"]*"|'[^']*'|\\[ "'\\]|\S)+/g;
const QUOTING = /"([^"]*)"|'([^']*)'|\\([ "'\\])/g;

function unquoted(_: string, double?: string, single?: string, escaped?: string): string {
    return escaped ?? (double ?? single ?? '').replaceAll('\\\\', '\\');
}

/** Splits a line of an OpenSSH config, or an `ssh` command, at spaces outside quotes. A comment is left out. */
export function splitWords(line: string): string[] {
    const words: string[] = line.match(WORD) ?? [];
    const comment = words.findIndex((word) => word.startsWith('#'));
    return (comment < 0 ? words : words.slice(0, comment)).map((word) => word.replace(QUOTING, unquoted));
}
