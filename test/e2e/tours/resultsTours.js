module.exports = {
  async visitFreeResults(app, visit) {
    await app.openResults();
    await visit('results-free');
    await app.tap('Clear');
    await visit('results-nothing-selected');
    await app.tap('Undo clear');
    await app.tap('1 skipped');
    await visit('results-skipped-files');
    await app.tap('Back');
    await app.tap(/^IMG_5530.jpg: 2 identical copies/);
    await visit('group-identical');
    await app.tap(/^Select IMG_5530.jpg/, 'checkbox');
    await app.waitForText('One copy must be kept');
    await visit('group-refusal');
    await app.tap('Back');
    await app.tap(/^IMG_3705.jpg: 2 identical copies/);
    await visit('group-protected');
  },

  async visitPremiumResults(app, visit) {
    await app.openResults({ premium: 'on' });
    await visit('results-identical');
    await app.tap(/^Similar/, 'tab');
    await visit('results-similar');
    await app.tap('Select all but best');
    await visit('results-batch-undo');
    await app.tap('Dismiss');
    await app.tap(/^IMG_4533.jpg: 2 similar photos/);
    await visit('group-locked');
    await app.tap('Keep all');
    await visit('group-kept-all');
    await app.restart();
    await app.waitForText('can be recovered');
    await visit('home-premium-results');
    await app.tap('Settings');
    await visit('settings-premium-hidden-groups');
  },

  async visitViewer(app, visit) {
    await app.openResults({ premium: 'on' });
    await app.tap(/^Similar/, 'tab');
    await app.tap(/: 4 similar photos/);
    await app.tap('Compare');
    await visit('viewer-compare-burst');
    await app.tap('Close');
    await visit('group-similar');
    await app.tap('Next group');
    await app.tap('View IMG_4871-edit.jpg');
    await visit('viewer-photo');
    await app.tap('Compare');
    await visit('viewer-compare');
    await app.controlDevice(device => device.setSwitch('access', 'denied'));
    await app.tap('Close');
    await app.tap('View IMG_4871-edit.jpg');
    await app.waitForText('Photo unavailable');
    await visit('viewer-unavailable');
  },

  async visitEmptyResults(app, visit) {
    await app.openResults({ library: 'unique' });
    await visit('results-none-found');
    await app.tap('Back to Home');
    await visit('home-none-found');
    await app.openResults({ library: 'unique', premium: 'on' });
    await app.tap('Identical 0', 'tab');
    await visit('results-one-tab-empty');
    await app.tap('Back');
    await app.tap(/^Reports/);
    await visit('reports-one-month');
  },

  async visitLargeLibrary(app, visit) {
    await app.openResults({ library: 'large', premium: 'on' });
    await visit('results-large');
    await app.tap(/: 200 identical copies/);
    await visit('group-200-members');
    await app.openReview();
    await visit('review-several-dialogs');
    await app.tap(/more folders$/);
    await visit('review-many-folders');
    await app.restart();
    await app.waitForText('can be recovered');
    await visit('home-large');
    await app.tap(/^Reports/);
    await app.tap(/^Camera:/);
    await visit('reports-many-folders');
    await app.tap(/^2024:/, 'tab');
    await app.tap(/^Aug 2024/, 'radio');
    await app.scrollTo(/: 200 identical copies/);
    await visit('reports-ten-years');
  },

  async visitTerabyteTotals(app, visit) {
    await app.open({ access: 'full', library: 'large' });
    await app.controlDevice(({ services: { mediaLibrary } }) => {
      const { asset, bytes } = mediaLibrary.files.get('1-0');
      mediaLibrary.files.clear();
      for (let index = 0; index <= 5000; index += 1) {
        mediaLibrary.addFile({
          asset: { ...asset, id: String(index), sizeBytes: 200_000_000 },
          bytes,
        });
      }
    });
    await app.tap('Start scan');
    await app.waitForScreen('Results');
    await visit('results-terabyte');
    await app.openReview();
    await visit('review-terabyte');
  },
};
