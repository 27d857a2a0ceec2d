import type { App } from './support/app';
import { canSwitchUsers, expect, logIn, type Servers, test as base } from './support/servers';
import { expectPrompt, expectScreen, run, screenText, terminalFrame, terminalInput } from './support/terminal';

const ROUND_TRIP_MS = 300;
/** Shares no character with any command below. */
const SECRET = 'ZQ79WKJ8';

const test = base.extend<{ link: Awaited<ReturnType<typeof slowLink>> }>({
    link: async ({ app, servers }, provide) => provide(await slowLink(app, servers)),
});

async function slowLink(app: App, servers: Servers) {
    const server = await servers.openSsh(canSwitchUsers ? { sudo: 'withPassword' } : {});
    const relay = await servers.relay(server.port);
    await logIn(app, server, relay.port);
    relay.setDelay(ROUND_TRIP_MS);
    await terminalInput(app).focus();

    const seen = await terminalFrame(app)
        .locator('body')
        .evaluateHandle((body) => {
            const texts: string[] = [];
            new MutationObserver(() => texts.push(body.querySelector('.local-echo')?.textContent ?? '')).observe(body, {
                childList: true,
                subtree: true,
            });
            return texts;
        });
    return {
        server,
        relay,
        /** All that was drawn ahead of the server since the last call. */
        drawn: () => seen.evaluate((texts) => texts.splice(0).join('')),
        /** Types at a person's pace, so that echoes arrive between the keys. */
        type: (text: string) => app.page.keyboard.type(text, { delay: 100 }),
    };
}

const guesses = (app: App) => terminalFrame(app).locator('.local-echo');

async function typeAndAwaitEcho(app: App, text: string) {
    await app.page.keyboard.type(text);
    await expectScreen(app, new RegExp(`${text}$`, 'm'));
}

test('typing shows ahead of a slow link, outside the buffer, unless turned off', async ({ app, page, link }) => {
    await typeAndAwaitEcho(app, 'echo');
    link.relay.goSilent();
    await page.keyboard.insertText(' 日本x');
    await expect.poll(link.drawn).toContain(' 日本x');
    await expect(guesses(app)).toHaveCount(0);
    expect(await screenText(app)).toMatch(/\$ echo$/);

    await link.relay.restore();
    await page.keyboard.press('Backspace');
    await link.type('ese\n');
    await expectScreen(app, /^日本ese$/m);
    await expect(guesses(app)).toHaveCount(0);

    await page.keyboard.press('Control+`');
    await app.tab('Settings').click();
    await page.getByRole('switch', { name: 'Local echo' }).click();
    await app.tab('Terminal').click();
    await terminalInput(app).focus();
    await link.drawn();
    await typeAndAwaitEcho(app, 'echo');
    await link.type(' unaided\n');
    await expectScreen(app, /^unaided$/m);
    expect(await link.drawn()).toBe('');
});

test('a password is not drawn at sudo’s prompt', async ({ app, link }) => {
    test.skip(!canSwitchUsers, 'sudo needs root');
    await typeAndAwaitEcho(app, 'sudo');
    await link.type(' whoami\n');
    await expectScreen(app, /password for tester:$/);
    expect(await link.drawn()).toContain('w');
    await link.type(`${link.server.password}\n`);
    await expectScreen(app, /^root$/m);
    expect(await link.drawn()).toBe('');
});

test('a password is not drawn at `read -s`, nor when typed ahead', async ({ app, link }) => {
    for (const command of ['read -s a', 'read -sp "key: " a', 'sleep 0.6; read -s a']) {
        await typeAndAwaitEcho(app, 'true');
        await link.type(`; ${command}; echo "<\${#a}>"\n${SECRET}\n`);
        await expectScreen(app, /<8>\n.*\$$/);
        const drawn = await link.drawn();
        expect(drawn).toContain('d');
        expect(drawn).not.toMatch(new RegExp(`[${SECRET}]`));
    }
});

test('vim’s commands are not drawn, and its text is', async ({ app, page, link }) => {
    await run(app, 'printf "llll\\nkkkk\\n" >f; vim -u NONE -N f', /^~$/m);
    await link.drawn();
    await link.type('llljkhhjk0');
    await link.type('oinserted text');
    await page.keyboard.press('Escape');
    await expectScreen(app, /^inserted text$/m);
    const drawn = await link.drawn();
    expect(drawn).toContain('x');
    expect(drawn).not.toMatch(/[ljkh0o]/);

    await link.type('kkllljj:q!\n');
    await expectPrompt(app);
    expect(await link.drawn()).not.toMatch(/[ljk]/);
});
