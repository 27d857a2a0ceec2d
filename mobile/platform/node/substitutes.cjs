// Runs in the bundler: says what stands for each of Node's modules on a phone.
const path = require('node:path');

const shim = (file) => path.join(__dirname, file);

/** Only these get substitutes, so a Node import anywhere else still fails the build. */
const NODE_PACKAGES =
    /node_modules[\\/](ssh2|isomorphic-git|asn1|safer-buffer|readable-stream)[\\/]|smb[\\/]loadCrypto\.cjs$/;

const SUBSTITUTES = new Map(
    Object.entries({
        assert: shim('assert.cjs'),
        buffer: shim('buffer.ts'),
        crypto: shim('crypto.ts'),
        fs: shim('fs.ts'),
        process: shim('process.ts'),
        'process/': shim('process.ts'),
        stream: 'readable-stream',
        util: shim('util.ts'),
        zlib: shim('zlib.ts'),
        child_process: shim('unused.cjs'),
        dns: shim('unused.cjs'),
        net: shim('unused.cjs'),
        './crypto/poly1305.js': shim('unused.cjs'),
        'cpu-features': shim('absent.cjs'),
        './crypto/build/Release/sshcrypto.node': shim('absent.cjs'),
    }),
);

const LEMON_TLS = /node_modules[\\/]lemon-tls[\\/]/;

/** lemon-tls needs more of `crypto` than ssh2 may see. */
const TLS_SUBSTITUTES = new Map([
    ...SUBSTITUTES,
    ['crypto', 'react-native-quick-crypto'],
    ['events', 'events'],
    ...['dgram', 'fs', 'path'].map((name) => [name, shim('unused.cjs')]),
]);

exports.substituteFor = (name, importer) => {
    if (LEMON_TLS.test(importer)) return TLS_SUBSTITUTES.get(name.replace(/^node:/, ''));
    return NODE_PACKAGES.test(importer) ? SUBSTITUTES.get(name) : undefined;
};
