// CommonJS, because the module itself is called.
function assert(condition, message = 'Assertion failed.') {
    if (!condition) throw new Error(message);
}

assert.ok = assert;
assert.equal = (actual, expected, message) => assert(actual === expected, message);

module.exports = assert;
