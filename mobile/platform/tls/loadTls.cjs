// CommonJS, because only `require` puts off loading the library until the first handshake under every bundler.
exports.loadTls = () => require('lemon-tls').TLSSocket;
