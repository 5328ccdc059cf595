import { buildBytes } from '../builders';
import { buildJpeg } from '../native/buildJpeg';
import { IMPLEMENTATIONS } from './implementations';
import { addAsset } from './listAssets';

const SHA256_OF_ABC =
  'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad';

describe.each(IMPLEMENTATIONS)('%s reading', (_, setUp) => {
  it.each(['IMG_0001.jpg', 'Копия #2 (100%) %20.jpg'])(
    'hashes the file %s',
    async filename => {
      const { device, library } = setUp();
      const asset = await addAsset(
        { device, library },
        { filename, bytes: buildBytes('abc', 3) },
      );

      expect(await library.hashAsset(asset)).toBe(SHA256_OF_ABC);
    },
  );

  it.each([
    { offset: 1, length: 3, expected: [128, 255, 3] },
    { offset: 3, length: 10, expected: [3, 4] },
    { offset: 5, length: 10, expected: [] },
    { offset: 9, length: 10, expected: [] },
    { offset: 1, length: 0, expected: [] },
  ])(
    'reads up to $length of 5 bytes at offset $offset',
    async ({ offset, length, expected }) => {
      const { device, library } = setUp();
      const asset = await addAsset(
        { device, library },
        { bytes: Uint8Array.of(0, 128, 255, 3, 4) },
      );

      expect(await library.readBytes(asset, offset, length)).toEqual(
        Uint8Array.from(expected),
      );
    },
  );

  it('returns a thumbnail as RGBA pixels', async () => {
    const { device, library } = setUp();
    const asset = await addAsset(
      { device, library },
      { thumbnailJpeg: buildJpeg(200) },
    );

    const { width, height, data } = await library.readThumbnail(asset);

    expect(data).toHaveLength(width * height * 4);
    expect([...data.slice(0, 4)]).toEqual([200, 200, 200, 255]);
  });

  it('returns the pixels of an edit after clearThumbnailCache', async () => {
    const { device, library } = setUp();
    const asset = await addAsset(
      { device, library },
      { thumbnailJpeg: buildJpeg(200) },
    );
    await library.readThumbnail(asset);
    device.updatePhoto(asset.id, { thumbnailJpeg: buildJpeg(40) });

    await library.clearThumbnailCache();

    expect((await library.readThumbnail(asset)).data[0]).toBe(40);
  });

  it('rejects the thumbnail of a corrupt file as undecodable', async () => {
    const { device, library } = setUp();
    const asset = await addAsset({ device, library }, { thumbnailJpeg: null });

    await expect(library.readThumbnail(asset)).rejects.toMatchObject({
      name: 'MediaLibraryError',
      code: 'undecodable',
    });
  });

  it.each(['hashAsset', 'readBytes', 'readThumbnail'])(
    'rejects %s of a removed photo as notFound',
    async methodName => {
      const { device, library } = setUp();
      const asset = await addAsset({ device, library });
      device.removePhoto(asset.id);

      await expect(library[methodName](asset, 0, 10)).rejects.toMatchObject({
        name: 'MediaLibraryError',
        code: 'notFound',
      });
    },
  );
});
