const { chromium } = require('playwright-core');
const which = require('which');
const { AppDriver } = require('./AppDriver');
const { startDevServer } = require('./startDevServer');

const PHONE_VIEWPORT = { width: 390, height: 844 };

/** Starts the dev entry point and the Chromium at `CHROMIUM_PATH` or on PATH. */
async function startEnvironment() {
  const browser = await chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
  });
  const server = await startDevServer();
  return {
    /** Runs `driveApp` with a driver for a new, empty browser profile. */
    async withApp(driveApp, { insets, switches, ...contextOptions } = {}) {
      const context = await browser.newContext({
        viewport: PHONE_VIEWPORT,
        hasTouch: true,
        baseURL: server.url,
        ...contextOptions,
      });
      try {
        const page = await context.newPage();
        const session = await context.newCDPSession(page);
        if (insets)
          await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
        await driveApp(new AppDriver(page, session, switches));
      } finally {
        await context.close();
      }
    },
    async stop() {
      server.stop();
      await browser.close();
    },
  };
}

module.exports = { startEnvironment };
