import { dialogButton, dirtyMark, fromMenu } from './support/editor';
import { expect, test } from './support/test';

const hex = (digits) => Buffer.from(digits.replaceAll(' ', ''), 'hex');

const JAPANESE = ['こんにちは、世界。', '日本語のテキストです。'];
const SHIFT_JIS = hex('82b182f182c982bf82cd814190a28a458142 0a 93fa967b8cea82cc8365834c8358836782c582b78142 0a');

/** Starts with a default encoding, then opens the file from Files. */
async function openWithDefault(app, encoding, name, content) {
    app.write(name, content);
    await app.start();
    await app.tab('Settings').click();
    await app.page.getByRole('button', { name: /Default encoding/i }).click();
    await app.page.getByRole('radio', { name: encoding, exact: true }).click();
    await app.tab('Files').click();
    await app.page.getByText(name, { exact: true }).click();
    await expect(app.text(name)).toBeFocused();
}

test('acceptance check 5: a Shift JIS file converts to UTF-8 with CRLF, and its text is unchanged', async ({
    app,
    page,
}) => {
    await app.edit({ 'jp.txt': SHIFT_JIS });
    await expect(app.text()).toHaveText(JAPANESE.join(''));
    await expect(page.getByLabel('Encoding notice')).toContainText('Opened as Shift JIS');

    await fromMenu(app, 'Convert encoding', 'UTF-8');
    await fromMenu(app, 'Convert line ending', 'CRLF');
    await expect(dirtyMark(app, 'jp.txt')).toBeVisible();
    await app.button('Save').click();
    await expect(dirtyMark(app, 'jp.txt')).toBeHidden();
    expect(app.bytes('jp.txt')).toEqual(Buffer.from(`${JAPANESE.join('\r\n')}\r\n`));
    await expect(app.button('Line ending: CRLF')).toBeVisible();
    await expect(page.getByLabel('Encoding notice')).toBeHidden();

    await app.button('Encoding: UTF-8').click();
    await page.getByRole('menuitem', { name: 'Convert encoding' }).click();
    await page.getByRole('radio', { name: 'UTF-16 BE with BOM' }).click();
    await app.button('Save').click();
    await expect.poll(() => app.bytes('jp.txt').subarray(0, 4)).toEqual(hex('feff 3053'));
});

test('a character that the encoding cannot hold blocks the save, and is listed by line', async ({ app, page }) => {
    await openWithDefault(app, 'ISO-8859-1', 'menu.txt', hex('63 61 66 e9 0a'));
    await page.keyboard.press('End');
    await page.keyboard.type('s');
    await page.keyboard.press('Control+s');
    await expect.poll(() => app.bytes('menu.txt')).toEqual(hex('63 61 66 e9 73 0a'));

    await page.keyboard.insertText('€');
    await page.keyboard.press('Control+End');
    await page.keyboard.press('Control+s');
    await page.getByRole('button', { name: /^Line 1.*€ U\+20AC/ }).click();
    await expect(app.button('Line 1, column 6')).toBeVisible();
    await expect(dirtyMark(app, 'menu.txt')).toBeVisible();
    expect(app.bytes('menu.txt')).toEqual(hex('63 61 66 e9 73 0a'));

    await app.button('Save').click();
    await dialogButton(app, 'Save as UTF-8').click();
    await expect(dirtyMark(app, 'menu.txt')).toBeHidden();
    expect(app.read('menu.txt')).toBe('cafés€\n');
});

test('UTF-8 that shows itself late wins over a legacy default', async ({ app, page }) => {
    await openWithDefault(app, 'Windows-1252', 'late.txt', `${'x'.repeat(5000)}Привет`);
    await expect(app.button('Encoding: UTF-8')).toBeVisible();
    await page.keyboard.press('Control+End');
    await expect(app.text()).toContainText('xПривет');
});

test('reopening a dirty file asks first, and the choice is remembered', async ({ app, page }) => {
    await app.edit({ 'jp.txt': SHIFT_JIS });
    await page.keyboard.type('x');
    await fromMenu(app, 'Reopen with encoding', 'CP437');
    await dialogButton(app, 'Cancel').click();
    await expect(app.text()).toContainText('xこんにちは');

    await fromMenu(app, 'Reopen with encoding', 'CP437');
    await dialogButton(app, 'Discard and reopen').click();
    await expect(app.text()).toHaveText(/^é▒é±/);
    await expect(dirtyMark(app, 'jp.txt')).toBeHidden();

    await app.button('Close jp.txt').click();
    await app.button('Open file').click();
    await page.getByRole('dialog').getByText('jp.txt').click();
    await expect(app.button('Encoding: CP437')).toBeVisible();

    await fromMenu(app, 'Reopen with encoding');
    await expect(page.getByRole('dialog').getByRole('radio', { name: 'CP437', checked: true })).toBeInViewport();
    await page.getByRole('dialog').getByLabel('Filter', { exact: true }).fill('o');
    await expect(page.getByRole('dialog').getByRole('radio').first()).toBeInViewport();
});

test('the notice offers another encoding, and damaged bytes survive a save', async ({ app, page }) => {
    const damaged = Buffer.concat([Buffer.from('Привет, мир! Это проверка. '), hex('ff'), Buffer.from('\n')]);
    await app.edit({ 'mail.txt': '\x1b$B$3$s$K$A$O\x1b(B\n', 'log.txt': damaged });
    const notice = page.getByLabel('Encoding notice');
    await expect(notice).toContainText('1 byte could not be read as UTF-8');
    await app.button('Keep UTF-8').click();
    await expect(notice).toBeHidden();
    await app.text().press('Control+End');
    await page.keyboard.type('!');
    await page.keyboard.press('Control+s');
    await expect.poll(() => app.bytes('log.txt')).toEqual(Buffer.concat([damaged, Buffer.from('!')]));

    await app.tab('mail.txt').click();
    await app.button('Reopen as ISO-2022-JP').click();
    await expect(app.text()).toHaveText('こんにちは');
});
