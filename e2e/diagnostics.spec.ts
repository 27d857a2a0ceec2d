import { readFileSync, statSync, truncateSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from './support/test';

test('the log can be read and shared, names nothing, and is erased by the opt-out', async ({ app, page }) => {
    const record = path.join(app.dataDir, 'records', 'diagnostics');
    const keepLog = page.getByRole('switch', { name: 'Keep a log' });
    const { version } = JSON.parse(readFileSync('package.json', 'utf8'));
    app.write('zebra.txt', '');
    truncateSync(app.path('zebra.txt'), 60_000_000);
    await app.start('zebra.txt');
    await expect(page.getByText(/zebra\.txt.*50 MB/)).toBeVisible();
    await expect.poll(() => readFileSync(record, 'utf8')).toContain('failure');
    await app.restart('SIGKILL');

    await app.tab('Settings').click();
    await expect(page.getByText(version, { exact: true })).toBeVisible();
    await page.evaluate(() => dispatchEvent(new ErrorEvent('error', { error: new TypeError('zebra') })));
    await app.button('View log').click();
    await expect(page.getByText(`Started version ${version} on desktop`).first()).toBeVisible();
    await expect(page.getByText('documents.open failed: too-large')).toBeVisible();
    const [download] = await Promise.all([page.waitForEvent('download'), app.button('Share log').click()]);
    const shared = readFileSync(await download.path(), 'utf8');
    const { installId } = JSON.parse(readFileSync(record, 'utf8')).data;
    expect(shared).toContain(`Install ID: ${installId}`);
    expect(shared).toMatch(/^\d{4}-\d\d-\d\d \d\d:\d\d UTC {2}Uncaught error: TypeError$/m);
    expect(shared + readFileSync(record, 'utf8')).not.toMatch(/zebra|\//);
    expect(statSync(record).mode & 0o777).toBe(0o600);

    await app.button('Back').click();
    await keepLog.click();
    await expect(app.button('View log')).toBeHidden();
    await app.restart();
    await app.tab('Settings').click();
    await expect(keepLog).not.toBeChecked();
    expect(JSON.parse(readFileSync(record, 'utf8')).data).toBeNull();

    await keepLog.click();
    await app.button('View log').click();
    await expect(page.getByText('Nothing to report')).toBeVisible();
    await expect(page.getByText(installId)).toBeHidden();
});
