// CommonJS, because only `require` can put off loading these tables until the first preview.
exports.loadHtmlParser = () => require('htmlparser2').Parser;
exports.loadCssParser = () => require('postcss-value-parser');
exports.loadMime = () => require('mime').default;
exports.loadScriptParser = () => require('acorn').parse;
exports.loadScriptWalker = () => require('acorn-walk').simple;
