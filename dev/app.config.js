const path = require('node:path');
const { getConfig } = require('expo/config');

// The app's own config, with its asset paths seen from this directory.
const { _internal, ...config } = getConfig(path.resolve(__dirname, '..'), {
  isPublicConfig: true,
}).exp;

const devConfig = JSON.parse(JSON.stringify(config).replaceAll('./assets/', '../assets/'));

// Expo resolves the favicon from the working directory, not from the project's.
devConfig.web.favicon = path.resolve(__dirname, devConfig.web.favicon);

module.exports = devConfig;
