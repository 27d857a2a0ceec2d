// CommonJS, because only `require` can put off loading the library and still be synchronous.
exports.loadSniffer = () => require('html-encoding-sniffer');
