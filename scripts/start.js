import { prepare } from './prepare.js';

await prepare();
// npm runs scripts in the project's root, but targets are relative to where it was called.
process.chdir(process.env.INIT_CWD ?? '.');
await import('../desktop/dist/main.js');
