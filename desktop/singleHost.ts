// Two hosts on one data folder would overwrite each other's drafts, so a later launch hands its targets to the first.
import { rmSync } from 'node:fs';
import { link, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Target } from '@text-editor/core/targets/target';

export interface HostAddress {
    origin: string;
    token: string;
}

const addressFile = (dataDir: string): string => path.join(dataDir, 'host.json');

/** Resolves to the running host that took the targets, if there is one. */
export async function handOver(dataDir: string, targets: Target[]): Promise<HostAddress | null> {
    try {
        const { pid, ...address } = JSON.parse(await readFile(addressFile(dataDir), 'utf8')) as HostAddress & {
            pid: number;
        };
        // Throws if that host is gone, so its targets never reach whoever has the port now.
        process.kill(pid, 0);
        const reply = await fetch(address.origin, {
            method: 'POST',
            headers: { authorization: `Bearer ${address.token}` },
            body: JSON.stringify(targets),
        });
        return reply.status === 204 ? address : null;
    } catch {
        return null;
    }
}

/** Makes this process the data folder's host, unless another launch got there first and took the targets. */
export async function claim(dataDir: string, address: HostAddress, targets: Target[]): Promise<HostAddress | null> {
    const file = addressFile(dataDir);
    const draft = `${file}.${process.pid}`;
    await writeFile(draft, JSON.stringify({ ...address, pid: process.pid }), { mode: 0o600 });
    try {
        // A link appears whole, and fails if the name is taken.
        await link(draft, file);
    } catch (error) {
        if ((error as NodeJS.ErrnoException).code !== 'EEXIST') throw error;
        const running = await handOver(dataDir, targets);
        if (running) return running;
        await rm(file, { force: true });
        await link(draft, file);
    } finally {
        await rm(draft);
    }
    process.on('exit', () => rmSync(file, { force: true }));
    return null;
}
