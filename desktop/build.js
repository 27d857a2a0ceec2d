import { build } from 'esbuild';

await build({
    absWorkingDir: import.meta.dirname,
    entryPoints: ['main.ts'],
    outdir: 'dist',
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    // It runs a script that lies beside it.
    external: ['open'],
    // CommonJS dependencies require Node's own modules.
    banner: { js: "const require = process.getBuiltinModule('node:module').createRequire(import.meta.url);" },
});
