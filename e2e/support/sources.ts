import { type FileServer, fileUrl } from '../../testing/servers';
import type { App } from './app';
import { givePassword } from './remoteFiles';

/** Starts the app and logs in, with the server's folder on show in Files. */
export async function showServerFolder(app: App, server: FileServer) {
    await app.start(fileUrl(server));
    if (server.type === 'FTPS' || server.type === 'SFTP') await app.button('Trust').click();
    await givePassword(app, server.password, 'Connect');
}

/** Starts the app, connects a folder of Local as a cloud drive, and shows it in Files. */
export async function showCloudFolder(app: App, name: string) {
    await app.start();
    await app.page.getByRole('radio', { name: 'Cloud drives' }).click();
    await app.button('Connect A synced folder').click();
    const picker = app.page.getByRole('dialog', { name: 'Synced folder' });
    await picker.getByRole('button', { name, exact: true }).click();
    await app.button('Connect this folder').click();
    await picker.waitFor({ state: 'hidden' });
    await app.button(name).click();
}
