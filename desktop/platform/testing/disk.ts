import { execFileSync, spawnSync } from 'node:child_process';
import { chmodSync, mkdirSync, mkdtempSync, realpathSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startFiles } from '@text-editor/core/testing/startFiles';
import { buildSync } from 'esbuild';
import { onTestFinished } from 'vitest';
import { createPlatform } from '../createPlatform';

export interface Job {
    dataDir: string;
    /** The name of one of `CHANGES`, or a method of the started files with its arguments. */
    call: [string, ...unknown[]];
    user?: { id: number; groups: number[] };
    /** The process kills itself at this step of its writing. */
    fatalStep?: number;
}

export const NOBODY = 65534;
export const isRoot = process.getuid?.() === 0;
export const hasTool = (name: string) => !spawnSync(name, ['--version']).error;
export const run = (tool: string, ...args: string[]) => execFileSync(tool, args, { encoding: 'utf8' });
export const modeOf = (path: string) => statSync(path).mode & 0o7777;

let childScript: string | undefined;

export function runChild(job: Job) {
    const entryPoints = [join(import.meta.dirname, 'child.ts')];
    childScript ??= buildSync({
        entryPoints,
        bundle: true,
        platform: 'node',
        external: ['@napi-rs/keyring', '*.node'],
        define: { 'import.meta.url': 'undefined' },
        write: false,
    }).outputFiles[0].text;
    const { signal, stdout } = spawnSync(process.execPath, ['-', JSON.stringify(job)], { input: childScript });
    return signal ? { killed: true } : JSON.parse(stdout.toString());
}

/** A data folder that lasts as long as the test, and the file services on it. */
export async function openDisk() {
    const dataDir = realpathSync(mkdtempSync(join(tmpdir(), 'text-editor-')));
    onTestFinished(() => {
        run('chmod', '-R', 'u+rwX', dataDir);
        rmSync(dataDir, { recursive: true });
    });
    const restart = async () => startFiles(await createPlatform(dataDir));
    const files = await restart();
    const path = (name: string) => files.at(name).path;

    return {
        ...files,
        dataDir,
        path,
        restart,
        /** Root is refused nothing, so under root this hands the files so far to `nobody` and calls as that user. */
        unprivileged(groups: number[] = []) {
            if (isRoot) run('chown', '-hR', `${NOBODY}:${NOBODY}`, dataDir);
            return (...call: Job['call']) =>
                runChild({ dataDir, call, user: isRoot ? { id: NOBODY, groups } : undefined });
        },
        /** Makes the folder a disk of its own. */
        mount(name: string, size: string) {
            mkdirSync(path(name), { recursive: true });
            run('mount', '-t', 'tmpfs', '-o', `size=${size}`, 'tmpfs', path(name));
            onTestFinished(() => void run('umount', path(name)));
        },
        chmod: (name: string, mode: number) => chmodSync(path(name), mode),
    };
}

/** Being root is not enough in a container. */
export const canMount = isRoot && spawnSync('unshare', ['-m', 'mount', '-t', 'tmpfs', 'tmpfs', tmpdir()]).status === 0;
