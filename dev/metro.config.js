const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];
config.resolver.blockList = [config.resolver.blockList, /\/dev\/\.data\//].flat();
// Only tests and benchmarks export this project, and compression is most of the minifier's time.
config.transformer.minifierConfig.compress = false;

module.exports = config;
