import { exportApp, prepare } from './prepare.js';
import { run } from './run.js';

await prepare();
await run('tsx', ['e2e/support/installBrowser.ts']);
await run('tsx', ['testing/servers/install.ts']);
await run('vitest', ['run']);
await run('jest', [], { cwd: 'mobile' });
await exportApp(['ios', 'android'], 'mobile/dist');
await run('playwright', ['test']);
