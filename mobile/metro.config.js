const { getDefaultConfig } = require('expo/metro-config');
const { substituteFor } = require('./platform/node/substitutes.cjs');

const config = getDefaultConfig(__dirname);

config.resolver.resolveRequest = (context, name, platform) =>
    context.resolveRequest(context, substituteFor(name, context.originModulePath) ?? name, platform);

module.exports = config;
