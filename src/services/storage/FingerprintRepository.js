import { fingerprintSchema } from './schemas';

export const FINGERPRINT_PREFIX = 'fingerprint/';

/** The digest cache: one record for each asset. */
export class FingerprintRepository {
  constructor(records) {
    this.records = records;
  }

  /** @returns {import('@/domain/model').FileFingerprint | null} Null when absent or stale. */
  get(asset) {
    const fingerprint = this.records.read(
      FINGERPRINT_PREFIX + asset.id,
      fingerprintSchema,
    );
    const isCurrent =
      fingerprint?.sizeBytes === asset.sizeBytes &&
      fingerprint.modifiedAt === asset.modifiedAt;
    return isCurrent ? fingerprint : null;
  }

  /** Merges `fields` into the asset's current fingerprint. */
  update(asset, fields) {
    const { id, sizeBytes, modifiedAt } = asset;
    // Without a modified time, a later edit of equal size would go unnoticed.
    if (modifiedAt === null) return;
    this.records.write(FINGERPRINT_PREFIX + id, {
      sizeBytes,
      modifiedAt,
      ...this.get(asset),
      ...fields,
    });
  }
}
