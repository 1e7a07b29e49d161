const { getDefaultConfig } = require('expo/metro-config');
const appConfig = require('./app.config');

const config = getDefaultConfig(__dirname);

// In a browser SQLite is WebAssembly.
config.resolver.assetExts.push('wasm');

// A module runs when it is first used, so a launch skips the screens and libraries it does not show.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// The web bundle has the app config compiled into it, and Metro would reuse an old one.
config.cacheVersion = JSON.stringify(appConfig);

module.exports = config;
