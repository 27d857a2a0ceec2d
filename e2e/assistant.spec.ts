import { completion, startChatServer } from '../core/assistant/testing/chatServer';
import type { App } from './support/app';
import { dialogButton, fromMenu } from './support/editor';
import { expect, test } from './support/test';

const KEY = 'test-key-0123456789';

let server: Awaited<ReturnType<typeof startChatServer>>;
test.beforeEach(async () => void (server = await startChatServer()));
test.afterEach(() => server.stop());

const field = (app: App, name: string) => app.page.getByRole('dialog').getByLabel(name, { exact: true });
const sent = () => server.requests.map(({ body }) => (JSON.parse(body) as { messages: unknown }).messages);

async function fillSetup(app: App) {
    await field(app, 'Endpoint').fill(` ${server.url}/v1 `);
    await field(app, 'Model').fill('small');
    await field(app, 'AI key').fill(KEY);
    await dialogButton(app, 'Save').click();
    await expect(app.page.getByText('AI settings saved')).toBeVisible();
    await expect(app.page.getByRole('button', { name: 'AI key' })).toContainText('Saved');
}

async function send(app: App, text: string) {
    await field(app, 'Message').fill(text);
    await app.button('Send').click();
}

test('acceptance check 11: with no key, sending asks for one and nothing is sent', async ({ app, page }) => {
    await app.edit({ 'a.txt': 'private' });
    await fromMenu(app, 'Ask AI');
    await send(app, 'Hello');
    await expect(page.getByText('Add an AI key')).toBeVisible();
    await app.button('Open Settings').click();
    await fillSetup(app);

    await page.getByRole('button', { name: 'AI key' }).click();
    await expect(field(app, 'AI key')).toHaveValue('');
    await app.button('Remove key').click();
    await app.button('Remove').click();
    await expect(page.getByRole('button', { name: 'AI key' })).toContainText('Not set');

    await app.tab('Editor').click();
    await fromMenu(app, 'Ask AI');
    await expect(field(app, 'Message')).toHaveValue('Hello');
    await field(app, 'Message').press('Enter');
    await expect(page.getByText('Add an AI key')).toBeVisible();
    expect(server.requests).toEqual([]);
});

test('a chat sends only what was typed and attached, and Insert is one undo step', async ({ app, page }) => {
    const log = page.getByRole('log');
    await app.edit({ 'a.txt': 'chosen\nprivate' });
    await page.keyboard.press('Shift+End');
    await app.tab('Settings').click();
    await page.getByRole('button', { name: 'Endpoint' }).click();
    await fillSetup(app);
    await app.tab('Editor').click();
    await fromMenu(app, 'Ask AI');

    server.answer('{"error":{"message":"You exceeded your quota."}}', 429);
    await send(app, 'Fix it');
    await expect(log.getByRole('alert')).toHaveText('HTTP 429 Too Many Requests You exceeded your quota.');
    await expect(field(app, 'Message')).toHaveValue('Fix it');

    await app.button('Attach selection').click();
    await app.button('Remove selection').click();
    await app.button('Send').dblclick();
    await expect.poll(sent).toEqual(Array(2).fill([{ role: 'user', content: 'Fix it' }]));
    await app.button('Cancel request').click();
    await expect(field(app, 'Message')).toHaveValue('Fix it');

    const reply = 'Use <b>this</b>:\n```js\nif (a) {\r\n  b(\n```';
    server.answer(completion(reply));
    await app.button('Attach selection').click();
    await expect(page.getByText('Selection, 1 line')).toBeVisible();
    await app.button('Send').click();
    await expect(log).toContainText('Use <b>this</b>:');
    expect(sent()[2]).toEqual([{ role: 'user', content: 'Fix it\n\nchosen' }]);

    const expectSaved = async (text: string) => {
        await page.keyboard.press('Control+s');
        await expect.poll(() => app.read('a.txt')).toBe(text);
    };
    await app.button('Insert code').click();
    await expect(app.text('a.txt')).toBeFocused();
    await page.keyboard.type('x');
    await page.keyboard.press('Control+z');
    await expectSaved('if (a) {\n  b(\nprivate');
    await page.keyboard.press('Control+z');
    await expectSaved('chosen\nprivate');

    await fromMenu(app, 'Ask AI');
    await app.button('Insert').click();
    await expect(app.text('a.txt')).toBeFocused();
    await expectSaved(`${reply.replace('\r', '')}\nprivate`);

    await fromMenu(app, 'Ask AI');
    await app.button('New chat').click();
    await app.button('Discard').click();
    await send(app, 'Afresh');
    await expect.poll(() => sent()[3]).toEqual([{ role: 'user', content: 'Afresh' }]);
    server.requests[3].response.end(completion(`First\n~~~\n${'code\n'.repeat(80)}~~~`));
    await expect(app.button('Insert')).toBeAttached();
    await expect(log.getByText('Afresh')).not.toBeInViewport();
    await expect(log.getByText('First')).toBeInViewport();
});
