const releaseConfig = require('../../frontend/metro.config');

// A debug build requests /index.bundle, which Metro resolves against projectRoot.
module.exports = { ...releaseConfig, projectRoot: __dirname };
