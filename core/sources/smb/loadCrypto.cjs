// CommonJS, so that these load on first use. On a phone the bundler maps `crypto` to native code.
exports.loadCrypto = () => require('crypto');
exports.loadMd4 = () => require('js-md4');
