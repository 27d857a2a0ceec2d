import { run } from './run.js';

for (const workspace of ['core', 'pages', 'desktop', 'mobile']) await run('tsc', ['--project', workspace]);
