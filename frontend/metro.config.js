const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withSentryConfig } = require('@sentry/react-native/metro');

// Metro's file watcher crashes when a tool, such as Vite, deletes a temporary directory here.
const TOOL_CACHE_PATTERN = /node_modules[/\\]\./;

const config = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: ['.', '../core', '../node_modules'].map(name => path.resolve(__dirname, name)),
  resolver: { blockList: TOOL_CACHE_PATTERN },
});

module.exports = withSentryConfig(config, {
  enableSourceContextInDevelopment: false,
  includeWebFeedback: false,
  includeWebReplay: false,
});
