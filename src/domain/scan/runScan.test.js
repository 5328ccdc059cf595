import {
  buildAsset,
  buildBytes,
  buildCopies,
  buildFile,
  buildPictureFields,
} from '../../../test/builders';
import {
  createScannedStores,
  createTestStores,
  getMemberIds,
  restartStores,
  SIMILARITY_OPTIONS,
} from '../../../test/createTestStores';

function getSkipReasons(app) {
  return Object.fromEntries(
    app.results.data.skippedFiles.map(file => [file.assetId, file.reason]),
  );
}

describe('grouping', () => {
  it('groups byte-identical files and not a resized copy', async () => {
    const resized = buildFile('resized', { content: 'a', sizeBytes: 500 });
    const app = await createScannedStores({
      files: [resized, ...buildCopies('a', 3).reverse()],
    });

    expect(app.results.data.getGroups()).toMatchObject([
      {
        kind: 'identical',
        memberIds: ['a1', 'a2', 'a3'],
        bestId: 'a1',
        reclaimableBytes: 2000,
      },
    ]);
  });

  it('does not group a photo that the listing returns twice', async () => {
    const file = buildFile('a');
    const app = await createTestStores({ files: [file] });
    app.mediaLibrary.listAssets = async () => [file.asset, { ...file.asset }];

    await app.scan.start();

    expect(getMemberIds(app)).toEqual([]);
    expect(app.scan.run.filesScanned).toBe(1);
  });

  it('does not group files that differ in the last byte', async () => {
    const files = buildCopies('a', 2);
    files[1].bytes[999] = 1;

    expect(getMemberIds(await createScannedStores({ files }))).toEqual([]);
  });

  it('scans only the granted photos under partial access', async () => {
    const app = await createTestStores({
      files: buildCopies('a', 3),
      permissionStatus: 'partial',
    });
    app.mediaLibrary.grantedIds = new Set(['a2', 'a3']);

    await app.scan.start();

    expect(getMemberIds(app)).toEqual([['a2', 'a3']]);
    expect(app.scan.run).toMatchObject({
      accessScope: 'partial',
      filesScanned: 2,
    });
  });
});

describe('skipped files', () => {
  it.each([
    ['empty', { sizeBytes: 0 }],
    ['unknownSize', { sizeBytes: null }],
    ['unreadable', { readErrorCode: 'unreadable' }],
    ['cloudOnly', { readErrorCode: 'cloudOnly' }],
  ])('skips files with the reason %s and completes', async (reason, fields) => {
    const app = await createScannedStores({
      files: [...buildCopies('a', 2), ...buildCopies('b', 2, fields)],
    });

    expect(getSkipReasons(app)).toEqual({ b1: reason, b2: reason });
    expect(getMemberIds(app)).toEqual([['a1', 'a2']]);
    expect(app.scan.run).toMatchObject({
      state: 'completed',
      filesScanned: 4,
      filesSkipped: 2,
    });
  });

  it('counts once a file that two phases skip', async () => {
    const app = await createScannedStores({
      files: [
        buildFile('a', buildPictureFields('lake', 1000)),
        buildFile('b', { readErrorCode: 'cloudOnly' }),
      ],
      scanOptions: SIMILARITY_OPTIONS,
    });

    expect(getSkipReasons(app)).toEqual({ b: 'cloudOnly' });
    expect(app.scan.run.filesSkipped).toBe(1);
  });
});

describe('reads', () => {
  it('never opens a file with a unique size', async () => {
    const app = await createScannedStores({
      files: [...buildCopies('a', 2), buildFile('unique', { sizeBytes: 777 })],
    });

    expect(app.mediaLibrary.bytesRead).toBe(2000);
  });

  it('reads no bytes and no thumbnails on an unchanged rescan', async () => {
    const app = await restartStores(
      await createScannedStores({
        files: [
          ...buildCopies('a', 2, buildPictureFields('lake', 900)),
          buildFile('undecodable'),
        ],
        scanOptions: SIMILARITY_OPTIONS,
      }),
    );
    const noReads = { bytesRead: 0, thumbnailReadCount: 0 };
    Object.assign(app.mediaLibrary, noReads);

    await app.scan.start({ ...SIMILARITY_OPTIONS, strictness: 'loose' });

    expect(app.mediaLibrary).toMatchObject(noReads);
    expect(app.scanHistory.completedCount).toBe(2);
  });

  it('hashes again a file whose content changed but not its size', async () => {
    const app = await createScannedStores({
      files: buildCopies('a', 3),
      isPremium: true,
    });
    app.mediaLibrary.writeFile('a2', buildBytes('edited'));

    await app.scan.start();

    expect(getMemberIds(app)).toEqual([['a1', 'a3']]);
  });

  it('does not trust a cached digest without a modified time', async () => {
    const files = buildCopies('a', 2, { modifiedAt: null });
    const app = await createScannedStores({ files, isPremium: true });
    files[1].bytes[500] = 1;

    await app.scan.start();

    expect(getMemberIds(app)).toEqual([]);
  });
});

describe('files over 8 MB', () => {
  const sizeBytes = 8_000_002;

  it('reads under 1% of 500 different RAW files of one size', async () => {
    // Each file is a shifted view of one buffer whose middle is a counter.
    const buffer = new Uint8Array(sizeBytes + 1000);
    const counter = Uint16Array.from({ length: 500 }, (_, index) => index + 1);
    buffer.set(new Uint8Array(counter.buffer), sizeBytes / 2);
    const files = Array.from({ length: 500 }, (_, index) => ({
      asset: buildAsset(`raw${index}`, { sizeBytes }),
      bytes: buffer.subarray(index * 2, index * 2 + sizeBytes),
    }));

    const app = await createScannedStores({ files });

    expect(app.scan.run).toMatchObject({ filesScanned: 500, filesSkipped: 0 });
    expect(app.mediaLibrary.bytesRead).toBeLessThan((500 * sizeBytes) / 100);
  });

  it('lets the whole file decide between equal samples', async () => {
    const files = buildCopies('a', 3, { sizeBytes });
    files[1].bytes[sizeBytes - 1] = 1;

    const app = await createScannedStores({ files });

    expect(getMemberIds(app)).toEqual([['a1', 'a3']]);
  });
});
