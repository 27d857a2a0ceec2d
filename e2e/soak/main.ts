import { parseArgs } from 'node:util';
import { chromium } from '@playwright/test';
import { LAUNCH_OPTIONS } from '../support/browser';
import { soak } from './soak';

const { values } = parseArgs({
    options: {
        seed: { type: 'string', default: '1' },
        faults: { type: 'string', default: '1000' },
        only: { type: 'string' },
    },
});
if (!/^[1-9]\d*$/.test(values.faults)) throw new Error('--faults takes a whole number above 0.');

const start = performance.now();
const browser = await chromium.launch(LAUNCH_OPTIONS);
const { counts, failures } = await soak(browser, { ...values, faults: Number(values.faults), log: console.log });
await browser.close();

const faults = Object.values(counts).reduce((sum, { kills, cuts, reloads }) => sum + kills + cuts + reloads, 0);
const seconds = Math.round((performance.now() - start) / 1000);
console.table(counts);
console.log(`Seed ${values.seed}: ${faults} faults in ${seconds} s, ${failures.length} failures.`);
process.exitCode = failures.length > 0 ? 1 : 0;
