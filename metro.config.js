const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const excludedPatterns = ['build', 'server'].map((directory) => {
  const escapedPath = path.join(__dirname, directory, path.sep).replace(/\W/g, '\\$&');
  return new RegExp(`^${escapedPath}`);
});

const config = getDefaultConfig(__dirname);
config.resolver.blockList = [config.resolver.blockList, excludedPatterns].flat();

module.exports = config;
