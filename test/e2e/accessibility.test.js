const assert = require('node:assert/strict');
const { describe, it } = require('node:test');
const axe = require('axe-core');
const { setUpEnvironment } = require('./support/setUpEnvironment');
const tours = require('./tours');

async function findSeriousViolations(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    window.axe.run('.phone', { resultTypes: ['violations'] }),
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

describe('axe finds no serious violation', { concurrency: 2 }, () => {
  const withApp = setUpEnvironment();

  for (const colorScheme of ['light', 'dark']) {
    for (const [tourName, runTour] of Object.entries(tours)) {
      it(`${tourName}, ${colorScheme}`, () =>
        withApp(
          app =>
            runTour(app, async stateName => {
              await app.waitForAnimations();
              const violations = await findSeriousViolations(app.page);
              assert.deepEqual(
                { stateName, violations },
                { stateName, violations: [] },
              );
            }),
          { colorScheme },
        ));
    }
  }
});
