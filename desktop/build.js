import { build } from 'esbuild';

await build({
    absWorkingDir: import.meta.dirname,
    entryPoints: ['main.ts', 'worker.ts'],
    outdir: 'dist',
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    loader: { '.wasm': 'binary' },
    // Each needs a file that lies beside it: a script or a native library.
    external: ['open', '@napi-rs/keyring', 'ssh2'],
    // CommonJS dependencies require Node's own modules.
    banner: { js: "const require = process.getBuiltinModule('node:module').createRequire(import.meta.url);" },
});
