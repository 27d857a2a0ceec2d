import { readFileSync } from 'node:fs';
import { build } from 'esbuild';

const { dependencies } = JSON.parse(readFileSync(new URL('../package.json', import.meta.url), 'utf8'));

await build({
    absWorkingDir: import.meta.dirname,
    entryPoints: ['main.ts', 'worker.ts'],
    outdir: 'dist',
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    loader: { '.wasm': 'binary' },
    // The package installs only what cannot be bundled: each of these needs a script or a native library beside it.
    external: Object.keys(dependencies),
    // CommonJS dependencies require Node's own modules.
    banner: { js: "const require = process.getBuiltinModule('node:module').createRequire(import.meta.url);" },
});
