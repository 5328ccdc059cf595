import path from 'node:path';
import sharp from 'sharp';
import { decodeThumbnail } from '../../../bench/support/decodeThumbnail';
import { BURST_EDITS, COPY_EDITS } from '../../../bench/support/imageEdits';
import {
  assignDates,
  editSamples,
  loadSamples,
  openImage,
  prepareSimilarityPhase,
} from '../../../bench/support/samples';
import { buildAsset } from '../../../test/builders';
import { computeVisualFingerprint } from './visualFingerprint';

// dev/photos also holds variants of these.
const ORIGINAL_IDS = [
  'autumn-hillside.jpg',
  'dandelions-at-sunset.jpg',
  'espresso-cup.jpg',
  'fig-in-red-bowl.jpg',
  'forest-stream.jpg',
  'hilltop-sunset.jpg',
  'mountain-trail.jpg',
  'paint-brushes.jpg',
  'tabby-cat-face.jpg',
  'two-dogs-at-door.jpg',
  'wine-cellar-table.jpg',
];

// How a camera stores an upright picture under each EXIF orientation.
const ORIENTATIONS = [
  { orientation: 1, degrees: 0, isMirrored: false },
  { orientation: 2, degrees: 0, isMirrored: true },
  { orientation: 3, degrees: 180, isMirrored: false },
  { orientation: 4, degrees: 180, isMirrored: true },
  { orientation: 5, degrees: 90, isMirrored: true },
  { orientation: 6, degrees: 270, isMirrored: false },
  { orientation: 7, degrees: 270, isMirrored: true },
  { orientation: 8, degrees: 90, isMirrored: false },
];

let photos;

beforeAll(async () => {
  const samples = assignDates(await loadSamples(path.resolve('dev/photos')), 0);
  photos = ORIGINAL_IDS.map(id => samples.find(({ asset }) => asset.id === id));
});

async function getGroupedIds(samples, strictness) {
  const groups = await prepareSimilarityPhase(samples, strictness)();
  return groups.map(group => group.members.map(({ id }) => id).sort()).sort();
}

async function buildOrientedSample({ orientation, degrees, isMirrored }) {
  const rotated = await openImage(photos[0].asset).rotate(degrees).toBuffer();
  const jpeg = await sharp(rotated)
    .flop(isMirrored)
    .withMetadata({ orientation })
    .toBuffer();
  return {
    asset: buildAsset(`${orientation}`),
    fingerprint: computeVisualFingerprint(await decodeThumbnail(jpeg)),
  };
}

it.each([
  'Re-saved, JPEG quality 30',
  'Downscaled to 25%',
  'Brightened by 10%',
  'Shifted by 1%',
  'Rotated by 1°',
])('groups each photo with its own copy: %s', async label => {
  const copies = await editSamples(
    photos,
    COPY_EDITS[label] ?? BURST_EDITS[label],
  );
  const expectedIds = photos.map((photo, index) => [
    photo.asset.id,
    copies[index].asset.id,
  ]);

  expect(await getGroupedIds([...photos, ...copies], 'normal')).toEqual(
    expectedIds,
  );
});

it('does not group different photos', async () => {
  expect(await getGroupedIds(photos, 'loose')).toEqual([]);
});

it('groups the eight EXIF orientations of one photo', async () => {
  const samples = await Promise.all(ORIENTATIONS.map(buildOrientedSample));

  expect(await getGroupedIds(samples, 'strict')).toEqual([
    ['1', '2', '3', '4', '5', '6', '7', '8'],
  ]);
});
