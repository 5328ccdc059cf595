const THREE_SHUFFLES_MS = 3600;
const PREMIUM = { access: 'full', premium: 'on' };

module.exports = {
  async visitScanOptions(app, visit) {
    await app.open(PREMIUM);
    await visit('home-premium-no-scans');
    await app.tap('Start scan');
    await app.waitForText(/photos match/);
    await visit('options-defaults');
    const minimumField = app.find('Minimum size in MB', 'textbox');
    await minimumField.fill('5');
    await visit('options-no-match');
    await app.find('Maximum size in MB', 'textbox').fill('2');
    await visit('options-invalid-range');
    await minimumField.fill('0,1');
    await app.tap(/^End date/);
    await visit('options-date-picker');
    await app.tap(/^15 /, 'radio');
    await app.tap(/^Camera/, 'checkbox');
    await app.tap(/^Download/, 'checkbox');
    await visit('options-filters-set');
    await app.tap('Start scan');
    await app.waitForScreen('Results');
    await visit('results-filtered');
    await app.tap('Back');
    await visit('home-filtered');
    await app.tap(/^Reports/);
    await visit('reports-filtered');
  },

  async visitListing(app, visit) {
    await app.open(PREMIUM);
    await app.controlDevice(({ services: { mediaLibrary } }) => {
      mediaLibrary.listAssets = ({ onProgress }) =>
        new Promise(() => onProgress(12));
    });
    await app.tap('Start scan');
    await visit('options-loading');
    await app.tap('Start scan');
    await app.waitForText('12 found');
    await visit('progress-listing');
  },

  async visitChecksumming(app, visit) {
    await app.open({ access: 'full' });
    await app.controlDevice(({ services: { mediaLibrary } }) => {
      const hashAsset = mediaLibrary.hashAsset.bind(mediaLibrary);
      mediaLibrary.hashAsset = asset =>
        mediaLibrary.bytesRead > 2_300_000
          ? new Promise(() => {})
          : hashAsset(asset);
    });
    await app.tap('Start scan');
    await app.waitForText(/MB read$/);
    await visit('progress-checksumming');
    await app.restart();
    await app.waitForText("The last scan didn't finish");
    await visit('home-last-scan-failed');
  },

  async visitSimilarityPhase(app, visit) {
    await app.open({ ...PREMIUM, library: 'large' });
    await app.controlDevice(({ services: { mediaLibrary } }) => {
      const readThumbnail = mediaLibrary.readThumbnail.bind(mediaLibrary);
      mediaLibrary.readThumbnail = async asset => {
        if (mediaLibrary.thumbnailReadCount > 430)
          await new Promise(resolve => setTimeout(resolve, 1000));
        return readThumbnail(asset);
      };
    });
    await app.startPremiumScan();
    await app.waitForText(/^4\d\d checked/);
    await app.page.waitForTimeout(THREE_SHUFFLES_MS);
    await visit('progress-similarity');
  },

  async visitFailedScan(app, visit) {
    await app.open({ access: 'full', latency: '1000' });
    await app.tap('Start scan');
    await app.controlDevice(device => device.setSwitch('access', 'denied'));
    await app.waitForScreen('Scan stopped');
    await visit('progress-failed');
  },
};
