const ReactNativeEnvironment = require(require('@react-native/jest-preset').testEnvironment);
const { register } = require('tsx/cjs/api');

/** Loads the servers and Chromium outside Jest's sandbox, where `fetch` and module resolution are Node's own. */
function loadNodeUtilities() {
  const unregister = register();
  try {
    return {
      ...require('./testServer.ts'),
      ...require('./inMemoryServer.ts'),
      ...require('./pdf.ts'),
    };
  } finally {
    unregister();
  }
}

module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeUtilities = loadNodeUtilities();
  }
};
