import { stat } from 'node:fs/promises';
import path from 'node:path';
import { isServerUrl, parseServerUrl } from '@text-editor/core/connections/address';
import { splitCursor, type Target } from '@text-editor/core/targets/target';
import { Command, InvalidArgumentError } from 'commander';
import envPaths from 'env-paths';
import { description, version } from '../package.json';

export interface Invocation {
    window: boolean;
    port: number;
    dataDir: string;
    targets: Target[];
}

/** Relative paths start from `cwd`. */
export async function readCommandLine(args: string[], cwd: string): Promise<Invocation> {
    const command = new Command('text-editor')
        .description(description)
        .version(version)
        .argument(
            '[TARGET...]',
            'FILE[:LINE[:COLUMN]] to edit, a folder to show in Files, ssh://USER@HOST[:PORT] for a terminal, ' +
                'or sftp://, ftp://, ftps:// or smb://USER@HOST[:PORT]/PATH for a file or folder on a server ' +
                '(for SMB the share comes first)',
        )
        .option('--no-window', 'print the address without opening a window')
        .option('--port <N>', 'the loopback port to listen on; 0 picks a free one', parsePort, 0)
        .option('--data-dir <DIR>', 'where all state lives', envPaths('text-editor', { suffix: '' }).data)
        .parse(args, { from: 'user' });
    const { window, port, dataDir } = command.opts<Omit<Invocation, 'targets'>>();
    const targets = await Promise.all(command.args.map((argument) => resolveTarget(argument, cwd)));
    return { window, port, dataDir: path.resolve(cwd, dataDir), targets };
}

function parsePort(text: string): number {
    if (!/^\d+$/.test(text) || Number(text) > 65535) throw new InvalidArgumentError('Give a number from 0 to 65535.');
    return Number(text);
}

async function resolveTarget(argument: string, cwd: string): Promise<Target> {
    if (isServerUrl(argument)) return { kind: 'server', ...parseServerUrl(argument) };
    const scheme = /^([a-z][a-z\d+.-]*):\/\//i.exec(argument)?.[1];
    if (scheme)
        throw new Error(
            `Cannot open ${scheme}:// addresses. Give a file, a folder, or an ssh://, sftp://, ftp://, ftps:// or smb:// address.`,
        );

    // A file that is really named "notes:12" wins over line 12 of "notes".
    const named = (await kindOf(path.resolve(cwd, argument))) ? { path: argument } : splitCursor(argument);
    const location = { source: 'local', path: path.resolve(cwd, named.path) } as const;
    const kind = await kindOf(location.path);
    if (kind === 'folder') return { kind, folder: location };

    const folder = named.path.endsWith('/') ? location.path : path.dirname(location.path);
    if ((await kindOf(folder)) !== 'folder') throw new Error(`Cannot open ${argument}: there is no folder ${folder}.`);
    return { kind: 'file', file: location, cursor: named.cursor };
}

async function kindOf(location: string): Promise<'file' | 'folder' | null> {
    const found = await stat(location).catch(() => null);
    return found && (found.isDirectory() ? 'folder' : 'file');
}
