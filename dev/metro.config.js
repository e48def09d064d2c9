const { getDefaultConfig } = require('expo/metro-config');
const { projectRoot, cacheVersion } = require('../metro.config');

const config = getDefaultConfig(__dirname);
// Both are part of the cache key, so the dev and production entries share their transformed files.
config.projectRoot = projectRoot;
config.cacheVersion = cacheVersion;
config.watchFolders = [projectRoot];
config.resolver.blockList = [config.resolver.blockList, /\/dev\/\.data\//].flat();

module.exports = config;
