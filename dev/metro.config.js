const { dirname } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { cacheVersion, resolver, transformer } = require('../metro.config');

const config = getDefaultConfig(__dirname);

config.watchFolders = [dirname(__dirname)];
config.resolver.assetExts = resolver.assetExts;
config.transformer.getTransformOptions = transformer.getTransformOptions;
config.cacheVersion = cacheVersion;

module.exports = config;
