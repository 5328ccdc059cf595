import { buildBytes } from '../builders';
import { MODIFIED_MS } from '../native/buildPhoto';
import { IMPLEMENTATIONS } from './implementations';
import { addAsset, listAssets } from './listAssets';

describe.each(IMPLEMENTATIONS)('%s listAssets', (_, setUp) => {
  it('returns every field in the units of the data model', async () => {
    const { device, library } = setUp();
    const id = device.addPhoto({
      filename: 'Beach.jpg',
      bytes: buildBytes('beach', 1234),
      createdMs: Date.parse('2025-07-01T10:20:30.456Z'),
      modifiedMs: Date.parse('2025-08-02T11:22:33Z'),
      albums: ['Holiday'],
      isFavorite: true,
    });

    expect(await listAssets(library)).toStrictEqual([
      {
        id,
        uri: expect.stringContaining('://'),
        filename: 'Beach.jpg',
        sizeBytes: 1234,
        width: 4000,
        height: 3000,
        createdAt: '2025-07-01T10:20:30.456Z',
        modifiedAt: '2025-08-02T11:22:33.000Z',
        folder: 'Holiday',
        mimeType: 'image/jpeg',
        isFavorite: true,
        isLivePhoto: false,
        isScreenshot: false,
      },
    ]);
  });

  it('returns no asset for an empty library', async () => {
    expect(await listAssets(setUp().library)).toEqual([]);
  });

  it('reports the listed count as its last progress', async () => {
    const { device, library } = setUp();
    device.addPhoto();
    device.addPhoto();
    const onProgress = jest.fn();

    await listAssets(library, { onProgress });

    expect(onProgress).toHaveBeenLastCalledWith(2);
  });
});

describe.each(IMPLEMENTATIONS)('%s statAssets', (_, setUp) => {
  it('repeats the listed values of an unchanged photo', async () => {
    const { device, library } = setUp();
    const asset = await addAsset({ device, library });

    const stat = (await library.statAssets([asset])).get(asset.id);

    expect(stat.modifiedAt).toBe(asset.modifiedAt);
    expect([asset.sizeBytes, undefined]).toContain(stat.sizeBytes);
  });

  it('reports the new modified time of a changed photo', async () => {
    const { device, library } = setUp();
    const asset = await addAsset({ device, library });
    device.updatePhoto(asset.id, { modifiedMs: MODIFIED_MS + 1000 });

    const stat = (await library.statAssets([asset])).get(asset.id);

    expect(Date.parse(stat.modifiedAt)).toBe(MODIFIED_MS + 1000);
  });

  it('reports a photo that became a favorite', async () => {
    const { device, library } = setUp();
    const asset = await addAsset({ device, library });
    device.updatePhoto(asset.id, { isFavorite: true });

    const stat = (await library.statAssets([asset])).get(asset.id);

    expect([asset.isFavorite, stat.isFavorite]).toEqual([false, true]);
  });

  it('has entries only for the requested photos that exist', async () => {
    const { device, library } = setUp();
    const existingAsset = await addAsset({ device, library });
    const removedAsset = await addAsset({ device, library });
    device.addPhoto();
    device.removePhoto(removedAsset.id);

    const stats = await library.statAssets([existingAsset, removedAsset]);

    expect([...stats.keys()]).toEqual([existingAsset.id]);
  });
});
