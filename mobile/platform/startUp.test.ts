import path from 'node:path';
import { build } from 'esbuild';
import { expect, test } from 'vitest';

const HEAVY =
    /^(ssh2|basic-ftp|js-md4|lemon-tls|isomorphic-git|axios|chardet|htmlparser2|acorn|postcss|mime|node-forge)/;

test('the phone’s services load no protocol or parser until it is used', async () => {
    const { metafile } = await build({
        entryPoints: [path.join(import.meta.dirname, 'startServices.ts')],
        bundle: true,
        write: false,
        metafile: true,
        plugins: [
            {
                name: 'our-code-only',
                setup(bundler) {
                    bundler.onResolve({ filter: /^[^./]/ }, ({ path: name }) =>
                        name.startsWith('@text-editor/') ? null : { external: true },
                    );
                },
            },
        ],
    });
    const imports = Object.values(metafile.inputs).flatMap((input) => input.imports);
    const heavy = imports.filter(({ external, path: name }) => external && HEAVY.test(name));

    expect(heavy.map(({ path: name }) => name)).toContain('ssh2/lib/client.js');
    expect(heavy.filter(({ kind }) => kind !== 'require-call')).toEqual([]);
});
