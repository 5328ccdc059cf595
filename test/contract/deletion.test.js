import { MediaLibraryError } from '@/domain/MediaLibraryError';
import { IMPLEMENTATIONS } from './implementations';
import { addAsset, listIds } from './listAssets';

describe.each(IMPLEMENTATIONS)('%s deleteAssets', (_, setUp) => {
  it('deletes exactly the given photos after one dialog', async () => {
    const { device, library } = setUp();
    const keptId = device.addPhoto();
    const copies = [
      await addAsset({ device, library }),
      await addAsset({ device, library }),
    ];

    expect(await library.deleteAssets(copies)).toBe('confirmed');
    expect(await listIds(library)).toEqual([keptId]);
    expect(device.deletionDialogCount).toBe(1);
  });

  it('leaves no stat for a deleted photo', async () => {
    const { device, library } = setUp();
    const asset = await addAsset({ device, library });

    await library.deleteAssets([asset]);

    expect(await library.statAssets([asset])).toEqual(new Map());
  });

  it('resolves declined when the user declines', async () => {
    const { device, library } = setUp();
    const asset = await addAsset({ device, library });
    device.deletionResponse = 'declined';

    expect(await library.deleteAssets([asset])).toBe('declined');
    expect(await listIds(library)).toEqual([asset.id]);
  });

  it('rejects when the system fails', async () => {
    const { device, library } = setUp();
    const asset = await addAsset({ device, library });
    device.deletionResponse = 'failed';

    await expect(library.deleteAssets([asset])).rejects.toThrow(
      MediaLibraryError,
    );
  });
});
