import { prepare } from './prepare.js';
import { run } from './run.js';

await prepare();
await run(process.execPath, ['--import', 'tsx', 'testing/demo/main.ts', ...process.argv.slice(2)]);
