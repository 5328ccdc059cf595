const assert = require('node:assert/strict');
const { describe, it } = require('node:test');
const { setUpEnvironment } = require('./support/setUpEnvironment');

const STEP_COUNT = 12;

/** Drags one finger along each `[startX, endX]` at the height `y`. */
async function dragFingers(app, paths, y) {
  const dispatchTouch = (type, touchPoints) =>
    app.session.send('Input.dispatchTouchEvent', { type, touchPoints });
  for (let step = 0; step <= STEP_COUNT; step += 1) {
    const points = paths.map(([startX, endX], id) => ({
      id,
      x: startX + ((endX - startX) * step) / STEP_COUNT,
      y,
    }));
    await dispatchTouch(step === 0 ? 'touchStart' : 'touchMove', points);
  }
  await dispatchTouch('touchEnd', []);
}

const ZOOM_GESTURES = {
  pinch: app =>
    dragFingers(
      app,
      [
        [170, 60],
        [220, 330],
      ],
      480,
    ),
  'double tap': app => app.page.mouse.dblclick(120, 480),
};

/** Returns the left edge and the width of each full-screen photo in view. */
async function measurePhotos(app) {
  await app.waitForAnimations();
  const boxes = await app.page
    .getByTestId('full-photo')
    .evaluateAll(photos =>
      photos.map(photo => photo.getBoundingClientRect().toJSON()),
    );
  return boxes
    .filter(box => box.left < 100 && box.right > 100)
    .map(({ left, width }) => ({ left, width }));
}

async function openViewer(app, buttonName) {
  await app.openResults({ premium: 'on' });
  await app.tap(/^Similar/, 'tab');
  await app.tap(/^IMG_4871.jpg: 2 similar photos/);
  await app.tap(buttonName);
  return measurePhotos(app);
}

describe('the viewer', () => {
  const withApp = setUpEnvironment();

  it('swipes to the next photo', () =>
    withApp(async app => {
      await openViewer(app, 'View IMG_4871.jpg');
      await dragFingers(app, [[360, 30]], 400);

      assert.equal(
        await app.find(/^Select IMG_4871-edit/, 'checkbox').isChecked(),
        true,
      );
    }));

  for (const [gestureName, performGesture] of Object.entries(ZOOM_GESTURES)) {
    it(`zooms one photo on a ${gestureName}`, () =>
      withApp(async app => {
        const [initialBox] = await openViewer(app, 'View IMG_4871.jpg');
        await performGesture(app);
        const [zoomedBox] = await measurePhotos(app);

        assert.ok(zoomedBox.width > 2 * initialBox.width);
      }));

    it(`zooms both compared photos alike on a ${gestureName}`, () =>
      withApp(async app => {
        const [initialBox] = await openViewer(app, 'Compare');
        await performGesture(app);
        const [upperBox, lowerBox] = await measurePhotos(app);

        assert.ok(upperBox.width > 2 * initialBox.width);
        assert.deepEqual(lowerBox, upperBox);
      }));
  }
});
