import * as fc from 'fast-check';
import { MediaLibraryError } from '@/domain/MediaLibraryError';
import { buildAsset } from '../builders';
import {
  createTestStores,
  getMemberIds,
  interceptLibraryCall,
} from '../createTestStores';
import { CoverageCounter, getPropertyOptions } from './propertyOptions';

// Two byte values and short files make equal sizes and equal contents common.
const fileArbitrary = fc.record({
  bytes: fc.uint8Array({ max: 1, maxLength: 4 }),
  isNativeHashFailing: fc.boolean(),
  listingCount: fc.constantFrom(1, 1, 2),
});

const listingArbitrary = fc
  .array(fileArbitrary, { minLength: 1, maxLength: 24, size: 'max' })
  .chain(files => {
    const listing = files.flatMap((file, index) =>
      Array(file.listingCount).fill({
        ...file,
        asset: buildAsset(String(index), { sizeBytes: file.bytes.length }),
      }),
    );
    return fc.shuffledSubarray(listing, { minLength: listing.length });
  });

function groupByteByByte(files) {
  const getEqualIds = ({ bytes }) =>
    files
      .filter(other => Buffer.compare(bytes, other.bytes) === 0)
      .map(other => Number(other.asset.id))
      .sort((first, second) => first - second);
  const groups = files
    .filter(file => file.bytes.length > 0)
    .map(getEqualIds)
    .filter(ids => ids.length > 1);
  return [...new Set(groups.map(String))].sort();
}

async function scanListing(listing) {
  const app = await createTestStores({ files: listing });
  app.mediaLibrary.listAssets = async () => listing.map(file => file.asset);
  interceptLibraryCall(app, 'hashAsset', ({ id }) => {
    if (app.mediaLibrary.files.get(id).isNativeHashFailing) {
      throw new MediaLibraryError('unreadable', `Asset ${id} has no path`);
    }
  });
  await app.scan.start();
  return getMemberIds(app).map(String).sort();
}

it('finds the groups of a byte-by-byte comparison, in any listing order', async () => {
  const coverage = new CoverageCounter();

  await fc.assert(
    fc.asyncProperty(listingArbitrary, async listing => {
      const files = [...new Set(listing)];
      const expectedGroups = groupByteByByte(files);
      coverage.record('noGroup', expectedGroups.length === 0);
      coverage.record('severalGroups', expectedGroups.length > 1);
      coverage.record('repeatedId', files.length < listing.length);

      expect(await scanListing(listing)).toEqual(expectedGroups);
    }),
    getPropertyOptions(200),
  );

  expect(
    coverage.findUncovered(['noGroup', 'severalGroups', 'repeatedId'], 20),
  ).toEqual([]);
});
