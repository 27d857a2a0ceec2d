import { randomBytes } from 'node:crypto';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { messageOf } from '@text-editor/core/failure';
import { createWindows } from '@text-editor/core/windows/createWindows';
import { openWindow } from './appWindow';
import { readCommandLine } from './commandLine';
import { createPlatform } from './platform/createPlatform';
import { listen } from './server';
import { claim, handOver, type HostAddress } from './singleHost';
import { WindowSockets } from './windowSockets';

const urlOf = ({ origin, token }: HostAddress): string => `${origin}/#${token}`;

function fail(error: unknown): never {
    console.error(`text-editor: ${messageOf(error)}`);
    process.exit(1);
}

function leaveTo(running: HostAddress): never {
    console.log(`Text Editor is already running on this data folder.\nReady at ${urlOf(running)}`);
    process.exit(0);
}

async function main(): Promise<void> {
    const { window, port, dataDir, targets } = await readCommandLine(process.argv.slice(2), process.cwd());
    await mkdir(dataDir, { recursive: true, mode: 0o700 });
    const running = await handOver(dataDir, targets);
    if (running) leaveTo(running);

    const pages = new WindowSockets();
    pages.show(targets);

    const token = randomBytes(32).toString('hex');
    const origin = await listen({
        port,
        token,
        webRoot: path.join(import.meta.dirname, 'web'),
        onWindow: (socket, names) => pages.admit(socket, names),
        onLaunch: (launched) => pages.show(launched),
    });
    const address = { origin, token };
    const winner = await claim(dataDir, address, targets);
    if (winner) leaveTo(winner);

    const windows = await createWindows(await createPlatform(dataDir));
    pages.open(windows);
    const quit = (): void => void windows.flush().then(() => process.exit(0), fail);
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.once(signal, quit);
    console.log(`Ready at ${urlOf(address)}`);
    // A browser that is still open from an earlier launch takes the window over and exits at once.
    const quitIfUnused = (): void => void setTimeout(() => pages.anyOpen || quit(), 3000);
    if (window) await openWindow(urlOf(address), dataDir, quitIfUnused);
}

main().catch(fail);
