const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

// The presets replace fetch with a native module's. Tests put Node's back, to reach a real server on loopback.
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeNetworking = { fetch, Headers, Request, Response, ReadableStream, AbortController };
  }
};
