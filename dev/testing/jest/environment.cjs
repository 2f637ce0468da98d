const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const { require: requireTypeScript } = require('tsx/cjs/api');

const { startTestServer } = requireTypeScript('../testServer.ts', __filename);

/** Gives each test file a real backend. It runs outside Jest's sandbox, which imitates React Native. */
module.exports = class BackendEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.server = await startTestServer();
    this.global.testServer = this.server;
  }

  async teardown() {
    await this.server?.stopServer();
    await super.teardown();
  }
};
