import { field } from './support/forms';
import { pick } from './support/menus';
import { expect, test } from './support/test';

test('Grep and the browser fit a small phone, and Grep and the AI settings a phone on its side', async ({
    app,
    page,
}) => {
    app.write('a.txt', 'needle 1\nneedle 2\nneedle 3\n');
    await app.start();
    await page.setViewportSize({ width: 320, height: 480 });
    await pick(app, 'Folder options', 'Grep');
    await expect(field(app, 'File glob')).toHaveAttribute('placeholder', 'File glob');

    await page.setViewportSize({ width: 700, height: 400 });
    await field(app, 'Pattern').fill('needle');
    await app.button('Search').click();
    await expect(app.button('Replace in selected files')).toBeEnabled();
    await expect(page.getByText('needle 2')).toBeInViewport({ ratio: 1 });

    await app.button('Back').click();
    await app.tab('Settings').click();
    await page.getByRole('button', { name: 'Endpoint' }).click();
    await expect(page.getByRole('dialog').getByLabel('AI key')).toBeInViewport({ ratio: 1 });
    await app.button('Close').click();

    await app.tab('Files').click();
    await page.setViewportSize({ width: 320, height: 480 });
    await pick(app, 'Folder options', 'Browser');
    expect((await app.button('View source → edit').boundingBox())!.height).toBe(44);
});
