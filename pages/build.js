// Bundles each folder that has a `main.ts` into one offline page, exported as a string from `dist/<folder>.js`.
import { existsSync } from 'node:fs';
import { mkdir, readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';

const root = import.meta.dirname;

// A page can run its own script and workers, and reach nothing.
const POLICY = [
    "default-src 'none'",
    "script-src 'unsafe-inline' 'wasm-unsafe-eval' blob:",
    'worker-src blob:',
    "style-src 'unsafe-inline'",
    'font-src data:',
    'img-src data:',
].join('; ');

/** `import source from './file?worker'` gives the bundled source of a worker. */
const workerSource = {
    name: 'worker-source',
    setup(bundler) {
        bundler.onResolve({ filter: /\?worker$/ }, ({ path: request, resolveDir }) => ({
            path: path.resolve(resolveDir, request.replace(/\?worker$/, '.ts')),
            namespace: 'worker',
        }));
        bundler.onLoad({ filter: /./, namespace: 'worker' }, async ({ path: entry }) => ({
            contents: (await bundle(entry)).js,
            loader: 'text',
        }));
    },
};

async function bundle(entry) {
    const { outputFiles } = await build({
        entryPoints: [entry],
        outdir: 'out',
        bundle: true,
        write: false,
        minify: true,
        target: ['safari16.4', 'chrome105'],
        loader: { '.woff2': 'dataurl', '.ttf': 'dataurl', '.wasm': 'binary' },
        plugins: [workerSource],
    });
    const output = (extension) => outputFiles.find((file) => file.path.endsWith(extension))?.text ?? '';
    return { js: output('.js'), css: output('.css') };
}

async function buildPage(name) {
    const { js, css } = await bundle(path.join(root, name, 'main.ts'));
    // esbuild escapes "</script". "<!--" followed by "<script" would also keep the element from ending.
    const script = js.replaceAll('<!--', '\\x3C!--');
    const html = `<!doctype html><html lang="en"><head><meta charset="utf-8"><title>${name}</title>
<meta http-equiv="Content-Security-Policy" content="${POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1">
<style>${css}</style></head><body><script>${script}</script></body></html>`;
    await writeFile(path.join(root, 'dist', `${name}.js`), `export default ${JSON.stringify(html)};\n`);
}

await mkdir(path.join(root, 'dist'), { recursive: true });
const pages = (await readdir(root)).filter((name) => existsSync(path.join(root, name, 'main.ts')));
await Promise.all(pages.map(buildPage));
