import { prepare } from './prepare.js';
import { run } from './run.js';

await prepare();
await run('tsx', ['testing/demo/main.ts', ...process.argv.slice(2)]);
