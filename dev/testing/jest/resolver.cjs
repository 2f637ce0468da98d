const resolveForReanimated = require('react-native-reanimated/jest/resolver');

/** The React Native builds of these packages need XMLHttpRequest or WebSocket, which Node 20 lacks. */
const NODE_PACKAGE_PATTERN = /^(axios|ws|(socket|engine)\.io-(client|parser))$/;

module.exports = (request, options) =>
  NODE_PACKAGE_PATTERN.test(request)
    ? require.resolve(request, { paths: [options.basedir] })
    : resolveForReanimated(request, options);
