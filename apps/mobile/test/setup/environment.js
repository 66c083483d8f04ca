const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const { readFileSync } = require('node:fs');
const { createRequire } = require('node:module');
const { compileFunction } = require('node:vm');

/** Not `require`, which Jest would send through Babel. Once per worker. */
function loadBackstage() {
  const filename = process.env.ESIGN_TEST_BACKSTAGE;
  const bundle = { exports: {} };
  const run = compileFunction(readFileSync(filename, 'utf8'), ['module', 'exports', 'require'], {
    filename
  });
  run(bundle, bundle.exports, createRequire(filename));
  return bundle.exports;
}

let backstage;

module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    Object.defineProperty(this.global, 'backstage', { get: () => (backstage ??= loadBackstage()) });
  }
};
