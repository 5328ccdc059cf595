import { FakeStorage } from '../../../test/FakeStorage';
import { migrateRecords } from './migrations';
import { RecordStorage } from './RecordStorage';

function createRecords(values) {
  return new RecordStorage(new FakeStorage(Object.entries(values)), {
    onWriteError() {},
    onCorruptRecord() {},
  });
}

it('marks a new install with the current version and migrates nothing', () => {
  const records = createRecords({});
  const migration = jest.fn();

  migrateRecords(records, [migration]);

  expect(records.storage.getString('schemaVersion')).toBe('2');
  expect(migration).not.toHaveBeenCalled();
});

it('runs the migrations after the stored version, in order', () => {
  const records = createRecords({ schemaVersion: '2' });
  const targetVersions = [];

  migrateRecords(
    records,
    [2, 3, 4].map(version => () => targetVersions.push(version)),
  );

  expect(targetVersions).toEqual([3, 4]);
  expect(records.storage.getString('schemaVersion')).toBe('4');
});

it('stores the version of each finished migration before the next one starts', () => {
  const records = createRecords({ schemaVersion: '1' });
  const storedVersions = [];
  const migration = () =>
    storedVersions.push(records.storage.getString('schemaVersion'));

  migrateRecords(records, [migration, migration]);

  expect(storedVersions).toEqual(['1', '2']);
});
