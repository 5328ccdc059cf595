import * as fc from 'fast-check';
import { addAsset, listAssets } from '../contract/listAssets';
import { MODIFIED_MS } from './buildPhoto';
import { setUpIos } from './setUpDevices';

describe('listing on iOS', () => {
  it('finds the size of every photo, whatever its creation time', async () => {
    // Around whole seconds, around 1970 and null.
    const creationTime = fc.option(
      fc
        .tuple(
          fc.integer({ min: -3, max: 8 }),
          fc.constantFrom(-0.4, 0, 0.4, 1, 500),
        )
        .map(([seconds, offsetMs]) => seconds * 1000 + offsetMs),
    );
    const additionsByScan = fc.array(fc.array(creationTime), { minLength: 1 });

    await fc.assert(
      fc.asyncProperty(additionsByScan, async additions => {
        const { device, library } = setUpIos();
        for (const times of additions) {
          times.forEach(createdMs => device.addPhoto({ createdMs }));
          const sizes = (await listAssets(library)).map(
            asset => asset.sizeBytes,
          );
          expect(sizes).toEqual(Array(device.photosById.size).fill(1000));
        }
      }),
    );
  });

  it('lists and stats the same time for a fraction of a millisecond', async () => {
    const { device, library } = setUpIos();
    const asset = await addAsset(
      { device, library },
      { modifiedMs: MODIFIED_MS + 123.7 },
    );

    const stats = await library.statAssets([asset]);

    expect(stats.get(asset.id).modifiedAt).toBe(asset.modifiedAt);
  });

  it('gives null for an unknown size', async () => {
    const asset = await addAsset(setUpIos(), { originalSizeBytes: null });

    expect(asset.sizeBytes).toBeNull();
  });

  it.each(['isLivePhoto', 'isScreenshot'])(
    'derives %s from the subtypes',
    async field => {
      const asset = await addAsset(setUpIos(), { [field]: true });

      expect(asset[field]).toBe(true);
    },
  );

  it.each([
    ['Beach.jpg', 'Beach.jpg'],
    [null, 'IMG_0042.JPG'],
  ])(
    'names a photo whose original filename is %s',
    async (originalFilename, expected) => {
      const asset = await addAsset(setUpIos(), {
        filename: 'IMG_0042.JPG',
        originalFilename,
      });

      expect(asset.filename).toBe(expected);
    },
  );

  it.each([
    ['IMG_1.HEIC', 'image/heic'],
    ['scan.v2.png', 'image/png'],
    ['IMG_2.DNG', 'image/x-adobe-dng'],
    ['untitled', 'application/octet-stream'],
  ])('derives the MIME type of %s', async (filename, expected) => {
    expect((await addAsset(setUpIos(), { filename })).mimeType).toBe(expected);
  });

  it.each([
    ['Family', { albums: ['Family', 'Holiday'], isScreenshot: true }],
    ['Holiday', { albums: [null, 'Holiday'] }],
    ['Screenshots', { isScreenshot: true }],
    ['Camera', {}],
  ])('gives the folder %s for %j', async (expected, fields) => {
    expect((await addAsset(setUpIos(), fields)).folder).toBe(expected);
  });

  it('labels every photo of an album with several pages', async () => {
    const { device, library } = setUpIos();
    device.addPhotos(2001, () => ({ albums: ['Holiday'] }));

    const folders = (await listAssets(library)).map(asset => asset.folder);

    expect(new Set(folders)).toEqual(new Set(['Holiday']));
  });

  it('reports progress while it fetches the sizes of one second', async () => {
    const { device, library } = setUpIos();
    device.addPhotos(3000);
    const onProgress = jest.fn();

    await listAssets(library, { onProgress });

    expect([...new Set(onProgress.mock.calls.flat())]).toEqual([
      0, 1000, 2000, 3000,
    ]);
  });
});
