import { writeFileSync } from 'node:fs';
import type { Browser } from '@playwright/test';
import { messageOf } from '@text-editor/core/failure';
import { PHONE } from '../support/browser';
import { Bed } from './bed';
import { Dice } from './dice';
import { Lane, type NO_COUNTS } from './lane';
import { type Place, PLACES } from './places';

/** Long enough for a fault to fall between two messages of a save. */
const ROUND_TRIP_MS = 10;

/** They run side by side. `share` is of all faults, in hundredths. */
const LANES: { place: Place; inChromium?: true; share: number }[] = [
    { place: 'Local', share: 16 },
    { place: 'SSH with a shell', share: 19 },
    { place: 'SFTP only', share: 19 },
    { place: 'FTP', share: 19 },
    { place: 'SMB', share: 19 },
    { place: 'Local', inChromium: true, share: 4 },
    { place: 'SSH with a shell', inChromium: true, share: 4 },
];

export interface SoakResult {
    /** By lane. */
    counts: Record<string, typeof NO_COUNTS>;
    /** A lane stops at its first, and leaves its data folder to look at. */
    failures: string[];
}

export interface SoakOptions {
    seed: string;
    faults: number;
    /** Runs only the lanes whose name starts so, each with its usual share. */
    only?: string;
    /** Hears of each lane as it ends. */
    log?(line: string): void;
}

export async function soak(browser: Browser, { seed, faults, only = '', log }: SoakOptions): Promise<SoakResult> {
    const result: SoakResult = { counts: {}, failures: [] };
    const running = LANES.map(async ({ place, inChromium, share }) => {
        const name = inChromium ? `${place}, in Chromium` : place;
        if (!name.startsWith(only)) return;
        const server = await PLACES[place]();
        server?.relay.setDelay(ROUND_TRIP_MS);
        const page = inChromium ? await browser.newPage({ ...PHONE, reducedMotion: 'reduce' }) : null;
        const bed = new Bed(server, page);
        const lane = new Lane(bed, new Dice(`${seed} ${name}`));
        result.counts[name] = lane.counts;
        const failure = await lane.run(Math.ceil((faults * share) / 100)).catch(messageOf);
        if (failure) {
            writeFileSync(`${bed.dataDir}/server.log`, server?.log() ?? '');
            const steps = lane.steps.slice(-20).join('; ');
            result.failures.push(`${name}, fault ${lane.faults}: ${failure}\nAfter: ${steps}\nData: ${bed.dataDir}`);
        }
        log?.(failure ? result.failures.at(-1)! : `${name}: ${lane.faults} faults passed.`);
        await bed.close({ keepData: Boolean(failure) });
    });
    await Promise.all(running);
    return result;
}
