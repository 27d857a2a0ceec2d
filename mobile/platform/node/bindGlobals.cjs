// A Babel plugin that gives ssh2 Node's globals as imports. Real globals would make other libraries think they are in Node.
const SSH2 = /node_modules[\\/]ssh2[\\/]/;

const BINDINGS = {
    Buffer: "const { Buffer } = require('buffer');",
    process: "const process = require('process');",
};

module.exports = ({ template }) => ({
    name: 'bind-node-globals',
    visitor: {
        Program(program, { filename = '' }) {
            if (!SSH2.test(filename)) return;
            for (const [name, binding] of Object.entries(BINDINGS)) {
                if (program.scope.hasGlobal(name)) program.unshiftContainer('body', template.statement.ast(binding));
            }
        },
    },
});
