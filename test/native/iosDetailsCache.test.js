import { listAssets } from '../contract/listAssets';
import { CREATED_MS, MODIFIED_MS } from './buildPhoto';
import { createIosLibrary, setUpIos } from './setUpDevices';

const PHOTO_COUNT = 600;

/** Lists a library with one photo a minute, then resets the lookup log. */
async function setUpListedLibrary() {
  const { device, library, cacheStorage } = setUpIos();
  const ids = device.addPhotos(PHOTO_COUNT, index => ({
    createdMs: CREATED_MS + index * 60_000,
  }));
  await listAssets(library);
  device.sizeLookupIds = [];
  return { device, library, cacheStorage, ids };
}

describe('the iOS details cache', () => {
  it('serves an unchanged library after a restart without a size lookup', async () => {
    const { device, library, cacheStorage } = setUpIos();
    device.addPhoto({ isLivePhoto: true, originalFilename: 'Beach.heic' });
    device.addPhoto({ createdMs: null, modifiedMs: null });
    const expectedAssets = await listAssets(library);
    device.sizeLookupIds = [];

    const assets = await listAssets(createIosLibrary(cacheStorage));

    expect(assets).toStrictEqual(expectedAssets);
    expect(device.sizeLookupIds).toEqual([]);
  });

  it('looks up only changed and new photos', async () => {
    const { device, library, ids } = await setUpListedLibrary();
    device.updatePhoto(ids[10], { modifiedMs: MODIFIED_MS + 1 });
    const newId = device.addPhoto({ createdMs: CREATED_MS + 500.5 * 60_000 });
    const undatedId = device.addPhoto({ createdMs: null });

    await listAssets(library);

    expect(device.sizeLookupIds).toEqual([ids[10], newId, undatedId]);
  });

  it('looks up an unknown size again', async () => {
    const { device, library } = setUpIos();
    const id = device.addPhoto({ originalSizeBytes: null });
    await listAssets(library);
    device.updatePhoto(id, { originalSizeBytes: 777 });

    expect(await listAssets(library)).toMatchObject([{ sizeBytes: 777 }]);
  });

  it('replaces a corrupt entry', async () => {
    const { device, library, cacheStorage, ids } = await setUpListedLibrary();
    cacheStorage.set(ids[3], '{"sizeBy');

    await listAssets(library);

    expect(device.sizeLookupIds).toEqual([ids[3]]);
  });

  it('does not stop a listing on a full disk', async () => {
    const { device, library, cacheStorage } = setUpIos();
    device.addPhoto();
    cacheStorage.isFull = true;

    expect(await listAssets(library)).toMatchObject([{ sizeBytes: 1000 }]);
  });

  it('drops the entry of a deleted photo', async () => {
    const { device, library, cacheStorage, ids } = await setUpListedLibrary();
    device.removePhoto(ids[0]);

    await listAssets(library);

    expect(cacheStorage.getAllKeys().sort()).toEqual(ids.slice(1).sort());
  });

  it('keeps the entries of invisible photos under partial access', async () => {
    const { device, library, cacheStorage, ids } = await setUpListedLibrary();
    device.setPermission('partial', [ids[0]]);

    await listAssets(library);

    expect(cacheStorage.getAllKeys()).toHaveLength(PHOTO_COUNT);
  });

  it('keeps every entry when a listing is aborted', async () => {
    const { library, cacheStorage } = await setUpListedLibrary();
    const controller = new AbortController();
    controller.abort();

    await listAssets(library, { signal: controller.signal });

    expect(cacheStorage.getAllKeys()).toHaveLength(PHOTO_COUNT);
  });
});
