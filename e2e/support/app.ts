import { mkdirSync, mkdtempSync, readFileSync, realpathSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { type Host, startHost } from './host';

/** A fresh install: a data folder, a host on it, and its window. Relative names are in the documents folder. */
export class App {
    host?: Host;
    /** What starts the host, if not the checkout's own build. */
    command?: string[];

    constructor(
        readonly page: Page,
        readonly dataDir = realpathSync(mkdtempSync(path.join(tmpdir(), 'text-editor-'))),
    ) {
        mkdirSync(this.path(), { mode: 0o700, recursive: true });
    }

    path(name = '') {
        return path.resolve(this.dataDir, 'documents', name);
    }

    write(name: string, content: string | Uint8Array) {
        mkdirSync(path.dirname(this.path(name)), { recursive: true });
        writeFileSync(this.path(name), content);
    }

    bytes(name: string) {
        return readFileSync(this.path(name));
    }

    read(name: string) {
        return this.bytes(name).toString();
    }

    /** Starts the host with these command-line targets, and loads its window. */
    async start(...targets: string[]) {
        this.host = await startHost(this.dataDir, targets, this.path(), this.command);
        await this.page.goto(this.host.url);
    }

    /** Writes the files, starts with them as targets, and waits until the last one has the keyboard. */
    async edit(files: Record<string, string | Uint8Array>) {
        for (const [name, content] of Object.entries(files)) this.write(name, content);
        const names = Object.keys(files);
        await this.start(...names);
        await this.text(path.basename(names.at(-1)!))
            .and(this.editor.locator(':focus'))
            .waitFor({ timeout: 60_000 });
    }

    async restart(signal?: NodeJS.Signals) {
        await this.host?.stop(signal);
        await this.start();
    }

    get editor() {
        return this.page.frameLocator('iframe[title="Editor"]');
    }

    /** The text area of a file, or of every pane on show. */
    text(name?: string) {
        return this.editor.getByRole('textbox', { name });
    }

    tab(name: string) {
        return this.page.getByRole('tab', { name, exact: true });
    }

    button(name: string) {
        return this.page.getByRole('button', { name, exact: true });
    }

    async dispose() {
        await this.host?.stop('SIGKILL');
        rmSync(this.dataDir, { recursive: true, force: true });
    }
}
