import { spawn, spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { createInterface } from 'node:readline';
import { expect, inject, onTestFinished } from 'vitest';
import { NO_SERVERS } from '../../core/serversState';
import type { ServiceEvent, Services } from '../../core/services';
import type { User } from '../../core/ssh/testing/startLogins';
import { createMemoryPlatform } from '../../core/testing/memoryPlatform';
import { openCalls, type Outline, outlineOf, toAscii } from './calls';
import { createTcpSockets } from './tcpSockets';

const FOLDER = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const VM = createRequire(import.meta.url).resolve(`hermes-engine-cli/${FOLDER}/hermes`);

/** The VM is built for x86-64 only. */
export const canRunHermes = spawnSync(VM, ['--version']).status === 0;

/**
 * Runs the app's services on a Hermes VM, with `user` at the login prompts. Their storage and worker are `platform`'s,
 * on this side. Call it inside a test, which then fails on any uncaught error in the VM.
 */
export async function startPhone(user: User) {
    const script = inject('hermesScript');
    const platform = createMemoryPlatform();
    const phone = { platform, servers: NO_SERVERS, listeners: [] as ((event: ServiceEvent) => void)[] };
    const faults: string[] = [];
    const asked = new Set<string>();
    const timers: NodeJS.Timeout[] = [];

    function emit(event: ServiceEvent): void {
        if (event.type === 'problem') faults.push(event.message);
        if (event.type === 'servers') phone.servers = { ...phone.servers, ...event.changes };
        for (const prompt of phone.servers.prompts.filter(({ id }) => !asked.has(id))) {
            asked.add(prompt.id);
            void Promise.resolve(user(prompt)).then((reply) => {
                if (reply !== undefined) return services.logins.answer(prompt.id, reply);
            });
        }
        for (const listener of phone.listeners) listener(event);
    }

    // The VM can read nothing but its prompt, so each message is a line of code.
    const vm = spawn(VM, ['-w', '-prompt=', '-prompt2=']);
    const evaluate = (code: string) => void (vm.stdin.writable && vm.stdin.write(`void ${code}\n`));
    const { records, secrets, hostKeys, drafts, journal, versions, undo, localFiles, worker } = platform;
    const stores = { records, secrets, hostKeys, drafts, journal, versions, undo, localFiles, worker };
    const sockets = createTcpSockets((name, event) => void calls.call('device', 'emit', name, event));
    const wait = (milliseconds: number) => new Promise((resolve) => timers.push(setTimeout(resolve, milliseconds)));
    async function request(config: object) {
        const options = { ...config, responseType: 'arraybuffer', validateStatus: null } as const;
        const { status, headers, data } = await platform.http().request(options);
        return { status, headers, data };
    }
    const api = { ...stores, sockets, test: { emit, wait, request } };
    const calls = openCalls(api, (line) => evaluate(`receive(${JSON.stringify(line)})`));

    const faulted = new Promise<never>((_, reject) => {
        const fault = (text: string) => reject(new Error(faults[faults.push(text) - 1]));
        vm.stderr.on('data', (text) => fault(String(text)));
        createInterface(vm.stdout).on('line', (line) => {
            if (line.startsWith('{"id"')) calls.receive(line);
            else if (line !== 'undefined') fault(line);
        });
    });
    onTestFinished(() => {
        vm.stdin.destroy();
        vm.kill();
        sockets.destroyAll();
        timers.forEach(clearTimeout);
        expect(faults).toEqual([]);
    });

    evaluate(`(0, eval)(${toAscii(JSON.stringify(script))})`);
    const outline = await Promise.race([calls.call('device', 'start', outlineOf(stores)), faulted]);
    const services = calls.remote<Services>(outline as Outline);
    return Object.assign(phone, { services });
}

export type Phone = Awaited<ReturnType<typeof startPhone>>;
