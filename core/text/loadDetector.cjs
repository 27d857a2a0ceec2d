// CommonJS, because only `require` can put off loading the detector's tables and still be synchronous.
exports.loadDetector = () => require('chardet');
