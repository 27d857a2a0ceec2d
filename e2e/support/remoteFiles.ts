import { chownSync, readFileSync, writeFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import type { SshServer } from '../../testing/servers';
import type { App } from './app';

/** Puts a file in the account's home. With `rootMode` it stays root's, and has that mode. */
export function serverFile(server: SshServer, name: string, content: string | Uint8Array, rootMode?: number) {
    const path = `${server.home}/${name}`;
    writeFileSync(path, content, { mode: rootMode });
    if (rootMode === undefined) chownSync(path, server.uid, server.gid);
    return {
        path,
        read: (encoding: BufferEncoding = 'utf8') => readFileSync(path, encoding),
        write: (text: string) => writeFileSync(path, text),
    };
}

/** Adds to the start of a file's text, in one edit, so that the dirty mark means that all of it has arrived. */
export async function prepend(app: App, name: string, text: string) {
    await expect(app.text(name)).not.toBeEmpty();
    await app.text(name).click();
    await app.page.keyboard.press('Control+Home');
    await app.page.keyboard.insertText(text);
}

export async function givePassword(app: App, password: string, button: 'Connect' | 'Continue') {
    await app.page.getByLabel('Password', { exact: true }).fill(password);
    await app.button(button).click();
}
