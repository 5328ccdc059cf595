const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const TOOLING_DIRECTORIES = ['bench', 'dev', 'test'];

function createDirectoryPattern(directoryName) {
  const prefix = path.join(__dirname, directoryName, path.sep);
  return new RegExp(`^${prefix.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&')}`);
}

const config = getDefaultConfig(__dirname);

// A phone bundle fails to build when it imports a module or an asset from one
// of these directories. dev/ has a Metro configuration of its own.
config.resolver.blockList = TOOLING_DIRECTORIES.map(
  createDirectoryPattern,
).concat(config.resolver.blockList);

module.exports = config;
