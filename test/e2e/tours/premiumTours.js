function suspendStore(device) {
  device.billing.waitForStore = () =>
    new Promise(resolve => {
      device.resumeStore = resolve;
    });
}

module.exports = {
  async visitUpgrade(app, visit) {
    const resumeStore = () => app.controlDevice(device => device.resumeStore());
    await app.open({ access: 'full', billing: 'pending' });
    await app.controlDevice(suspendStore);
    await app.tap(/^Reports/);
    await visit('upgrade-loading');
    await resumeStore();
    await visit('upgrade-ready');
    await app.tap('Restore');
    await resumeStore();
    await visit('upgrade-nothing-to-restore');
    await app.tap('Buy for $4.99');
    await visit('upgrade-buying');
    await resumeStore();
    await visit('upgrade-pending');
    await app.controlDevice(device => device.setSwitch('premium', 'on'));
    await visit('upgrade-unlocked');
    await app.waitForText('Nothing to report yet');
    await visit('reports-no-scan');
  },

  async visitOfflineUpgrade(app, visit) {
    await app.open({ access: 'full', billing: 'offline', os: 'ios' });
    await app.tap(/^Reports/);
    await app.waitForText('Store unreachable; try when online');
    await visit('upgrade-unreachable');
    await app.controlDevice(device => device.setSwitch('billing', 'succeed'));
    await app.tap('Try again');
    await visit('upgrade-ios');
  },

  async visitReports(app, visit) {
    await app.openResults({ premium: 'on' });
    await app.tap('Back');
    await app.tap(/^Reports/);
    await visit('reports-data');
    await app.scrollTo(/^IMG_2260.jpg: 2 identical copies/);
    await visit('reports-largest-groups');
    await app.openResults({ premium: 'on', access: 'partial' });
    await app.tap('Back');
    await app.tap(/^Reports/);
    await visit('reports-partial');
  },

  async visitSettings(app, visit) {
    await app.open({ access: 'full' });
    await app.tap('Settings');
    await visit('settings-free');
    await app.controlDevice(suspendStore);
    await app.tap(/^Restore purchase/);
    await visit('settings-restoring');
    await app.tap(/^Privacy/);
    await visit('settings-privacy');
  },
};
