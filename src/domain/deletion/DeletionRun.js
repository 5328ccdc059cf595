import { splitIntoChunks } from '@/domain/collections';
import { filterPlan } from './deletionPlan';
import { getRequestResult, getUnconfirmedResult } from './getRequestResult';
import { inspectGroups } from './inspectGroups';
import { getDeletableAssets, verifyPlan } from './verifyPlan';

/** Carries one `DeletionAttempt` from the last check to a result for each file. */
export class DeletionRun {
  /** @type {Map<string, import('./inspectGroups').Inspection>} The latest of each file. */
  inspections = new Map();

  /**
   * @param {import('@/domain/model').DeletionAttempt} attempt Updated in place.
   * @param {object} context What `inspectGroups` needs, and:
   * @param {import('./SystemDialog').SystemDialog} context.dialog
   * @param {(attempt: object) => void} context.saveAttempt
   */
  constructor(attempt, context) {
    this.attempt = attempt;
    this.context = context;
  }

  /**
   * Checks `plan` against the library and records a result for each rejected
   * file.
   *
   * @param {import('./deletionPlan').PlanEntry[]} plan
   * @param {Set<string>} approvedIds The files that Review showed as deletable.
   * @returns {Promise<import('@/domain/model').PhotoAsset[]>} The files to send.
   */
  async verify(plan, approvedIds) {
    await this.inspect(plan.map(entry => entry.group));
    const entries = verifyPlan(
      plan,
      this.inspections,
      this.context.dialog.inFlightIds,
    );
    for (const { group, keptAsset, rejections } of entries) {
      if (keptAsset) this.attempt.keptIdByGroupId[group.id] = keptAsset.id;
      rejections.forEach(rejection => this.attempt.results.push(rejection));
    }
    const assets = getDeletableAssets(entries);
    assets
      .filter(asset => !approvedIds.has(asset.id))
      .forEach(asset =>
        this.recordResult(asset.id, { status: 'failed', reason: 'unverified' }),
      );
    return assets.filter(asset => approvedIds.has(asset.id));
  }

  /**
   * Sends just-verified `assets` of `plan`, one system dialog for each batch.
   * Stops at the first batch that is not confirmed, and leaves the last request
   * open for `settle`.
   */
  async send(plan, assets, onBatchStart) {
    const { maxBatchSize } = this.context.mediaLibrary.deletionPolicy;
    for (const [batchIndex, batch] of splitIntoChunks(
      assets,
      maxBatchSize,
    ).entries()) {
      const batchAssets =
        batchIndex === 0 ? batch : await this.verifyLaterBatch(plan, batch);
      if (batchAssets.length === 0) continue;

      const request = {
        assetIds: batchAssets.map(asset => asset.id),
        response: null,
      };
      this.attempt.openRequest = request;
      this.context.saveAttempt(this.attempt);
      onBatchStart(batchIndex);
      request.response = await this.context.dialog.request(batchAssets);
      this.context.saveAttempt(this.attempt);
      if (request.response !== 'confirmed') return;
    }
  }

  /**
   * Gives every file that has no result one. It can be called again after an
   * error, and after a restart.
   *
   * @throws {MediaLibraryError} When the library cannot show what happened.
   */
  async settle() {
    const isDeclined = this.attempt.openRequest?.response === 'declined';
    try {
      await this.settleOpenRequest();
      // On a full phone, a later batch can be sent without a saved record.
      await this.inspectOwningGroups(this.getUnsettledIds());
    } catch (error) {
      // A decline deletes nothing, so it needs no proof from the library.
      if (!isDeclined) throw error;
      this.attempt.openRequest = null;
    }
    for (const assetId of this.getUnsettledIds()) {
      this.recordResult(
        assetId,
        getUnconfirmedResult(isDeclined, this.inspections.get(assetId)),
      );
    }
  }

  /** @private */
  getUnsettledIds() {
    const { requestedIds, results } = this.attempt;
    const settledIds = new Set(results.map(result => result.assetId));
    return requestedIds.filter(assetId => !settledIds.has(assetId));
  }

  /** @private The library can change while an earlier dialog is open. */
  async verifyLaterBatch(plan, batch) {
    await this.settleOpenRequest();
    const batchIds = new Set(batch.map(asset => asset.id));
    return this.verify(
      filterPlan(plan, asset => batchIds.has(asset.id)),
      batchIds,
    );
  }

  /** @private */
  async settleOpenRequest() {
    const { openRequest, keptIdByGroupId } = this.attempt;
    if (!openRequest) return;
    const { results } = this.context;
    await this.inspectOwningGroups(openRequest.assetIds);
    for (const assetId of openRequest.assetIds) {
      const keptId = keptIdByGroupId[results.getOwningGroup(assetId).id];
      this.recordResult(
        assetId,
        getRequestResult(
          openRequest.response,
          this.inspections.get(assetId),
          this.inspections.get(keptId),
        ),
      );
    }
    this.attempt.openRequest = null;
  }

  /** @private */
  async inspectOwningGroups(assetIds) {
    if (assetIds.length === 0) return;
    const { results } = this.context;
    const groups = assetIds.map(assetId => results.getOwningGroup(assetId));
    await this.inspect([...new Set(groups)]);
  }

  /** @private */
  async inspect(groups) {
    const inspections = await inspectGroups(groups, this.context);
    inspections.forEach((inspection, assetId) =>
      this.inspections.set(assetId, inspection),
    );
  }

  /** @private */
  recordResult(assetId, { status, reason }) {
    this.attempt.results.push({ assetId, status, reason });
  }
}
