import { expect, type Page } from '@playwright/test';
import html from '@text-editor/pages/html/terminal';

const colors = { background: 'black', foreground: 'white', handle: 'skyblue', menu: 'dimgray' };

/** The terminal page alone, on the text-only bridge that a phone gives it. The test plays the app and the server. */
export async function openTerminalPage(page: Page) {
    const bridge = `<script>window.heard = []; window.ReactNativeWebView = { postMessage: (text) => heard.push(JSON.parse(text)) }</script>`;
    await page.setContent('<meta name="viewport" content="width=device-width"><body style="margin: 0"></body>');
    await page.evaluate(
        (srcdoc) => {
            const frame = Object.assign(document.createElement('iframe'), { srcdoc, title: 'Terminal' });
            frame.style.cssText = 'position: fixed; width: 100%; height: 100%; border: 0';
            document.body.append(frame);
        },
        html.replace('<body>', `<body>${bridge}`),
    );
    const body = page.frameLocator('iframe').locator('body');

    /** The page's messages of one type, since that type was last taken. */
    const take = (type: string) =>
        body.evaluate((_, type) => {
            const { heard } = window as unknown as { heard: Record<string, unknown>[] };
            const all = heard.splice(0);
            heard.push(...all.filter((message) => message.type !== type));
            return all.filter((message) => message.type === type);
        }, type);

    async function next(type: string) {
        let messages: Record<string, unknown>[] = [];
        await expect.poll(async () => (messages = await take(type))).not.toEqual([]);
        return messages.at(-1)!;
    }

    const post = (...messages: object[]) =>
        body.evaluate(
            (_, texts) => texts.forEach((data) => document.dispatchEvent(new MessageEvent('message', { data }))),
            messages.map((message) => JSON.stringify(message)),
        );

    const setUp = (changes = {}, lastSize: object | null = null) => {
        const terminals = [{ id: 'a', live: true }];
        const fonts = { fontSize: 13, fontSizes: { min: 7, max: 32 } };
        const setup = { terminals, shownId: 'a', colors, localEcho: false, ...fonts, ...changes };
        return post({ type: 'setup', setup, lastSize });
    };

    async function print(output: string | Buffer[], { id = 'a', replay = false } = {}) {
        const pieces = typeof output === 'string' ? [Buffer.from(output)] : output;
        await post(...pieces.map((piece) => ({ type: 'output', id, bytes: piece.toString('base64'), replay })));
        await next('parsed');
    }

    await next('ready');
    await setUp();
    const { size } = await next('attach');
    await post({ type: 'focus' });
    const sent = async () => (await take('input')).map(({ data }) => data).join('');
    return { page, body, size, take, next, post, setUp, print, sent };
}
