import { test as base, expect } from '@playwright/test';
import { App } from './app';

export { expect };

export const test = base.extend<{ app: App }>({
    app: async ({ page }, provide) => {
        const uncaught: Error[] = [];
        page.on('pageerror', (error) => uncaught.push(error));
        const app = new App(page);
        await provide(app);
        await app.dispose();
        expect(uncaught).toEqual([]);
    },
});
