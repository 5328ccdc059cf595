import { createHash } from 'node:crypto';
import { MediaLibraryError } from '@/domain/MediaLibraryError';
import { CancellationError, Scheduler } from '@/domain/Scheduler';
import { buildAsset, buildFile } from '../../../test/builders';
import { FakeMediaLibrary } from '../../../test/FakeMediaLibrary';
import { CHUNK_BYTES, computeDigest } from './checksum';

function createContext(file, { nativeErrorCode, signal } = {}) {
  const mediaLibrary = new FakeMediaLibrary({ files: [file] });
  jest.spyOn(mediaLibrary, 'readBytes');
  jest.spyOn(mediaLibrary, 'hashAsset');
  if (nativeErrorCode) {
    mediaLibrary.hashAsset.mockRejectedValue(
      new MediaLibraryError(nativeErrorCode, 'hashAsset failed'),
    );
  }
  return {
    mediaLibrary,
    fingerprints: { update: jest.fn() },
    scheduler: new Scheduler(signal),
    onBytesHashed: jest.fn(),
  };
}

it('hashes a file of 200 MB natively', async () => {
  const context = createContext(buildFile('a'));

  await computeDigest(
    buildAsset('a', { sizeBytes: 200_000_000 }),
    'sha256',
    context,
  );

  expect(context.mediaLibrary.hashAsset).toHaveBeenCalledTimes(1);
  expect(context.mediaLibrary.readBytes).not.toHaveBeenCalled();
});

it('reads a file over 200 MB in 4 MB chunks until it is cancelled', async () => {
  const controller = new AbortController();
  const file = buildFile('a', { sizeBytes: 200_000_001 });
  const context = createContext(file, { signal: controller.signal });
  context.onBytesHashed.mockImplementation(() => controller.abort());

  await expect(computeDigest(file.asset, 'sha256', context)).rejects.toThrow(
    CancellationError,
  );

  expect(context.mediaLibrary.bytesRead).toBe(4 * 1024 * 1024);
  expect(context.onBytesHashed.mock.calls).toEqual([[32 * 1024]]);
});

it.each([1000, CHUNK_BYTES, CHUNK_BYTES + 1])(
  'computes the SHA-256 of %i bytes in chunks when the native hash cannot',
  async sizeBytes => {
    const file = buildFile('a', { sizeBytes });
    file.bytes[sizeBytes - 1] = 7;
    const context = createContext(file, { nativeErrorCode: 'unreadable' });

    const digest = await computeDigest(file.asset, 'sha256', context);

    expect(digest).toBe(createHash('sha256').update(file.bytes).digest('hex'));
  },
);

it('rejects a short read and caches no digest', async () => {
  const context = createContext(buildFile('a', { sizeBytes: 999 }), {
    nativeErrorCode: 'unreadable',
  });

  await expect(
    computeDigest(buildAsset('a'), 'sha256', context),
  ).rejects.toMatchObject({ code: 'unreadable' });

  expect(context.fingerprints.update).not.toHaveBeenCalled();
});

it('does not read a cloud-only file in chunks', async () => {
  const file = buildFile('a');
  const context = createContext(file, { nativeErrorCode: 'cloudOnly' });

  await expect(
    computeDigest(file.asset, 'sha256', context),
  ).rejects.toMatchObject({ code: 'cloudOnly' });

  expect(context.mediaLibrary.readBytes).not.toHaveBeenCalled();
});
