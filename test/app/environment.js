const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
const { TestEnvironment } = require('jest-environment-node');

// The server is loaded outside Jest's sandbox, where React Native's module resolution does not apply.
function startFakeServer(options) {
  require('tsx/cjs');
  return require('../fakeServer.ts').startFakeServer(options);
}

let canvasKitPromise;

module.exports = class AppEnvironment extends TestEnvironment {
  customExportConditions = ['require', 'react-native'];

  async setup() {
    await super.setup();
    this.global.CanvasKit = await (canvasKitPromise ??= initializeCanvasKit());
    this.global.startFakeServer = startFakeServer;
  }
};
