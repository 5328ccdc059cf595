import { appendToMap } from '@/domain/collections';
import { compareBestFirst } from '@/domain/selection/bestCopy';
import { parseDHash } from './dHash';
import { sortInSlices } from './sortInSlices';

/** @typedef {import('./FingerprintedPhoto').FingerprintedPhoto} Photo */

// Screenshots of one app have nearly equal hashes. Without these limits each
// would be verified against all the others.
const MAX_MATCH_COUNT = 64;
export const MAX_VERIFICATION_COUNT = 8;

function findClosestVerifiedPhoto(photo, matches, verifyMatch) {
  return matches
    .sort((first, second) => first.distance - second.distance)
    .slice(0, MAX_VERIFICATION_COUNT)
    .find(match => verifyMatch(match.value, photo))?.value;
}

/**
 * Takes the photos in best-copy order. Each joins the closest group whose best
 * copy it matches, or becomes a best copy. Only best copies are indexed, so
 * groups never merge transitively.
 *
 * @param {object} options
 * @param {Photo[]} options.photos
 * @param {import('./HammingIndex').HammingIndex<Photo>} options.index Empty.
 * @param {(bestPhoto: Photo, photo: Photo) => boolean} options.verifyMatch
 * @param {import('@/domain/Scheduler').Scheduler} options.scheduler
 * @returns {Promise<Photo[][]>} Groups of at least two, in best-copy order.
 */
export async function groupPhotos({ photos, index, verifyMatch, scheduler }) {
  const sortedPhotos = await sortInSlices(
    photos,
    (first, second) => compareBestFirst(first.asset, second.asset),
    scheduler,
  );
  const copiesByBestPhoto = new Map();
  for (const photo of sortedPhotos) {
    if (scheduler.isYieldDue()) await scheduler.checkpoint();
    const hash = parseDHash(photo.dHash);
    const matches = index.findMatches(hash, MAX_MATCH_COUNT);
    const bestPhoto = findClosestVerifiedPhoto(photo, matches, verifyMatch);
    if (bestPhoto) {
      appendToMap(copiesByBestPhoto, bestPhoto, photo);
    } else {
      index.addEntry(hash, photo);
    }
  }
  const groups = [];
  await scheduler.forEach(copiesByBestPhoto, ([bestPhoto, copies]) => {
    groups.push([bestPhoto, ...copies]);
  });
  return groups;
}
