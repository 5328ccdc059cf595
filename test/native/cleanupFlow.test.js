import { buildBytes } from '../builders';
import { ADAPTERS } from '../contract/implementations';
import { listIds } from '../contract/listAssets';
import {
  createScannedStores,
  getOutcomeStatuses,
  reviewAndDelete,
} from '../createTestStores';
import { CREATED_MS, MODIFIED_MS } from './buildPhoto';
import { setUpAndroid } from './setUpDevices';

async function scanDuplicatePair({ device, library }, keptFields, copyFields) {
  const keptId = device.addPhoto(keptFields);
  const copyId = device.addPhoto({
    createdMs: CREATED_MS + 60_000,
    ...copyFields,
  });
  const app = await createScannedStores({ mediaLibrary: library });
  return { app, device, library, keptId, copyId };
}

describe.each(ADAPTERS)('the stores on %s', (_, setUp) => {
  it('delete the copy and keep the original', async () => {
    const { app, library, keptId, copyId } = await scanDuplicatePair(setUp());

    await reviewAndDelete(app);

    expect(getOutcomeStatuses(app)).toEqual({ [copyId]: 'deleted' });
    expect(await listIds(library)).toEqual([keptId]);
  });

  it('report a declined dialog', async () => {
    const { app, device, copyId } = await scanDuplicatePair(setUp());
    device.deletionResponse = 'declined';

    await reviewAndDelete(app);

    expect(getOutcomeStatuses(app)).toEqual({ [copyId]: 'declined' });
  });

  it('keep the copy when the original is in the trash', async () => {
    const { app, device, library, keptId, copyId } =
      await scanDuplicatePair(setUp());
    device.updatePhoto(keptId, { isTrashed: true });

    await reviewAndDelete(app);

    expect(await listIds(library)).toEqual([copyId]);
  });
});

describe('the stores on a stale MediaStore', () => {
  it('delete nothing when the original was overwritten at the same size', async () => {
    const { app, device, keptId } = await scanDuplicatePair(setUpAndroid());
    device.updatePhoto(keptId, {
      bytes: buildBytes('other'),
      fileModifiedMs: MODIFIED_MS + 60_000,
    });

    await reviewAndDelete(app);

    expect(device.deletionDialogCount).toBe(0);
  });

  it('delete the copy when only the time of a row lags', async () => {
    const { app, copyId } = await scanDuplicatePair(setUpAndroid(), {
      fileModifiedMs: MODIFIED_MS + 60_000,
    });

    await reviewAndDelete(app);

    expect(getOutcomeStatuses(app)).toEqual({ [copyId]: 'deleted' });
  });

  it('delete nothing when two rows spell the path of one file', async () => {
    const { app, device } = await scanDuplicatePair(
      setUpAndroid(),
      { path: '/storage/emulated/0/DCIM/Caf\u00e9.jpg' },
      { path: '/storage/emulated/0/dcim/Cafe\u0301.JPG' },
    );

    await reviewAndDelete(app);

    expect(device.deletionDialogCount).toBe(0);
  });
});
