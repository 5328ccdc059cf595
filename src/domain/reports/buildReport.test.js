import {
  buildCopies,
  buildFile,
  buildPictureFields,
} from '../../../test/builders';
import {
  createScannedStores,
  findGroup,
  restartStores,
  reviewAndDelete,
  SIMILARITY_OPTIONS,
} from '../../../test/createTestStores';
import { sumShares } from './buildReport';

function createApp() {
  return createScannedStores({
    files: [
      ...buildCopies('a', 3, buildPictureFields('lake', 1000)),
      buildFile('large', buildPictureFields('lake', 4000)),
      ...buildCopies('b', 2, {
        sizeBytes: 300,
        folder: 'Download',
        createdAt: null,
      }),
      // Still December 31 in the test time zone.
      buildFile('old', {
        sizeBytes: 50,
        createdAt: '2017-01-01T02:00:00.000Z',
      }),
    ],
    scanOptions: SIMILARITY_OPTIONS,
  });
}

it('splits the total by kind and counts no byte twice', async () => {
  const { report } = (await createApp()).results;

  expect(report.totalBytes).toBe(7650);
  expect(report.bytesByKind).toEqual({
    identical: 2300,
    similar: 1000,
    other: 4350,
  });
});

it('lists the folders, largest first, with their recoverable share', async () => {
  const { report } = (await createApp()).results;

  expect(report.folders).toEqual([
    { folder: 'Camera', totalBytes: 7050, recoverableBytes: 3000 },
    { folder: 'Download', totalBytes: 600, recoverableBytes: 300 },
  ]);
});

it('adds the months and the undated photos up to the total', async () => {
  const { years, undated } = (await createApp()).results.report;

  expect(sumShares([...years.flatMap(year => year.months), undated])).toEqual({
    totalBytes: 7650,
    recoverableBytes: 3300,
  });
});

it('assigns a photo to its month in local time', async () => {
  const { years } = (await createApp()).results.report;

  expect(years.map(({ year }) => year)).toEqual([2016, 2026]);
  expect(years[0].months[11].totalBytes).toBe(50);
});

it('follows a deletion in every part, also after a restart', async () => {
  const app = await createApp();

  await reviewAndDelete(app);

  const { report } = app.results;
  const expectedShare = { totalBytes: 5350, recoverableBytes: 1000 };
  expect(report.bytesByKind).toEqual({
    identical: 0,
    similar: 1000,
    other: 4350,
  });
  expect(sumShares(report.folders)).toEqual(expectedShare);
  expect(sumShares([...report.years, report.undated])).toEqual(expectedShare);
  expect((await restartStores(app)).results.report).toEqual(report);
});

it('does not count a hidden group as recoverable', async () => {
  const app = await createApp();

  app.hiddenGroups.hide(findGroup(app, 'b1'));

  expect(app.results.report.bytesByKind).toEqual({
    identical: 2000,
    similar: 1000,
    other: 4650,
  });
});

it('lists the ten largest groups, largest first', async () => {
  const sizes = [5, 12, 1, 8, 3, 10, 7, 2, 9, 4, 11, 6];
  const app = await createScannedStores({
    files: sizes.flatMap(sizeBytes =>
      buildCopies(`size${sizeBytes}-`, 2, { sizeBytes }),
    ),
  });

  expect(
    app.results.report.largestGroups.map(group => group.reclaimableBytes),
  ).toEqual([12, 11, 10, 9, 8, 7, 6, 5, 4, 3]);
});
