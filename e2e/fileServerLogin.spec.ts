import { startVsftpd } from '../testing/servers';
import { field } from './support/forms';
import { serverFile } from './support/remoteFiles';
import { expect, test } from './support/servers';

const radio = (app, name) => app.page.getByRole('radio', { name, exact: true });

test('the form fits its type, and a certificate is shown, pinned and enforced', async ({ app, page }) => {
    const server = await startVsftpd({ tls: 'explicit' });
    try {
        serverFile(server, 'index.html', 'Hello');
        await app.start();
        await app.tab('Files').click();
        await radio(app, 'Connections').click();
        await app.button('New connection').click();

        await radio(app, 'SMB').click();
        await expect(field(app, 'Port')).toHaveValue('445');
        await expect(page.getByText('DOMAIN\\name')).toBeVisible();
        await expect(page.getByText(/Log in with|Jump host|Keep my shell/)).toHaveCount(0);
        await radio(app, 'FTPS').click();
        await radio(app, 'Implicit').click();
        await expect(field(app, 'Port')).toHaveValue('990');
        await radio(app, 'FTP').click();
        await expect(page.getByText('Plain FTP is not encrypted')).toBeVisible();

        const address = `ftps://${server.username}@${server.host}:${server.port}`;
        await field(app, 'Host').fill(address);
        await expect(radio(app, 'Explicit')).toBeChecked();
        await field(app, 'Password').fill(server.password);
        await app.button('Test').click();
        await expect(page.getByRole('dialog')).toContainText(server.fingerprint);
        await expect(page.getByRole('dialog')).toContainText(/Issued to.*Issued by.*Valid until/s);
        await app.button('Trust').click();
        await expect(page.getByText(`Logged in as ${address}`)).toBeVisible();

        await app.button('Save').click();
        await expect(app.button('index.html')).toBeVisible();

        const pinned = server.fingerprint;
        await server.restart({ certificate: 'new' });
        const passwordsSent = () => server.log().match(/"PASS /g).length;
        const before = passwordsSent();
        await app.button('index.html').click();
        const warning = page.getByRole('dialog').filter({ hasText: 'Certificate has changed' });
        await expect(warning).toContainText(new RegExp(`${pinned}.*${server.fingerprint}`, 's'));
        expect(passwordsSent()).toBe(before);
    } finally {
        await server.stop();
    }
});
