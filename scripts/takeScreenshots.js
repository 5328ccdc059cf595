const path = require('node:path');
const { parseArgs } = require('node:util');
const { startEnvironment } = require('../test/e2e/support/startEnvironment');
const tours = require('../test/e2e/tours');

const OUTPUT_DIRECTORY = path.join(__dirname, '../screenshots');

const PHONE = { deviceScaleFactor: 2, insets: { top: 47, bottom: 20 } };
const DEVICES = {
  light: PHONE,
  dark: { ...PHONE, colorScheme: 'dark' },
  small: {
    deviceScaleFactor: 2,
    viewport: { width: 320, height: 568 },
    insets: { top: 20 },
  },
  tablet: {
    viewport: { width: 820, height: 1180 },
    insets: { top: 24, bottom: 20 },
  },
  'large-text': { ...PHONE, switches: { textScale: '2' } },
};

function captureTour(environment, deviceName, tourName) {
  return environment.withApp(
    app =>
      tours[tourName](app, async stateName => {
        await app.waitForAnimations();
        await app.page.screenshot({
          path: path.join(OUTPUT_DIRECTORY, deviceName, `${stateName}.png`),
        });
      }),
    DEVICES[deviceName],
  );
}

async function takeScreenshots() {
  const { values } = parseArgs({
    options: {
      device: { type: 'string', multiple: true, default: Object.keys(DEVICES) },
      tour: { type: 'string', multiple: true, default: Object.keys(tours) },
    },
  });
  const environment = await startEnvironment();
  const captureDevice = async deviceName => {
    for (const tourName of values.tour) {
      await captureTour(environment, deviceName, tourName).catch(error => {
        console.error(
          `${tourName} failed on device ${deviceName}: ${error.message}`,
        );
        process.exitCode = 1;
      });
    }
    console.log(`Wrote screenshots/${deviceName}/`);
  };
  await Promise.all(values.device.map(captureDevice));
  await environment.stop();
}

takeScreenshots();
