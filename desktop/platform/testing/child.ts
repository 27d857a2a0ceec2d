// Makes one change in a process of its own, as another user or up to a `kill -9`, and prints the outcome.
import fs from 'node:fs';
import { CHANGES } from '@text-editor/core/testing/interruptions';
import { startFiles } from '@text-editor/core/testing/startFiles';
import { createPlatform } from '../createPlatform';
import type { Job } from './disk';

async function dieAt(fatalStep: number) {
    let step = 0;
    const handle = await fs.promises.open(process.execPath);
    const file = Object.getPrototypeOf(handle);
    await handle.close();
    const count = (owner, name) => {
        const original = owner[name];
        owner[name] = function (...args) {
            if (step++ === fatalStep) {
                if (name === 'writeFile') fs.writeSync(this.fd, args[0].subarray(0, args[0].length / 2));
                process.kill(process.pid, 'SIGKILL');
            }
            return original.apply(this, args);
        };
    };
    for (const name of ['writeFile', 'truncate', 'chown', 'sync']) count(file, name);
    for (const name of ['rename', 'rm']) count(fs.promises, name);
    count(fs, 'renameSync');
}

async function main({ dataDir, user, fatalStep, call: [method, ...args] }: Job) {
    if (user) {
        process.setgroups!(user.groups);
        process.setgid!(user.id);
        process.setuid!(user.id);
    }
    const files = await startFiles(await createPlatform(dataDir));
    if (fatalStep !== undefined) await dieAt(fatalStep);
    return method in CHANGES ? CHANGES[method].run(files) : files[method](...args);
}

main(JSON.parse(process.argv[2])).then(
    (result) => console.log(JSON.stringify({ result })),
    ({ code, message }) => console.log(JSON.stringify({ code, message })),
);
