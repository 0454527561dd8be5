const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Expo watches only the workspaces, so edits to the app itself would not reload.
config.watchFolders = [path.dirname(__dirname)];

// expo-sqlite runs as WebAssembly in a browser.
config.resolver.assetExts.push('wasm');

module.exports = config;
