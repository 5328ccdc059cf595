import { addAsset, listAssets, listIds } from '../contract/listAssets';
import { createNativeError } from './createNativeError';
import { setUpAndroid } from './setUpDevices';

describe('listing on Android', () => {
  it('lists an asset once when two pages hold it', async () => {
    const { device, library } = setUpAndroid();
    const ids = device.addPhotos(2100);
    device.addPhoto({ width: 0, hasNoFile: true });

    expect(await listIds(library)).toEqual(ids.sort());
  });

  it('reports progress after every page', async () => {
    const { device, library } = setUpAndroid();
    device.addPhotos(4500);
    const onProgress = jest.fn();

    await listAssets(library, { onProgress });

    expect(onProgress.mock.calls.flat()).toEqual([0, 2000, 4000, 4500]);
  });

  it('rejects a page without edges', async () => {
    const { device, library } = setUpAndroid();
    jest.spyOn(device, 'getPhotos').mockReturnValue({});

    await expect(listAssets(library)).rejects.toThrow('no edges at offset 0');
  });

  it('rejects a SecurityException as permissionDenied', async () => {
    const { device, library } = setUpAndroid();
    jest
      .spyOn(device, 'getPhotos')
      .mockRejectedValue(createNativeError('E_UNABLE_TO_LOAD_PERMISSION'));

    await expect(listAssets(library)).rejects.toMatchObject({
      code: 'permissionDenied',
    });
  });

  it('gives an empty folder for a null album', async () => {
    expect((await addAsset(setUpAndroid(), { albums: [] })).folder).toBe('');
  });

  it('gives 0 for dimensions of -1', async () => {
    const asset = await addAsset(setUpAndroid(), { width: -1, height: -1 });

    expect(asset).toMatchObject({ width: 0, height: 0 });
  });

  it.each([
    ['Screenshots', '2026-03-03.png', true],
    ['Download', 'Screenshot_20260303.png', true],
    ['Camera', 'sunscreen.jpg', false],
  ])('derives isScreenshot of %s/%s', async (album, filename, expected) => {
    const asset = await addAsset(setUpAndroid(), { albums: [album], filename });

    expect(asset.isScreenshot).toBe(expected);
  });
});

describe('deletion on Android', () => {
  it('deletes 2,000 photos in one request', async () => {
    const { device, library } = setUpAndroid();
    device.addPhotos(2000);

    await library.deleteAssets(await listAssets(library));

    expect(await listIds(library)).toEqual([]);
  });

  it('rejects 2,001 photos before it calls the system', async () => {
    const { device, library } = setUpAndroid();
    device.addPhotos(2001);

    await expect(
      library.deleteAssets(await listAssets(library)),
    ).rejects.toThrow('exceeds maxBatchSize 2000');
  });

  it('treats ERR_PERMISSION as a failure, not as a decline', async () => {
    const { device, library } = setUpAndroid();
    const asset = await addAsset({ device, library });
    jest
      .spyOn(device, 'deleteAssets')
      .mockRejectedValue(createNativeError('ERR_PERMISSION'));

    await expect(library.deleteAssets([asset])).rejects.toThrow(
      'ERR_PERMISSION',
    );
  });

  it('accepts a request after one whose promise was lost', async () => {
    const { device, library } = setUpAndroid();
    const asset = await addAsset({ device, library });
    jest
      .spyOn(device, 'deleteAssets')
      .mockReturnValueOnce(new Promise(() => {}));
    library.deleteAssets([asset]);

    expect(await library.deleteAssets([asset])).toBe('confirmed');
  });
});
