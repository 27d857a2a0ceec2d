module.exports = { presets: ['babel-preset-expo'], plugins: [require.resolve('./platform/node/bindGlobals.cjs')] };
