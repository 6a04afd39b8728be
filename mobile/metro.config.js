const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Without "module", the bundle holds both the ES and the CommonJS build of every Victory package.
config.resolver.resolverMainFields = ['react-native', 'browser', 'module', 'main'];

module.exports = config;
