const path = require('node:path');
const { getConfig } = require('expo/config');

// The app's own config, with its asset paths seen from this folder.
const { _internal, ...config } = getConfig(path.resolve(__dirname, '..'), {
  isPublicConfig: true,
}).exp;

module.exports = JSON.parse(JSON.stringify(config).replaceAll('./assets/', '../assets/'));
