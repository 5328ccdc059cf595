const SCHEMA_VERSION_KEY = 'schemaVersion';

/**
 * The function at index `n` upgrades stored data from version `n + 1` to
 * `n + 2`. It must be safe to run twice, because the process can be killed
 * before the version is written.
 *
 * @type {((records: import('./RecordStorage').RecordStorage) => void)[]}
 */
const MIGRATIONS = [];

export const SCHEMA_VERSION = MIGRATIONS.length + 1;

/** Returns null on a new install, and when the version is unreadable. */
function readSchemaVersion(storage) {
  const version = Number(storage.getString(SCHEMA_VERSION_KEY));
  return Number.isInteger(version) && version > 0 ? version : null;
}

/** True when a later release wrote the data, which must then stay untouched. */
export function hasNewerSchema(storage) {
  return (readSchemaVersion(storage) ?? SCHEMA_VERSION) > SCHEMA_VERSION;
}

/** @param {import('./RecordStorage').RecordStorage} records */
export function migrateRecords(records, migrations = MIGRATIONS) {
  const storedVersion = readSchemaVersion(records.storage);
  // The repositories would drop a newer release's records as corrupt.
  if (storedVersion > migrations.length + 1) {
    throw new Error(
      `migrateRecords: stored schema version ${storedVersion} exceeds ${migrations.length + 1}`,
    );
  }
  if (storedVersion === null) {
    records.write(SCHEMA_VERSION_KEY, migrations.length + 1);
    return;
  }
  for (
    let version = storedVersion;
    version <= migrations.length;
    version += 1
  ) {
    migrations[version - 1](records);
    records.write(SCHEMA_VERSION_KEY, version + 1);
  }
}
