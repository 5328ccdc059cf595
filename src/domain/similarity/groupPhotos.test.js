import { Scheduler } from '@/domain/Scheduler';
import { buildAsset } from '../../../test/builders';
import { groupPhotos, MAX_VERIFICATION_COUNT } from './groupPhotos';
import { HammingIndex } from './HammingIndex';

function buildPhoto(id, hexDigits, assetFields) {
  return {
    asset: buildAsset(id, assetFields),
    dHash: hexDigits.padStart(16, '0'),
  };
}

async function getGroupedIds(photos, verifyMatch = () => true) {
  const groups = await groupPhotos({
    photos,
    index: new HammingIndex({ capacity: photos.length, maxDistance: 8 }),
    verifyMatch,
    scheduler: new Scheduler(),
  });
  return groups.map(group => group.map(photo => photo.asset.id));
}

it('orders the members best copy first', async () => {
  const photos = [
    buildPhoto('small', '0', { width: 100 }),
    buildPhoto('large', '0', { width: 300 }),
    buildPhoto('medium', '0', { width: 200 }),
  ];

  expect(await getGroupedIds(photos)).toEqual([['large', 'medium', 'small']]);
});

it('excludes a photo that matches a member but not the best copy', async () => {
  const photos = [
    buildPhoto('a', '0000'),
    buildPhoto('b', '00ff'),
    buildPhoto('c', 'ffff'),
  ];

  expect(await getGroupedIds(photos)).toEqual([['a', 'b']]);
});

describe('a photo within the distance of two best copies', () => {
  const photos = [
    buildPhoto('a', '000'),
    buildPhoto('b', 'fff'),
    buildPhoto('c', '0ff'),
  ];

  it('joins the closer one', async () => {
    expect(await getGroupedIds(photos)).toEqual([['b', 'c']]);
  });

  it('joins the other one when verification rejects the closer', async () => {
    const verifyMatch = bestPhoto => bestPhoto.asset.id !== 'b';

    expect(await getGroupedIds(photos, verifyMatch)).toEqual([['a', 'c']]);
  });
});

it('bounds the verifications among photos with equal hashes', async () => {
  const photos = Array.from({ length: 200 }, (_, index) =>
    buildPhoto(`${index}`, '0'),
  );
  const verifyMatch = jest.fn(() => false);

  await getGroupedIds(photos, verifyMatch);

  expect(verifyMatch.mock.calls.length).toBeLessThanOrEqual(
    photos.length * MAX_VERIFICATION_COUNT,
  );
});
