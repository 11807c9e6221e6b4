const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
// The browser build of sql.js loads its WebAssembly file as an asset.
config.resolver.assetExts.push('wasm');

module.exports = config;
