const ReactNativeEnvironment = require(require('@react-native/jest-preset').testEnvironment);
const { register } = require('tsx/cjs/api');

/** Loads the servers outside Jest's sandbox, where `fetch` and module resolution are Node's own. */
function loadServerFactories() {
  const unregister = register();
  try {
    return { ...require('./testServer.ts'), ...require('./inMemoryServer.ts') };
  } finally {
    unregister();
  }
}

module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.serverFactories = loadServerFactories();
  }
};
