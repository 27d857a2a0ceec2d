// CommonJS, because only `require` puts off loading the libraries until Git is first used.
exports.loadGit = () => require('isomorphic-git');
exports.loadIndexManager = () => require('isomorphic-git/managers').GitIndexManager;
exports.loadFileSystem = () => require('isomorphic-git/models').FileSystem;
exports.loadIgnore = () => require('ignore');
exports.loadDiff3 = () => require('diff3');
