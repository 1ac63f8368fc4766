const { getDefaultConfig } = require('expo/metro-config');
const { readFileSync } = require('node:fs');
const path = require('node:path');

const config = getDefaultConfig(__dirname);
// The app's source lies at the top of the repository.
const SOURCE = ['app', 'components', 'constants', 'contexts', 'hooks', 'lib', 'locales', 'packages'];
config.watchFolders.push(...SOURCE.map((folder) => path.join(__dirname, '../..', folder)));
// expo-sqlite ships its browser engine as WebAssembly.
config.resolver.assetExts.push('wasm');
// The browser build inlines the app config into a library's file, and Metro's cache would keep the old one.
config.cacheVersion = readFileSync(`${__dirname}/app.config.ts`, 'utf8');
// A module is evaluated when it is first used, so a launch pays only for the screen that it opens.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
