/** @typedef {import('@/domain/model').DuplicateGroup} DuplicateGroup */

/** What one scan found. Immutable once a store holds it. */
export class ScanResults {
  /** @type {Map<string, DuplicateGroup>} */
  groupsById = new Map();
  /** @type {Map<string, import('@/domain/model').PhotoAsset>} Group members only. */
  assetsById = new Map();
  /** @type {Map<string, DuplicateGroup>} */
  owningGroupsByAssetId = new Map();
  /** @type {import('@/domain/model').SkippedFile[]} */
  skippedFiles = [];
  /** @type {import('@/domain/reports/storageUsage').StorageUsage} */
  usage = { totalBytes: 0, byFolder: [], byMonth: [] };

  addGroup(group, members) {
    this.groupsById.set(group.id, group);
    for (const asset of members) {
      this.assetsById.set(asset.id, asset);
      if (
        group.kind === 'identical' ||
        !this.owningGroupsByAssetId.has(asset.id)
      ) {
        this.owningGroupsByAssetId.set(asset.id, group);
      }
    }
  }

  getGroups() {
    return [...this.groupsById.values()];
  }

  getGroup(groupId) {
    return this.groupsById.get(groupId);
  }

  getAsset(assetId) {
    return this.assetsById.get(assetId);
  }

  getAssets(assetIds) {
    return assetIds.map(assetId => this.assetsById.get(assetId));
  }

  /**
   * Returns the one group in which a file is selectable: its identical group
   * if it has one, else its similar group.
   */
  getOwningGroup(assetId) {
    return this.owningGroupsByAssetId.get(assetId);
  }

  /** True for a member of a similar group that represents an identical group. */
  isLocked(group, assetId) {
    return this.getOwningGroup(assetId) !== group;
  }

  /** Returns the ids of every file that a member stands for, best first. */
  getCopyIds(group, assetId) {
    return this.isLocked(group, assetId)
      ? this.getOwningGroup(assetId).memberIds
      : [assetId];
  }

  /** Returns the member ids, with each locked member expanded to its copies. */
  getAllCopyIds(group) {
    return group.kind === 'identical'
      ? group.memberIds
      : group.memberIds.flatMap(assetId => this.getCopyIds(group, assetId));
  }
}
