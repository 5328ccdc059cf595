function buildGroupRows({ group, keptAsset, deletableAssets, rejections }) {
  const createRow = (type, assetId, reason) => ({
    key: `${group.id}:${assetId}`,
    type,
    groupId: group.id,
    assetId,
    reason,
    isLast: false,
  });
  const rows = [
    keptAsset ? createRow('kept', keptAsset.id) : createRow('blocked'),
    ...deletableAssets.map(asset => createRow('deletable', asset.id)),
    ...rejections.map(({ assetId, reason }) =>
      createRow('rejected', assetId, reason),
    ),
  ];
  rows[rows.length - 1].isLast = true;
  return rows;
}

/**
 * Flattens a verified plan into list rows, so that one large group is
 * virtualized too. Similar photos come first. In each section, so do the groups
 * with a file that will not be deleted.
 *
 * @param {import('@/domain/deletion/verifyPlan').VerifiedEntry[]} entries
 * @param {import('@/domain/deletion/deletionPlan').PlanExclusions} exclusions
 */
export function buildReviewRows(entries, { isSimilarExcluded }) {
  return ['similar', 'identical'].flatMap(kind => {
    const sectionEntries = entries.filter(entry => entry.group.kind === kind);
    const isExcluded = kind === 'similar' && isSimilarExcluded;
    if (sectionEntries.length === 0 && !isExcluded) return [];
    return [
      { key: kind, type: 'section', kind },
      ...sectionEntries
        .filter(entry => entry.rejections.length > 0)
        .flatMap(buildGroupRows),
      ...sectionEntries
        .filter(entry => entry.rejections.length === 0)
        .flatMap(buildGroupRows),
    ];
  });
}
