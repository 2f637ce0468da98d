const path = require('node:path');

const releaseConfig = require('../../frontend/metro.config');

module.exports = {
  ...releaseConfig,
  // A debug build requests /index.bundle, which Metro resolves against projectRoot.
  projectRoot: __dirname,
  watchFolders: [...releaseConfig.watchFolders, path.resolve(__dirname, '..')],
};
