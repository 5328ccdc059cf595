const assert = require('node:assert/strict');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { describe, it } = require('node:test');
const { setUpEnvironment } = require('./support/setUpEnvironment');

const DESKTOP = { viewport: { width: 1000, height: 900 }, hasTouch: false };

async function getLabel(app, name, role) {
  const label = await app.find(name, role).getAttribute('aria-label');
  return label.replaceAll('\u00a0', ' ');
}

/** Creates an original, its copy, and a file of equal size that differs in the last byte. */
function createPhotoDirectory(testContext) {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'keepone-'));
  testContext.after(() => fs.rmSync(directory, { recursive: true }));
  const bytes = fs.readFileSync(
    path.join(__dirname, '../../dev/photos/espresso-cup.jpg'),
  );
  fs.writeFileSync(path.join(directory, 'a.jpg'), bytes);
  fs.writeFileSync(path.join(directory, 'b.jpg'), bytes);
  fs.writeFileSync(path.join(directory, 'c.jpg'), bytes.with(-1, 0));
  return directory;
}

describe('the dev entry point', () => {
  const withApp = setUpEnvironment();

  it('goes from Welcome to Outcome', () =>
    withApp(async app => {
      await app.open();
      await app.tap('Allow photo access');
      await app.tap('Allow all');
      await app.tap('Start scan');
      await app.openReview();
      await app.deleteFiles();

      assert.equal(
        await getLabel(app, /Recovered$/, 'region'),
        '1.82 MB. Recovered',
      );
    }));

  it('keeps results and selections across a reload', () =>
    withApp(async app => {
      await app.openResults();
      await app.tap(/^Select IMG_3318 \(1\)/, 'checkbox');
      await app.restart();
      await app.tap('Open last results');

      assert.equal(
        await getLabel(app, /selected/, 'region'),
        '8 files selected, 1.47 MB',
      );
    }));

  it('finds similar photos after a purchase', () =>
    withApp(async app => {
      await app.openResults();
      await app.tap('Back');
      await app.tap('Start scan');
      await app.tap('Buy for $4.99');
      await app.waitForScreen('Scan options');
      await app.tap('Start scan');

      assert.equal(await getLabel(app, /^Similar/, 'tab'), 'Similar 4');
    }));

  it('hides one group on a double tap of Keep all', () =>
    withApp(async app => {
      await app.openResults();
      await app.tap(/^IMG_4102.jpg: /);
      await app.find('Keep all').dblclick({ delay: 30 });
      await app.restart();

      assert.equal(await getLabel(app, /groups$/, 'group'), '5 groups');
    }));

  it('deletes from a loaded directory in memory only', testContext =>
    withApp(async app => {
      const directory = createPhotoDirectory(testContext);
      await app.open({ access: 'full' });
      await app.page
        .getByLabel(/^Load your own photos/)
        .setInputFiles(directory);
      await app.page.waitForFunction('window.device.launchCount === 2');
      await app.tap('Start scan');
      await app.openReview();
      await app.deleteFiles();

      assert.equal(await getLabel(app, /^\d+ Deleted$/, 'group'), '1 Deleted');
      assert.deepEqual(fs.readdirSync(directory), ['a.jpg', 'b.jpg', 'c.jpg']);
    }, DESKTOP));
});
