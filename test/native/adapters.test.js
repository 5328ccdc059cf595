import { ADAPTERS } from '../contract/implementations';
import { addAsset, listAssets, listIds } from '../contract/listAssets';
import { CREATED_MS, MODIFIED_MS } from './buildPhoto';
import { createNativeError } from './createNativeError';

function getMinuteSpacedTimes(index) {
  return {
    createdMs: CREATED_MS + index * 60_000,
    modifiedMs: MODIFIED_MS + index * 60_000,
  };
}

describe.each(ADAPTERS)('%s', (_, setUp) => {
  it('lists no video', async () => {
    const { device, library } = setUp();
    const photoId = device.addPhoto();
    device.addPhoto({ mediaType: 'video' });

    expect(await listIds(library)).toEqual([photoId]);
  });

  it('lists 100,000 photos without a native call per photo', async () => {
    const { device, library } = setUp();
    device.addPhotos(100_000, getMinuteSpacedTimes);

    const assets = await listAssets(library);

    expect(assets.filter(asset => asset.sizeBytes > 0)).toHaveLength(100_000);
    expect(device.nativeCallCount).toBeLessThan(500);
  });

  it.each([
    ['in one second', {}],
    ['without times', { createdMs: null, modifiedMs: null }],
  ])('lists and stats 3,000 photos %s', async (description, fields) => {
    const { device, library } = setUp();
    device.addPhotos(3000, () => fields);

    const assets = await listAssets(library);

    expect(assets.filter(asset => asset.sizeBytes > 0)).toHaveLength(3000);
    expect((await library.statAssets(assets)).size).toBe(3000);
  });

  it('gives null for unknown times, in the listing and in the stat', async () => {
    const { device, library } = setUp();
    const asset = await addAsset(
      { device, library },
      { createdMs: null, modifiedMs: null },
    );

    const stat = (await library.statAssets([asset])).get(asset.id);

    expect(asset).toMatchObject({ createdAt: null, modifiedAt: null });
    expect(stat.modifiedAt).toBeNull();
  });

  it('makes no native call once the listing is aborted', async () => {
    const { device, library } = setUp();
    device.addPhotos(5000, getMinuteSpacedTimes);
    const controller = new AbortController();
    let callCountAtAbort;
    const onProgress = listedCount => {
      if (listedCount > 0) {
        controller.abort();
        callCountAtAbort ??= device.nativeCallCount;
      }
    };

    await listAssets(library, { signal: controller.signal, onProgress });

    expect(device.nativeCallCount).toBe(callCountAtAbort);
  });

  it('misses no stat when another app deletes photos between pages', async () => {
    const { device, library } = setUp();
    const ids = device.addPhotos(2500, getMinuteSpacedTimes);
    const assets = await listAssets(library);
    jest.spyOn(device, 'exeForMetadata').mockImplementationOnce(query => {
      const rows = device.exeForMetadata(query);
      ids.slice(0, 10).forEach(id => device.removePhoto(id));
      return rows;
    });

    const stats = await library.statAssets(assets);

    expect(ids.slice(10).filter(id => !stats.has(id))).toEqual([]);
  });

  it('has no stat for a photo in the trash', async () => {
    const { device, library } = setUp();
    const asset = await addAsset({ device, library });
    device.updatePhoto(asset.id, { isTrashed: true });

    expect(await library.statAssets([asset])).toEqual(new Map());
  });

  it('rejects statAssets when the query fails', async () => {
    const { device, library } = setUp();
    const asset = await addAsset({ device, library });
    jest
      .spyOn(device, 'exeForMetadata')
      .mockRejectedValue(createNativeError('ERR_UNEXPECTED'));

    await expect(library.statAssets([asset])).rejects.toMatchObject({
      code: 'unreadable',
    });
  });

  it('rejects a short read before the end of the file', async () => {
    const { device, library } = setUp();
    const asset = await addAsset({ device, library });
    jest.spyOn(device, 'read').mockReturnValue(new Uint8Array(10));

    await expect(library.readBytes(asset, 0, 100)).rejects.toThrow(
      'read 10 of 100 bytes',
    );
  });
});
