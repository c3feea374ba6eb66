const { testEnvironment } = require('@react-native/jest-preset');

/**
 * React Native's environment, whose timers end with their test file as a phone's end with the app.
 * Otherwise a library's late timer fires in a torn-down module, and fails whichever file runs next.
 */
module.exports = class extends require(testEnvironment) {
  async setup() {
    await super.setup();
    for (const name of ['setTimeout', 'setInterval', 'setImmediate']) {
      this.global[name] = new Proxy(this.global[name], {
        apply: (start, _self, [callback, ...rest]) =>
          start((...args) => this.ended || callback(...args), ...rest),
      });
    }
  }

  async teardown() {
    this.ended = true;
    await super.teardown();
  }
};
