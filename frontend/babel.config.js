const { version: babelRuntimeVersion } = require('@babel/runtime/package.json');

module.exports = {
  // Without the version, Babel copies its newer helpers into every module that uses them.
  presets: [['module:@react-native/babel-preset', { enableBabelRuntime: babelRuntimeVersion }]],
  plugins: [
    // zod 4 uses `export * as`, which the preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    // The worklets plugin must be last.
    'react-native-worklets/plugin',
  ],
};
