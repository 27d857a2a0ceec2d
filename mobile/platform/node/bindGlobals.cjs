// A Babel plugin that gives libraries Node's globals as imports. Real globals would make others think they are in Node.
const PACKAGES = /node_modules[\\/](ssh2|isomorphic-git|lemon-tls)[\\/]/;

const BINDINGS = {
    Buffer: "const { Buffer } = require('buffer');",
    process: "const process = require('process');",
};

module.exports = ({ template }) => ({
    name: 'bind-node-globals',
    visitor: {
        Program(program, { filename = '' }) {
            if (!PACKAGES.test(filename)) return;
            for (const [name, binding] of Object.entries(BINDINGS)) {
                if (program.scope.hasGlobal(name)) program.unshiftContainer('body', template.statement.ast(binding));
            }
        },
    },
});
