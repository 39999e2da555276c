const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
// expo-sqlite runs as WebAssembly in a browser.
config.resolver.assetExts.push('wasm');
// An export inlines these variables, and Metro does not include them in its cache key.
config.cacheVersion = `${process.env.EXPO_PUBLIC_API_URL} ${process.env.EXPO_PUBLIC_SIMULATOR_URL}`;

module.exports = config;
