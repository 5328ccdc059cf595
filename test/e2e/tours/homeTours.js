module.exports = {
  async visitWelcome(app, visit) {
    await app.open();
    await visit('welcome-first-launch');
    await app.tap('Allow photo access');
    await app.tap("Don't allow");
    await app.waitForText('Scanning needs photo access');
    await visit('welcome-denied');
    await app.tap('Open settings');
    await app.tap('Allow 5 photos');
    await app.waitForText('Working with a partial selection');
    await visit('home-partial');
  },

  async visitFreeHome(app, visit) {
    await app.open({ access: 'full' });
    await visit('home-no-scans');
    await app.tap('Start scan');
    await app.waitForScreen('Results');
    await app.tap('Back');
    await visit('home-free-scan-used');
    await app.controlDevice(device => device.setSwitch('access', 'denied'));
    await app.waitForText('Photo access removed');
    await visit('home-access-removed');
    await app.tap('Open last results');
    await visit('results-without-access');
    await app.tap('Review deletion');
    await app.waitForText(/Nothing was deleted/);
    await visit('review-without-access');
  },

  async visitStorageFaults(app, visit) {
    await app.openResults({ storage: 'full' });
    await app.waitForText("KeepOne couldn't save");
    await visit('results-storage-full');
    await app.openResults();
    await app.controlDevice(({ services }) =>
      services.storage.set('resultsHeader', '{'),
    );
    await app.restart();
    await app.waitForText('Your last results are incomplete');
    await visit('home-results-lost');
    await app.controlDevice(({ services }) =>
      services.storage.set('schemaVersion', '99'),
    );
    await app.restart();
    await app.waitForText('Update KeepOne');
    await visit('anywhere-update-required');
  },

  async visitLaunch(app, visit) {
    await app.open();
    await app.controlDevice(device => {
      const { mediaLibrary, storage } = device.services;
      mediaLibrary.getPermissionStatus = () => new Promise(() => {});
      device.launchApp(mediaLibrary, storage);
    });
    await app.find('KeepOne', 'img').waitFor();
    await visit('anywhere-launch');
  },

  async visitUnexpectedError(app, visit) {
    await app.open({ access: 'full' });
    await app.controlDevice(device => {
      // React reports the render error that the next line causes.
      console.error = () => {};
      device.services.mediaLibrary.deletionPolicy = null;
    });
    await app.tap(/^Reports/);
    await app.waitForText('Something went wrong');
    await visit('anywhere-unexpected-error');
  },
};
