import { expect, test } from 'vitest';
import { rewriteHtml } from './references';

test('a long page is rewritten alike wherever its steps end', async () => {
    const part =
        '<img src="a&amp;b.png">&lt;<style>p{background:url(c.png)}</style><!-- <img src=d> --><script>for(;;)x()</script>';
    const rewrite = (html: string) => rewriteHtml(html, async (address) => `/${address}`);
    const expected = await rewrite(part);
    expect(expected).toMatch(/"\/a&amp;b.png".*"\/c.png".*src=d.*LoopCheck/);
    for (let lead = 4096 - part.length; lead <= 4096; lead++)
        expect((await rewrite(' '.repeat(lead) + part)).slice(lead)).toBe(expected);
});
