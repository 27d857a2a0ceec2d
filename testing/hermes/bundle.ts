import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { transformAsync } from '@babel/core';
import { build, type Plugin, transform } from 'esbuild';

const require = createRequire(import.meta.url);
const { substituteFor } = require('../../mobile/platform/node/substitutes.cjs');
const bindGlobals = require('../../mobile/platform/node/bindGlobals.cjs');

const device = (file: string) => path.join(import.meta.dirname, 'device', file);
const STANDALONE = { babelrc: false, configFile: false, compact: true } as const;

/** What metro.config.js and babel.config.js do for the app. */
const likeTheApp: Plugin = {
    name: 'like-the-app',
    setup(bundler) {
        bundler.onResolve({ filter: /./ }, ({ path: name, importer, kind, resolveDir }) => {
            const substitute = substituteFor(name, importer);
            return substitute && bundler.resolve(substitute, { kind, resolveDir });
        });
        bundler.onLoad(
            { filter: /node_modules.(ssh2|isomorphic-git|lemon-tls).+\.c?js$/ },
            async ({ path: filename }) => {
                const options = { ...STANDALONE, filename, sourceType: 'unambiguous' as const, plugins: [bindGlobals] };
                return { contents: (await transformAsync(await readFile(filename, 'utf8'), options)).code };
            },
        );
        // esbuild reads the `browser` map in a package.json, where Metro would prefer the `react-native` one.
        bundler.onLoad({ filter: /@exodus.+\.browser\.js$/ }, async ({ path: filename }) => ({
            contents: await readFile(filename.replace(/browser\.js$/, 'native.js')),
        }));
        // Nothing uses zod's translations, and Babel takes long over them.
        bundler.onLoad({ filter: /zod.v4.locales.index\.js$/ }, () => ({ contents: '' }));
        // This file has exports and also assigns `module.exports`, which is what counts under Metro.
        bundler.onLoad({ filter: /quick-crypto.src.index\.ts$/ }, async ({ path: filename }) => ({
            contents: (await transform(await readFile(filename), { loader: 'ts', format: 'cjs' })).code,
        }));
    },
};

/** The core with the phone's shims, as one script that the VM can run. It throws if it loads a package in `external`. */
export async function bundleForHermes(entry = device('main.ts'), external: string[] = []): Promise<string> {
    const { outputFiles } = await build({
        entryPoints: [entry],
        external,
        bundle: true,
        write: false,
        platform: 'browser',
        format: 'iife',
        target: 'es2020',
        mainFields: ['react-native', 'browser', 'main'],
        conditions: ['react-native'],
        tsconfigRaw: {},
        define: { global: 'globalThis', __DEV__: 'false' },
        alias: { 'react-native': device('reactNative.ts'), 'react-native-nitro-modules': device('nitro.ts') },
        plugins: [likeTheApp],
        logLevel: 'error',
    });
    const preset = { disableImportExportTransform: true, enableBabelRuntime: false, dev: false };
    const { code } = await transformAsync(outputFiles[0].text, {
        ...STANDALONE,
        filename: 'bundle.js',
        sourceType: 'script',
        presets: [[require('@react-native/babel-preset'), preset]],
    });
    return code;
}
