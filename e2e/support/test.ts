import { test as base, expect } from '@playwright/test';
import { App } from './app';

export { expect };

export const test = base.extend<{ app: App }>({
    app: async ({ page }, provide, { errors }) => {
        const uncaught: Error[] = [];
        page.on('pageerror', (error) => uncaught.push(error));
        const app = new App(page);
        await provide(app);
        // A failure's report would otherwise describe the page without its host, as if that had crashed.
        if (errors.length > 0) await page.close();
        await app.dispose();
        expect(uncaught).toEqual([]);
    },
});
