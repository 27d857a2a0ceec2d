import { prepare } from './prepare.js';
import { run } from './run.js';

await prepare();
await run('tsx', ['e2e/support/installBrowser.ts']);
await run('tsx', ['e2e/soak/main.ts', ...process.argv.slice(2)]);
