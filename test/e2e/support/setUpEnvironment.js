const assert = require('node:assert/strict');
const { after, before } = require('node:test');
const { startEnvironment } = require('./startEnvironment');

/** Returns a `withApp` for this test file that also fails on any console warning. */
function setUpEnvironment() {
  let environment;
  before(async () => {
    environment = await startEnvironment();
  });
  after(() => environment.stop());

  return (driveApp, options) =>
    environment.withApp(async app => {
      await driveApp(app);
      assert.deepEqual(app.problems, []);
    }, options);
}

module.exports = { setUpEnvironment };
