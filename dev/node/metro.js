const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

/** Returns the Metro configuration of a browser build whose project is in `projectDirectory`. */
function createWebMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  // The default covers only the workspaces, which would leave the app without fast refresh.
  config.watchFolders = [path.join(__dirname, '../..')];
  // expo-sqlite's browser build loads SQLite as a WebAssembly asset.
  config.resolver.assetExts.push('wasm');
  return config;
}

module.exports = { createWebMetroConfig };
