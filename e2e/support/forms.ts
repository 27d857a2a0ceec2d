import type { App } from './app';

export const field = ({ page }: App, name: string) => page.getByRole('textbox', { name, exact: true });

export async function showConnections(app: App) {
    await app.start();
    await app.tab('Terminal').click();
}

export async function showConnectionForm(app: App) {
    await showConnections(app);
    await app.button('New connection').click();
}
