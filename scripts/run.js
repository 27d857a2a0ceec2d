import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export const root = path.resolve(import.meta.dirname, '..');

const STOP_SIGNALS = ['SIGINT', 'SIGTERM'];

/** Runs a program, the project's own tools included, and exits with its status if it fails. */
export async function run(program, args, { cwd = '.', stdout = 'inherit', env } = {}) {
    const child = spawn(program, args, {
        cwd: path.join(root, cwd),
        stdio: ['ignore', stdout, 'inherit'],
        env: {
            ...process.env,
            PATH: [path.join(root, 'node_modules', '.bin'), process.env.PATH].join(path.delimiter),
            EXPO_OFFLINE: '1',
            EXPO_NO_TELEMETRY: '1',
            ...env,
        },
    });
    // A signal sent to this process alone must not leave the program running.
    const pass = (signal) => child.kill(signal);
    for (const signal of STOP_SIGNALS) process.on(signal, pass);
    const [status] = await once(child, 'exit');
    for (const signal of STOP_SIGNALS) process.off(signal, pass);
    if (status !== 0) {
        console.error(`Failed: ${program} ${args.join(' ')}`);
        process.exit(status ?? 1);
    }
}
