import { App } from './support/app';
import { startHost } from './support/host';
import { pick } from './support/menus';
import { expect, logIn, test } from './support/servers';
import { expectScreen, run } from './support/terminal';

async function newWindow(app: App, open: () => Promise<void>) {
    const [page] = await Promise.all([app.page.context().waitForEvent('page'), open()]);
    const window = new App(page, app.dataDir);
    await window.button('Folder options').waitFor();
    return window;
}

/** A second launch, whose targets go to the newest window. */
const launch = async (app: App, target: string) => void (await startHost(app.dataDir, [target], app.path()));

async function append(window: App, name: string, text: string) {
    await window.text(name).click();
    await window.page.keyboard.press('Control+End');
    await window.page.keyboard.type(text);
}

test('each window edits its own copy, and the second save warns', async ({ app, page }) => {
    await app.edit({ 'b.txt': 'b', 'a.txt': 'a' });
    const second = await newWindow(app, () => page.keyboard.press('Control+Shift+N'));
    expect(second.page.url()).not.toContain('#');
    await launch(app, 'a.txt');
    await append(second, 'a.txt', '2');
    await append(app, 'a.txt', '1');
    await expect(second.tab('b.txt')).toBeHidden();

    await app.button('Save').click();
    await expect.poll(() => app.read('a.txt')).toBe('a1');
    await second.page.reload();
    await expect(second.text('a.txt')).toHaveText('a2');
    await second.button('Save').click();
    await expect(second.page.getByRole('dialog')).toContainText('Another window saved the file');
    expect(app.read('a.txt')).toBe('a1');
    await second.button('Overwrite').click();
    await expect.poll(() => app.read('a.txt')).toBe('a2');
});

test('unsaved text outlives its window, and a crash of the host', async ({ app }) => {
    app.write('b.txt', 'b');
    await app.edit({ 'a.txt': 'a' });
    const second = await newWindow(app, () => pick(app, 'Editor menu', 'New window'));
    await launch(app, 'b.txt');
    await append(second, 'b.txt', '2');
    await second.page.reload();
    await expect(second.text('b.txt')).toHaveText('b2');
    await second.page.close();

    await app.tab('b.txt').click();
    await expect(app.text('b.txt')).toHaveText('b2');
    await app.restart('SIGKILL');
    await app.tab('b.txt').click();
    await expect(app.text('b.txt')).toHaveText('b2');
});

test('a terminal stays in its window, and moves on with its shell when that closes', async ({ app, page, servers }) => {
    await logIn(app, await servers.openSsh());
    await app.tab('Files').click();
    const second = await newWindow(app, () => pick(app, 'Folder options', 'New window'));
    await app.tab('Terminal').click();
    await run(app, `edit ${app.path('first.txt')}`);
    await expect(app.tab('first.txt')).toBeVisible();
    await second.tab('Terminal').click();
    await expect(second.page.locator('iframe[title="Terminal"]')).toHaveCount(0);

    // Far more output than a server may send ahead of what is drawn, while no window draws it.
    await app.tab('Terminal').click();
    const wait = `until [ -e ${app.path('go')} ]; do sleep .1; done`;
    await run(app, `echo $((6*7))x; ${wait}; seq 700000; edit ${app.path('moved.txt')}`, '42x');
    await page.close();
    app.write('go', '');
    await expect(second.tab('moved.txt')).toBeVisible({ timeout: 20_000 });
    await expect(second.tab('first.txt')).toBeHidden();
    await second.tab('Terminal').click();
    await expectScreen(second, '700000');
});

test('the layout follows the window as it is resized', async ({ app, page, isMobile }) => {
    test.skip(isMobile, 'It sets its own sizes.');
    await app.edit({ 'a.txt': 'alpha', 'b.txt': 'beta' });
    await page.keyboard.press('Control+\\');
    await page.keyboard.press('Control+f');
    for (const [width, height] of [
        [320, 480],
        [507, 768],
        [700, 400],
    ]) {
        await page.setViewportSize({ width, height });
        const parts = [app.button('Save'), app.button('Replace all'), app.tab('Settings'), app.button('Editor menu')];
        for (const part of parts) await expect(part).toBeInViewport({ ratio: 1 });
        for (const name of ['a.txt', 'b.txt']) await expect(app.text(name)).toBeInViewport();
        expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(width);
    }
});
