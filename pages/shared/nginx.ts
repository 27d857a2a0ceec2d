import type { StreamParser } from '@codemirror/language';

/** The published nginx mode misses numbers and newer directives, and takes `conf.d/*` for the start of a comment. */
export const nginx: StreamParser<{ inDirective: boolean }> = {
    name: 'nginx',
    startState: () => ({ inDirective: false }),
    languageData: { commentTokens: { line: '#' } },
    token(stream, state) {
        if (stream.eatSpace()) return null;
        if (stream.match(/^#.*/)) return 'comment';
        if (stream.match(/^[;{}]/)) {
            state.inDirective = false;
            return null;
        }
        const isName = !state.inDirective;
        state.inDirective = true;
        if (stream.match(/^(["'])(\\.|(?!\1).)*\1?/)) return 'string';
        if (stream.match(/^\$(\w+|\{\w+\})/)) return 'variableName.special';
        if (stream.match(/^(\d[\d.:]*[a-z]{0,2}|on|off)(?=[\s;]|$)/i)) return 'number';
        stream.next();
        stream.eatWhile(/[^\s;{}$]/);
        return isName ? 'keyword' : null;
    },
};
