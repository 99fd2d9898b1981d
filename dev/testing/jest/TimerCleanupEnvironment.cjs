const { TestEnvironment } = require('jest-environment-node');

/**
 * Cancels the timeouts that a test file leaves pending. Libraries leave some that no API cancels:
 * 200 ms for a closing sheet, and 45 s for a closed WebChannel. They would throw in the next file
 * or keep the worker from exiting.
 */
module.exports = class TimerCleanupEnvironment extends TestEnvironment {
  timeouts = [];

  async setup() {
    await super.setup();
    this.global.setTimeout = (...parameters) => {
      const timeout = setTimeout(...parameters);
      this.timeouts.push(timeout);
      return timeout;
    };
  }

  async teardown() {
    this.timeouts.splice(0).forEach(clearTimeout);
    await super.teardown();
  }
};
