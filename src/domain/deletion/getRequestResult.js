/** @param {import('./inspectGroups').Inspection} inspection */
function isAbsent({ state }) {
  return state === 'missing' || state === 'invisible';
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
  if (response === 'declined') {
    return inspection.state === 'missing'
      ? { status: 'missing', reason: 'alreadyGone' }
      : { status: 'declined', reason: null };
  }
  if (!isAbsent(inspection)) {
    return {
      status: 'failed',
      reason: response === null ? 'interrupted' : 'notRemoved',
    };
  }
  if (inspection.state === 'invisible' && response !== 'confirmed') {
    return { status: 'missing', reason: 'notVisible' };
  }
  return {
    status: 'deleted',
    reason: isAbsent(keptInspection) ? 'keptCopyMissing' : null,
  };
}
