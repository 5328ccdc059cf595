import { sumSizeBytes } from '@/domain/collections';

/**
 * @typedef {object} OutcomeItem
 * @property {import('@/domain/model').PhotoAsset} asset
 * @property {string} thumbnailUri The kept copy's, when the file is gone.
 * @property {import('@/domain/model').DeletionResult['status'] | 'unknown'} status
 * @property {import('@/domain/model').DeletionReason | null} reason
 */

/**
 * @typedef {object} Outcome
 * @property {OutcomeItem[]} items Those that need attention come first.
 * @property {Object<string, number>} counts By status.
 * @property {number} deletedBytes
 * @property {number} keptCopyMissingCount Deleted files whose kept copy vanished.
 * @property {boolean} isSettled False while any status is `unknown`.
 * @property {boolean} isInterrupted
 */

const UNKNOWN_RESULT = { status: 'unknown', reason: null };

/**
 * @param {import('@/domain/model').DeletionAttempt} attempt
 * @param {import('@/domain/results/ScanResults').ScanResults} results As reviewed.
 * @returns {Outcome}
 */
export function buildOutcome(attempt, results) {
  const resultsByAssetId = new Map(
    attempt.results.map(result => [result.assetId, result]),
  );
  const itemsByStatus = {
    unknown: [],
    failed: [],
    missing: [],
    declined: [],
    deleted: [],
  };
  for (const assetId of attempt.requestedIds) {
    const { status, reason } = resultsByAssetId.get(assetId) ?? UNKNOWN_RESULT;
    const keptId = attempt.keptIdByGroupId[results.getOwningGroup(assetId).id];
    const isGone = status === 'deleted' || status === 'missing';
    const thumbnailUri = results.getAsset(
      isGone && keptId ? keptId : assetId,
    ).uri;
    itemsByStatus[status].push({
      asset: results.getAsset(assetId),
      thumbnailUri,
      status,
      reason,
    });
  }

  const items = Object.values(itemsByStatus).flat();
  const keptCopyMissingItems = items.filter(
    item => item.reason === 'keptCopyMissing',
  );
  return {
    items: keptCopyMissingItems.concat(
      items.filter(item => item.reason !== 'keptCopyMissing'),
    ),
    counts: Object.fromEntries(
      Object.entries(itemsByStatus).map(([status, { length }]) => [
        status,
        length,
      ]),
    ),
    deletedBytes: sumSizeBytes(itemsByStatus.deleted.map(item => item.asset)),
    keptCopyMissingCount: keptCopyMissingItems.length,
    isSettled: itemsByStatus.unknown.length === 0,
    isInterrupted: items.some(item => item.reason === 'interrupted'),
  };
}
