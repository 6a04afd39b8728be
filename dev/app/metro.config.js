const { getDefaultConfig } = require('expo/metro-config');
const productionConfig = require('../../mobile/metro.config');

const config = getDefaultConfig(__dirname);
config.resolver.resolverMainFields = productionConfig.resolver.resolverMainFields;
// expo-sqlite loads SQLite as WebAssembly in a browser.
config.resolver.assetExts.push('wasm');

module.exports = config;
