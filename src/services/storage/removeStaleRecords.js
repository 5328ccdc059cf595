import { FINGERPRINT_PREFIX } from './FingerprintRepository';
import { RESULTS_PREFIX } from './ResultsRepository';
import { SELECTION_PREFIX } from './SelectionRepository';

/**
 * Removes the pages and selections of earlier and interrupted scans, and the
 * fingerprints of photos that no longer exist.
 *
 * @param {import('./RecordStorage').RecordStorage} records
 * @param {object} options
 * @param {import('./ResultsRepository').ResultsHeader | null} options.header As stored.
 * @param {(assetId: string) => boolean} options.isAssetRemoved
 * @param {import('@/domain/Scheduler').Scheduler} options.scheduler
 */
export function removeStaleRecords(
  records,
  { header, isAssetRemoved, scheduler },
) {
  const resultsPrefix = `${RESULTS_PREFIX}${header?.revision}/`;
  const selectionPrefix = `${SELECTION_PREFIX}${header?.scan.id}/`;
  const isStale = key => {
    if (key.startsWith(FINGERPRINT_PREFIX))
      return isAssetRemoved(key.slice(FINGERPRINT_PREFIX.length));
    if (key.startsWith(SELECTION_PREFIX))
      return !key.startsWith(selectionPrefix);
    return key.startsWith(RESULTS_PREFIX) && !key.startsWith(resultsPrefix);
  };
  return scheduler.forEach(records.storage.getAllKeys(), key => {
    if (isStale(key)) records.remove(key);
  });
}
