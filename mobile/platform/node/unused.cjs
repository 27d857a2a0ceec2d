// For modules that ssh2 loads but never calls when it is given a socket, no agent and a Poly1305.
module.exports = {};
