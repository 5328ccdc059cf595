import { FingerprintRepository } from './FingerprintRepository';
import { migrateRecords } from './migrations';
import { RecordStorage } from './RecordStorage';
import { removeStaleRecords } from './removeStaleRecords';
import { ResultsRepository } from './ResultsRepository';
import {
  deletionAttemptSchema,
  entitlementSchema,
  hiddenGroupsSchema,
  scanHistorySchema,
  settingsSchema,
} from './schemas';
import { SelectionRepository } from './SelectionRepository';

/**
 * Migrates the stored data and returns a repository for each kind of record.
 *
 * @param {import('@/services/interfaces').KeyValueStorage} storage
 * @param {{ onWriteError: () => void, onCorruptRecord: () => void }} listeners
 */
export function createRepositories(storage, listeners) {
  const records = new RecordStorage(storage, listeners);
  migrateRecords(records);
  const results = new ResultsRepository(records);
  return {
    results,
    fingerprints: new FingerprintRepository(records),
    selections: new SelectionRepository(records),
    settings: records.bindRecord('settings', settingsSchema),
    entitlement: records.bindRecord('entitlement', entitlementSchema),
    scanHistory: records.bindRecord('scanHistory', scanHistorySchema),
    hiddenGroups: records.bindRecord('hiddenGroups', hiddenGroupsSchema),
    deletionAttempt: records.bindRecord(
      'deletionAttempt',
      deletionAttemptSchema,
    ),
    removeStaleRecords: options =>
      removeStaleRecords(records, { ...options, header: results.readHeader() }),
  };
}
