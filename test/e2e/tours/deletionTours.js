module.exports = {
  async visitDeletion(app, visit) {
    await app.openResults({ premium: 'on' });
    await app.openReview();
    await visit('review-android');
    await app.tap('Leave out Download');
    await app.tap('Leave out similar photos');
    await visit('review-left-out');
    await app.deleteFiles('Deny');
    await visit('outcome-declined');
  },

  async visitCleanedLibrary(app, visit) {
    await app.openResults();
    await app.tap(/^Select dandelions.jpg/, 'checkbox');
    await app.openReview();
    await app.deleteFiles();
    await visit('outcome-deleted');
    await app.tap('Done');
    await app.waitForText('Everything is cleaned');
    await visit('results-cleaned');
    await app.tap('Back to Home');
    await visit('home-cleaned');
  },

  async visitIosDeletion(app, visit) {
    await app.openResults({ os: 'ios' });
    await app.tap('Clear');
    await app.tap(/^Select IMG_3318 \(1\)/, 'checkbox');
    await app.openReview();
    await visit('review-ios-one-file');
    await app.deleteFiles();
    await visit('outcome-ios');
  },

  async visitMixedOutcome(app, visit) {
    await app.openResults({ deletion: 'partial' });
    await app.controlDevice(({ services: { mediaLibrary } }) => {
      mediaLibrary.removeFile('Camera/IMG_5530.jpg');
      mediaLibrary.removeFile('Restored/IMG_2260 (1).jpg');
    });
    await app.openReview();
    await app.scrollTo('Choose a copy to keep');
    await visit('review-blocked');
    await app.tap('Choose a copy to keep');
    await visit('group-blocked');
    await app.openReview();
    await app.deleteFiles();
    await visit('outcome-mixed');
  },

  async visitInterruptedDeletion(app, visit) {
    await app.openResults({ deletion: 'hang' });
    await app.openReview();
    await app.tap(/^Delete \d+ files/);
    await app.waitForText("Answer your phone's dialog.");
    await visit('review-waiting');
    await app.controlDevice(device => {
      device.services.mediaLibrary.removeFile('Download/IMG_3318 (1).jpg');
      device.setSwitch('access', 'denied');
    });
    await app.restart();
    await app.waitForText('Not confirmed yet');
    await visit('outcome-unconfirmed');
    await app.tap('Open settings');
    await app.tap('Allow all');
    await app.waitForText('The deletion was interrupted');
    await visit('outcome-interrupted');
  },

  async visitReviewCheck(app, visit) {
    await app.openResults();
    await app.controlDevice(({ services: { mediaLibrary } }) => {
      mediaLibrary.statAssets = () => new Promise(() => {});
    });
    await app.tap('Review deletion');
    await visit('review-checking');
  },
};
