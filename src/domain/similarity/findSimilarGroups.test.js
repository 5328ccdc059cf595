import { MediaLibraryError } from '@/domain/MediaLibraryError';
import { ReadTracker } from '@/domain/scan/ReadTracker';
import { CancellationError, Scheduler } from '@/domain/Scheduler';
import { buildFile } from '../../../test/builders';
import { FakeMediaLibrary } from '../../../test/FakeMediaLibrary';
import { buildThumbnail } from '../../../test/thumbnails';
import { findSimilarGroups } from './findSimilarGroups';
import { THUMBNAIL_CONCURRENCY } from './fingerprintAssets';

const STRICTNESS_LEVELS = ['strict', 'normal', 'loose'];

function buildPhotoFile(id, seed, { variation, ...fields } = {}) {
  const thumbnail = buildThumbnail(seed, { variation });
  return buildFile(id, { thumbnail, ...fields });
}

function buildUnrelatedFiles(fileCount) {
  return Array.from({ length: fileCount }, (_, seed) =>
    buildPhotoFile(`photo${seed}`, seed),
  );
}

/** Every run shares one library and one fingerprint cache. */
function createPhase(files) {
  const mediaLibrary = new FakeMediaLibrary({ files });
  const cache = new Map();
  const fingerprints = {
    get: ({ id }) => cache.get(id) ?? null,
    update: ({ id }, fields) => cache.set(id, { ...cache.get(id), ...fields }),
  };
  async function runPhase(options) {
    const readTracker = new ReadTracker(mediaLibrary);
    const groups = await findSimilarGroups({
      assets: files.map(file => file.asset),
      strictness: 'normal',
      mediaLibrary,
      fingerprints,
      readTracker,
      scheduler: new Scheduler(),
      onProgress: () => {},
      ...options,
    });
    const memberIds = groups.map(group => group.members.map(({ id }) => id));
    return { groups, memberIds, readTracker };
  }
  return { mediaLibrary, cache, runPhase };
}

describe('groups', () => {
  it.each(STRICTNESS_LEVELS)(
    'groups the variations of a picture at %s',
    async strictness => {
      const files = [0, 1, 2, 3, 4, 5].map(variation =>
        buildPhotoFile(`${variation}`, 'beach', { variation }),
      );

      const { memberIds } = await createPhase(files).runPhase({ strictness });

      expect(memberIds).toEqual([['0', '1', '2', '3', '4', '5']]);
    },
  );

  it('does not group different pictures', async () => {
    const { runPhase } = createPhase(buildUnrelatedFiles(100));

    const { groups } = await runPhase({ strictness: 'loose' });

    expect(groups).toEqual([]);
  });

  it.each([
    ['strict', '000f', 1],
    ['strict', '001f', 0],
    ['normal', '00ff', 1],
    ['normal', '01ff', 0],
    ['loose', '0fff', 1],
    ['loose', '1fff', 0],
  ])(
    'at %s, dHashes that differ by 0x%s make %i groups',
    async (strictness, difference, groupCount) => {
      const files = [buildPhotoFile('a', 1), buildPhotoFile('b', 1)];
      const { cache, runPhase } = createPhase(files);
      await runPhase();
      cache.get('a').dHash = '0'.repeat(16);
      cache.get('b').dHash = difference.padStart(16, '0');

      const { groups } = await runPhase({ strictness });

      expect(groups).toHaveLength(groupCount);
    },
  );

  it('lists only the members that are document images', async () => {
    const { runPhase } = createPhase([
      buildPhotoFile('a', 1),
      buildPhotoFile('b', 1, { isScreenshot: true }),
      buildPhotoFile('c', 1),
    ]);

    const { groups } = await runPhase();

    expect(groups[0].documentImageIds).toEqual(['b']);
  });

  it('lists every member when the best copy is a document image', async () => {
    const { runPhase } = createPhase([
      buildPhotoFile('a', 1, { isScreenshot: true }),
      buildPhotoFile('b', 1),
    ]);

    const { groups } = await runPhase();

    expect(groups[0].documentImageIds).toEqual(['a', 'b']);
  });
});

describe('fingerprint cache', () => {
  it('groups at another strictness without reading a thumbnail', async () => {
    const files = [buildPhotoFile('a', 1), buildPhotoFile('b', 1)];
    const { mediaLibrary, runPhase } = createPhase(files);
    await runPhase();

    const { memberIds } = await runPhase({ strictness: 'strict' });

    expect(memberIds).toEqual([['a', 'b']]);
    expect(mediaLibrary.thumbnailReadCount).toBe(2);
  });

  it('counts a cache hit as a successful read', async () => {
    const { runPhase } = createPhase(buildUnrelatedFiles(2));
    await runPhase();

    const { readTracker } = await runPhase();

    expect(readTracker.successCount).toBe(2);
  });

  it.each([
    { dHash: 'not hexadecimal!' },
    { dHash: 1234567890123456 },
    { lumaGrid: 'AAAA' },
    { hasDocumentPixels: undefined },
  ])('replaces the malformed cached value %o', async fields => {
    const { cache, runPhase } = createPhase([buildPhotoFile('a', 1)]);
    await runPhase();
    const expectedFingerprint = cache.get('a');
    cache.set('a', { ...expectedFingerprint, ...fields });

    await runPhase();

    expect(cache.get('a')).toEqual(expectedFingerprint);
  });

  it('skips an undecodable file again without reading it', async () => {
    const { mediaLibrary, runPhase } = createPhase([buildFile('a')]);
    await runPhase();

    const { readTracker } = await runPhase();

    expect(readTracker.skippedFilesById.get('a').reason).toBe('undecodable');
    expect(mediaLibrary.thumbnailReadCount).toBe(1);
  });

  it('retries a file whose read timed out', async () => {
    const files = [buildPhotoFile('a', 1), buildPhotoFile('b', 1)];
    const { mediaLibrary, runPhase } = createPhase(files);
    jest
      .spyOn(mediaLibrary, 'readThumbnail')
      .mockRejectedValueOnce(new MediaLibraryError('timeout', 'No response'));

    expect((await runPhase()).memberIds).toEqual([]);
    expect((await runPhase()).memberIds).toEqual([['a', 'b']]);
  });

  it('does not mark a file as undecodable when access was revoked', async () => {
    const { mediaLibrary, cache, runPhase } = createPhase([buildFile('a')]);
    mediaLibrary.readThumbnail = async () => {
      mediaLibrary.permissionStatus = 'denied';
      throw new MediaLibraryError('undecodable', 'The loader failed');
    };

    await expect(runPhase()).rejects.toHaveProperty('code', 'permissionDenied');
    expect(cache.size).toBe(0);
  });
});

describe('thumbnail reads', () => {
  it('skips a thumbnail with missing pixels', async () => {
    const thumbnail = { width: 72, height: 64, data: new Uint8Array(16) };
    const { runPhase } = createPhase([buildFile('a', { thumbnail })]);

    const { readTracker } = await runPhase();

    expect(readTracker.skippedFilesById.get('a').reason).toBe('undecodable');
  });

  it('includes skipped files in the progress', async () => {
    const { runPhase } = createPhase([buildPhotoFile('a', 1), buildFile('b')]);
    const onProgress = jest.fn();

    await runPhase({ onProgress });

    expect(onProgress).toHaveBeenLastCalledWith(
      expect.objectContaining({ processedCount: 2, totalCount: 2 }),
    );
  });

  it('clears the thumbnail cache before and after the reads', async () => {
    const { mediaLibrary, runPhase } = createPhase(buildUnrelatedFiles(3));
    const readCounts = [];
    mediaLibrary.clearThumbnailCache = async () => {
      readCounts.push(mediaLibrary.thumbnailReadCount);
    };

    await runPhase();

    expect(readCounts).toEqual([0, 3]);
  });

  it('stops reading once it is cancelled', async () => {
    const { mediaLibrary, runPhase } = createPhase(buildUnrelatedFiles(40));
    const controller = new AbortController();

    const promise = runPhase({
      scheduler: new Scheduler(controller.signal),
      onProgress: () => controller.abort(),
    });

    await expect(promise).rejects.toThrow(CancellationError);
    expect(mediaLibrary.thumbnailReadCount).toBeLessThanOrEqual(
      2 * THUMBNAIL_CONCURRENCY,
    );
  });
});
