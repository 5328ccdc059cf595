import { buildBytes } from '../builders';
import { addAsset } from '../contract/listAssets';
import { buildJpeg } from './buildJpeg';
import { MODIFIED_MS } from './buildPhoto';
import { createNativeError } from './createNativeError';
import { setUpAndroid } from './setUpDevices';

const UNREADABLE = { code: 'unreadable' };

async function setUpAsset(photoFields) {
  const { device, library } = setUpAndroid();
  const asset = await addAsset(
    { device, library },
    { thumbnailJpeg: buildJpeg(), ...photoFields },
  );
  const getStat = async () => (await library.statAssets([asset])).get(asset.id);
  return { device, library, asset, getStat };
}

describe('statAssets on Android', () => {
  it('has no entry for a row without a file', async () => {
    const { getStat } = await setUpAsset({ hasNoFile: true });

    expect(await getStat()).toBeUndefined();
  });

  it.each([-86_400_000, 2000])(
    'keeps the listed time when the file time differs by %d ms',
    async differenceMs => {
      const { asset, getStat } = await setUpAsset({
        fileModifiedMs: MODIFIED_MS + differenceMs,
      });

      expect((await getStat()).modifiedAt).toBe(asset.modifiedAt);
    },
  );

  it('reports a write that MediaStore has not indexed', async () => {
    const { device, asset, getStat } = await setUpAsset({ rowSizeBytes: 1000 });
    device.updatePhoto(asset.id, {
      bytes: buildBytes('edit', 500),
      fileModifiedMs: Date.parse('2026-05-05T00:00:00Z'),
    });

    expect(await getStat()).toMatchObject({
      sizeBytes: 500,
      modifiedAt: '2026-05-05T00:00:00.000Z',
    });
  });

  it('rejects on a file error other than ENOENT', async () => {
    const { device, getStat } = await setUpAsset();
    jest.spyOn(device, 'stat').mockRejectedValue(createNativeError('RNFS'));

    await expect(getStat()).rejects.toMatchObject(UNREADABLE);
  });
});

describe('reading on Android', () => {
  it.each(['hashAsset', 'readBytes', 'readThumbnail'])(
    'rejects %s when the row states another size',
    async methodName => {
      const { library, asset } = await setUpAsset({ rowSizeBytes: 999 });

      await expect(library[methodName](asset, 0, 10)).rejects.toMatchObject(
        UNREADABLE,
      );
    },
  );

  it('still reads bytes when hashing by path is refused', async () => {
    const { library, asset } = await setUpAsset({ isPathBlocked: true });

    await expect(library.hashAsset(asset)).rejects.toMatchObject(UNREADABLE);
    expect(await library.readBytes(asset, 0, 10)).toHaveLength(10);
  });

  it('rejects an offset beyond 32 bits', async () => {
    const { library, asset } = await setUpAsset({ bytes: { length: 2 ** 32 } });

    await expect(library.readBytes(asset, 2 ** 31, 10)).rejects.toThrow(
      'offset 2147483648 exceeds',
    );
  });
});

describe('readThumbnail on Android', () => {
  it('leaves no file and no native object behind', async () => {
    const { device, library, asset } = await setUpAsset();

    await library.readThumbnail(asset);

    expect(device.images.savedPaths.size).toBe(0);
    expect(device.images.unreleasedObjects.size).toBe(0);
  });

  it('rejects an animated image as undecodable, and releases it', async () => {
    const { device, library, asset } = await setUpAsset({ isAnimated: true });

    await expect(library.readThumbnail(asset)).rejects.toMatchObject({
      code: 'undecodable',
    });
    expect(device.images.unreleasedObjects.size).toBe(0);
  });

  it('rejects as unreadable, not as undecodable, on a full disk', async () => {
    const { device, library, asset } = await setUpAsset();
    device.images.isDiskFull = true;

    await expect(library.readThumbnail(asset)).rejects.toMatchObject(
      UNREADABLE,
    );
  });

  it('rejects a file that statAssets would report as changed', async () => {
    const { library, asset } = await setUpAsset({
      fileModifiedMs: MODIFIED_MS + 3000,
    });

    await expect(library.readThumbnail(asset)).rejects.toMatchObject(
      UNREADABLE,
    );
  });
});
