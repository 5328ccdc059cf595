import { buildBytes } from '../builders';
import { addAsset, listAssets, listIds } from '../contract/listAssets';
import { createScannedStores, getMemberIds } from '../createTestStores';
import { buildJpeg } from './buildJpeg';
import { createNativeError } from './createNativeError';
import { setUpIos } from './setUpDevices';

describe('reading on iOS', () => {
  it.each(['hashAsset', 'readBytes', 'readThumbnail'])(
    'rejects %s of an iCloud-only photo as cloudOnly',
    async methodName => {
      const { device, library } = setUpIos();
      const asset = await addAsset(
        { device, library },
        { isCloudOnly: true, thumbnailJpeg: buildJpeg() },
      );

      await expect(library[methodName](asset, 0, 10)).rejects.toMatchObject({
        code: 'cloudOnly',
      });
    },
  );

  it('rejects a local photo without a file URL as unreadable', async () => {
    const { device, library } = setUpIos();
    const asset = await addAsset({ device, library });
    jest
      .spyOn(device, 'getUri')
      .mockRejectedValue(createNativeError('ERR_FAILED_TO_EXTRACT_URI'));

    await expect(library.hashAsset(asset)).rejects.toMatchObject({
      code: 'unreadable',
    });
  });

  it.each([
    ['an empty file', { bytes: new Uint8Array(0) }],
    ['the rendition of a RAW original', { filename: 'DSC_1.ARW' }],
  ])('does not hash %s', async (_, fields) => {
    const { device, library } = setUpIos();
    const asset = await addAsset(
      { device, library },
      { originalSizeBytes: 5000, ...fields },
    );

    await expect(library.hashAsset(asset)).rejects.toMatchObject({
      code: 'unreadable',
    });
  });
});

describe('an edited photo on iOS', () => {
  const EDITED_PHOTO = {
    bytes: buildBytes('edit', 700),
    originalSizeBytes: 1000,
  };

  it.each([
    ['is identical to its duplicate', EDITED_PHOTO, 1],
    ['is not identical to its unedited original', {}, 0],
    [
      'is not identical to an equal rendition of another original',
      { ...EDITED_PHOTO, originalSizeBytes: 1001 },
      0,
    ],
  ])('%s', async (_, otherPhoto, expectedGroupCount) => {
    const { device, library } = setUpIos();
    device.addPhoto(EDITED_PHOTO);
    device.addPhoto(otherPhoto);

    const app = await createScannedStores({ mediaLibrary: library });

    expect(getMemberIds(app)).toHaveLength(expectedGroupCount);
  });
});

describe('deletion on iOS', () => {
  it('passes bare identifiers to the legacy API', async () => {
    const { device, library } = setUpIos();
    const asset = await addAsset({ device, library });
    const deleteAssetsAsync = jest.spyOn(device, 'deleteAssetsAsync');

    await library.deleteAssets([asset]);

    expect(asset.id).toBe('ph://ASSET-1/L0/001');
    expect(deleteAssetsAsync).toHaveBeenCalledWith(['ASSET-1/L0/001']);
  });

  it('deletes 2,001 photos after one dialog', async () => {
    const { device, library } = setUpIos();
    device.addPhotos(2001);

    await library.deleteAssets(await listAssets(library));

    expect(await listIds(library)).toEqual([]);
    expect(device.deletionDialogCount).toBe(1);
  });

  it('recognizes a decline in another language', async () => {
    const { device, library } = setUpIos();
    const asset = await addAsset({ device, library });
    const message =
      "Couldn't remove assets: Der Vorgang konnte nicht abgeschlossen werden. (PHPhotosErrorDomain-Fehler 3072.)";
    jest
      .spyOn(device, 'deleteAssetsAsync')
      .mockRejectedValue(createNativeError('ERR_REMOVE_ASSETS', message));

    expect(await library.deleteAssets([asset])).toBe('declined');
  });
});
