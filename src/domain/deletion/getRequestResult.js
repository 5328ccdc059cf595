export const ALREADY_GONE = { status: 'missing', reason: 'alreadyGone' };
export const NOT_VISIBLE = { status: 'missing', reason: 'notVisible' };

/** @param {import('./inspectGroups').Inspection} inspection */
function isAbsent({ state }) {
  return state === 'missing' || state === 'invisible';
}

/**
 * Decides the result of a file that the system was not allowed to delete: the
 * user declined, or the attempt stopped before the file's batch.
 *
 * @param {boolean} isDeclined
 * @param {import('./inspectGroups').Inspection} [inspection] The latest, if any.
 * @returns {Omit<import('@/domain/model').DeletionResult, 'assetId'>}
 */
export function getUnconfirmedResult(isDeclined, inspection) {
  if (inspection?.state === 'missing') return ALREADY_GONE;
  return isDeclined
    ? { status: 'declined', reason: null }
    : { status: 'failed', reason: 'interrupted' };
}

/**
 * Decides what happened to a file that was sent to the system. The system
 * reports nothing per file, so the state of the library decides.
 *
 * @param {import('@/domain/model').DeletionRequest['response']} response
 * @param {import('./inspectGroups').Inspection} inspection The file, afterwards.
 * @param {import('./inspectGroups').Inspection} keptInspection Its kept copy.
 * @returns {Omit<import('@/domain/model').DeletionResult, 'assetId'>}
 */
export function getRequestResult(response, inspection, keptInspection) {
  if (response === 'declined') return getUnconfirmedResult(true, inspection);
  if (!isAbsent(inspection)) {
    return {
      status: 'failed',
      reason: response === null ? 'interrupted' : 'notRemoved',
    };
  }
  if (inspection.state === 'invisible' && response !== 'confirmed') {
    return NOT_VISIBLE;
  }
  return {
    status: 'deleted',
    reason: isAbsent(keptInspection) ? 'keptCopyMissing' : null,
  };
}
