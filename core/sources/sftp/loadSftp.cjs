// CommonJS for the same reason as ssh/loadClient.cjs.
exports.loadSftp = () => require('ssh2/lib/protocol/SFTP.js').SFTP;
