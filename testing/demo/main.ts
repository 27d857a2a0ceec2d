// Starts a throwaway OpenSSH on loopback, and the app with a terminal on it.
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { HOST_SCRIPT } from '../../e2e/support/host';
import { startOpenSsh } from '../servers';
import { saveConnection } from '../servers/saveConnection';

const server = await startOpenSsh();
const dataDir = mkdtempSync(path.join(tmpdir(), 'text-editor-demo-'));
try {
    cpSync(path.join(import.meta.dirname, 'files'), server.home, { recursive: true });
    execFileSync('chown', ['-R', `${server.uid}:${server.gid}`, server.home]);
    const address = await saveConnection(dataDir, server, { name: 'Demo server' });
    console.log(`The demo server's host key is ${server.fingerprint}. Press Trust, then try: cat README.md`);

    const app = spawn(process.execPath, [HOST_SCRIPT, '--data-dir', dataDir, ...process.argv.slice(2), address], {
        stdio: 'inherit',
    });
    // The clearing up below waits for the app. It takes a second signal of one kind as an order to end at once.
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => app.killed || app.kill());
    await once(app, 'exit');
} finally {
    await server.stop();
    rmSync(dataDir, { recursive: true, force: true });
}
