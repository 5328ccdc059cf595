import { buildCopies, buildFile } from '../../test/builders';
import { createTestStores, getMemberIds } from '../../test/createTestStores';

function createApp(options) {
  return createTestStores({
    files: [
      ...buildCopies('large', 2, { sizeBytes: 2000 }),
      buildFile('small', { sizeBytes: 1999 }),
      buildFile('download', {
        content: 'large',
        sizeBytes: 2000,
        folder: 'Download',
      }),
    ],
    isPremium: true,
    ...options,
  });
}

it('scans exactly the photos that the live count announces', async () => {
  const app = await createApp();
  await app.scanOptions.open();
  app.scanOptions.toggleFolder('Camera');
  app.scanOptions.update({ minSizeText: '0.002' });

  await app.scan.start(app.scanOptions.options);

  expect(app.scanOptions.matchCount).toBe(2);
  expect(app.scan.run.filesScanned).toBe(2);
  expect(getMemberIds(app)).toEqual([['large1', 'large2']]);
});

it('lists each folder with its count, and a ticked folder that is gone', async () => {
  const { scanOptions } = await createApp();
  scanOptions.toggleFolder('Removed');

  await scanOptions.open();

  expect(scanOptions.folders).toMatchObject([
    { folder: 'Camera', fileCount: 3 },
    { folder: 'Download', fileCount: 1 },
    { folder: 'Removed', fileCount: 0 },
  ]);
});

it('allows Start before the counts arrive', async () => {
  const { scanOptions } = await createApp();

  const openPromise = scanOptions.open();

  expect(scanOptions.matchCount).toBeNull();
  expect(scanOptions.canStart).toBe(true);
  await openPromise;
});

it.each([
  ['the form is invalid', 'abc'],
  ['no photo matches', '99'],
])('disables Start when %s', async (_, minSizeText) => {
  const { scanOptions } = await createApp();
  await scanOptions.open();

  scanOptions.update({ minSizeText });

  expect(scanOptions.canStart).toBe(false);
});

it('reports a failed listing', async () => {
  const { scanOptions } = await createApp({ permissionStatus: 'denied' });

  await scanOptions.open();

  expect(scanOptions.listingState).toBe('failed');
});

it('opens with the strictness from Settings', async () => {
  const { scanOptions, settings } = await createApp();
  scanOptions.update({ strictness: 'loose' });
  settings.update({ defaultStrictness: 'strict' });

  await scanOptions.open();

  expect(scanOptions.options.strictness).toBe('strict');
});

it('removes every limit on Reset', async () => {
  const { scanOptions } = await createApp();
  scanOptions.update({
    maxSizeText: '2',
    from: '2026-01-01',
    folders: ['Camera'],
  });

  scanOptions.reset();

  expect(scanOptions.options.filter).toBeNull();
});
