import { spawn, spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { createInterface } from 'node:readline';
import { openCalls, toAscii } from './calls';
import { createTcpSockets } from './tcpSockets';

const FOLDER = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const VM = createRequire(import.meta.url).resolve(`hermes-engine-cli/${FOLDER}/hermes`);

/** The VM is built for x86-64 only. */
export const canRunHermes = spawnSync(VM, ['--version']).status === 0;

/**
 * Runs a bundle with sockets, timers and `api` at its call, and adds its uncaught errors to `faults`. `afterTurn` is
 * code to run once each message, and every promise that it settled, has been dealt with.
 */
export function startVm(script: string, api: Record<string, object>, faults: string[], afterTurn?: string) {
    // The VM can read nothing but its prompt, so each message is a line of code.
    const vm = spawn(VM, ['-w', '-prompt=', '-prompt2=']);
    const evaluate = (code: string) => void (vm.stdin.writable && vm.stdin.write(`void ${code}\n`));
    const timers: NodeJS.Timeout[] = [];
    const wait = (milliseconds: number) => new Promise((resolve) => timers.push(setTimeout(resolve, milliseconds)));
    const sockets = createTcpSockets((name, event) => void calls.call('device', 'emit', name, event));
    const calls = openCalls({ ...api, sockets, timers: { wait } }, (line) => {
        evaluate(`receive(${JSON.stringify(line)})`);
        if (afterTurn) evaluate(afterTurn);
    });

    const faulted = new Promise<never>((_, reject) => {
        const fault = (text: string) => reject(new Error(faults[faults.push(text) - 1]));
        vm.stderr.on('data', (text) => fault(String(text)));
        createInterface(vm.stdout).on('line', (line) => {
            if (line.startsWith('{"id"')) calls.receive(line);
            else if (line !== 'undefined') fault(line);
        });
    });

    function stop(): void {
        vm.stdin.destroy();
        vm.kill();
        sockets.destroyAll();
        timers.forEach(clearTimeout);
    }

    evaluate(`(0, eval)(${toAscii(JSON.stringify(script))})`);
    return { calls, faulted, stop };
}
