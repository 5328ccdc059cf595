import { sumSizeBytes } from '@/domain/collections';

/**
 * @param {Pick<import('@/domain/model').DuplicateGroup,
 *   'id' | 'scanId' | 'kind' | 'sha256' | 'documentImageIds'>} fields
 * @param {import('@/domain/model').PhotoAsset[]} members In best-copy order.
 * @returns {import('@/domain/model').DuplicateGroup}
 */
export function createGroup(
  { id, scanId, kind, sha256, documentImageIds },
  members,
) {
  return {
    id,
    scanId,
    kind,
    memberIds: members.map(asset => asset.id),
    bestId: members[0].id,
    reclaimableBytes: sumSizeBytes(members) - members[0].sizeBytes,
    sha256,
    documentImageIds,
  };
}
