const fill = (unit: string, size: number) => unit.repeat(Math.ceil(size / unit.length));
const run =
    (unit: string, before = '', after = '') =>
    (size: number) =>
        before + fill(unit, size) + after;
const halves = (first: string, middle: string, second: string) => (size: number) =>
    fill(first, size / 2) + middle + fill(second, size / 2);

function series(size: number, part: (index: number) => string) {
    let text = '';
    for (let index = 1; text.length < size; index++) text += part(index);
    return text;
}

/** Texts of about `size` characters that make a careless converter quadratic, or overflow its stack. */
export const HARD_INPUTS: Record<string, (size: number) => string> = {
    'open brackets': run('['),
    'close brackets': run('a]'),
    'nested brackets': halves('[', 'a', ']'),
    'nested pictures': halves('![a ', 'a', '](u)'),
    'links after open brackets': halves('[', '', '[a](u)'),
    'links after open pictures': run('![[]()'),
    'unclosed destinations': run('[a](b'),
    'unclosed angled destinations': run('[a](<b'),
    'unclosed titles': run('[ (]('),
    'unclosed quoted titles': run('[a](b "c'),
    'emphasis openers': run('*a '),
    'emphasis closers': run('a_ '),
    'mismatched emphasis': run('*a_ '),
    'emphasis in multiples of three': run('c* ', 'a**b'),
    'openers that fit no closer': halves(' **a', '', 'a*a'),
    'nested emphasis': halves('*a **a ', 'b', ' a** a*'),
    'long emphasis marks': halves('*', 'a', '*'),
    'emphasis before links': halves('*a ', '', '[a*](u)'),
    'mismatched tildes': halves('~a ', '', 'a~~ '),
    'backticks of every length': (size) => series(size, (index) => `a${'`'.repeat(index)}`),
    'escaped backticks': run('\\``'),
    'unclosed comments': run('<!--', 'a '),
    'unclosed instructions': run('<?', 'a '),
    'unclosed CDATA': run('<![CDATA[', 'a '),
    'unclosed declarations': run('<!A ', 'a '),
    'unclosed tags': run(`<a b="<a b='`),
    'endless attributes': run(' b=c', '<a'),
    'unclosed autolinks': run('<ab:c<a@b'),
    'parentheses after an address': run(')', 'www.a'),
    'false starts of addresses': run('www._'),
    'false entities': run('&a&#1'),
    'spaces in a line': run(' ', 'a', 'b\nc'),
    'spaces in a heading': run(' ', '# a', '#b'),
    'spaces in a false rule': run(' ', '***', 'a'),
    'nested quotes': run('>'),
    'nested lists in a line': run('- ', '', 'a'),
    'nested lists by indentation': (size) => series(size, (index) => `${'  '.repeat(index)}* a\n`),
    'blank lines in deep lists': halves('- ', 'a', '\n'),
    'lazy lines in deep quotes': halves('> ', '', 'a\n'),
    'blank lines after code': run('\n', '    a'),
    'equal headings': run('# a\n'),
    'long table': run('a|b\n', 'a|b\n-|-\n'),
    'wide table with short rows': (size) =>
        `${fill('a|', size / 3)}\n${fill('-|', size / 3)}\n${fill('a\n', size / 3)}`,
    'false delimiter rows': run('-|-\n-|-|-\n'),
    'many definitions': (size) => series(size, (index) => `[${index}]: u\n`) + '[1]',
    'unclosed definitions': run('[a]: u "\n\n'),
    'reference bomb': (size) => `[a]: ${fill('u', size / 2)}\n\n${fill('[a] ', size / 2)}`,
    'unclosed front matter': run('a: b\n', '---\n'),
};
