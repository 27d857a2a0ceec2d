import { tests } from 'commonmark-spec';
import { expect, test } from 'vitest';
import { toHtml } from './testing/toHtml';

const NAMED_ENTITIES_LEFT_TO_THE_BROWSER = [25, 28, 30, 32, 33, 34, 503];
const BARE_ADDRESSES_LINKED_AS_ON_GITHUB = [602, 608, 611];

const withTabs = (text) => text.replaceAll('→', '\t');
const withoutIds = (html) => html.replace(/(<h\d) id="[^"]*"/g, '$1');

test('642 of the 652 CommonMark examples match to the letter, apart from the ids of headings', () => {
    const differing = tests.filter(({ markdown, html }) => withoutIds(toHtml(withTabs(markdown))) !== withTabs(html));
    expect(differing.map(({ number }) => number)).toEqual([
        ...NAMED_ENTITIES_LEFT_TO_THE_BROWSER,
        ...BARE_ADDRESSES_LINKED_AS_ON_GITHUB,
    ]);
    expect(tests.length - differing.length).toBe(642);
});

test.each(['\r\n', '\r'])('every example reads the same with a BOM and the line ending %j', (ending) => {
    for (const { markdown } of tests) {
        const text = withTabs(markdown);
        expect(toHtml(`\ufeff${text.replaceAll('\n', ending)}`)).toBe(toHtml(text));
    }
});
