import { buildAsset } from '../../../test/builders';
import { createFilterPredicate } from './scanFilter';

const NO_LIMITS = {
  minBytes: null,
  maxBytes: null,
  from: null,
  to: null,
  folders: [],
};

function matchesFilter(limits, assetFields) {
  return createFilterPredicate({ ...NO_LIMITS, ...limits })(
    buildAsset('a', assetFields),
  );
}

it.each([
  [1999, false],
  [2000, true],
  [3000, true],
  [3001, false],
  [null, false],
])('matches sizeBytes %p against 2000 to 3000: %p', (sizeBytes, expected) => {
  expect(matchesFilter({ minBytes: 2000, maxBytes: 3000 }, { sizeBytes })).toBe(
    expected,
  );
});

// In the test time zone, New York, March 8 has 23 hours and November 1 has 25.
it.each([
  ['2026-03-08', '2026-03-08T04:59:59.999Z', false],
  ['2026-03-08', '2026-03-08T05:00:00.000Z', true],
  ['2026-03-08', '2026-03-09T03:59:59.999Z', true],
  ['2026-03-08', '2026-03-09T04:00:00.000Z', false],
  ['2026-11-01', '2026-11-01T03:59:59.999Z', false],
  ['2026-11-01', '2026-11-01T04:00:00.000Z', true],
  ['2026-11-01', '2026-11-02T04:59:59.999Z', true],
  ['2026-11-01', '2026-11-02T05:00:00.000Z', false],
  ['2026-11-01', null, false],
])('matches the local day %s against %s: %p', (day, createdAt, expected) => {
  expect(matchesFilter({ from: day, to: day }, { createdAt })).toBe(expected);
});

it.each([
  ['Camera', true],
  ['', true],
  ['Camera Roll', false],
])('matches the folder %p by its whole name: %p', (folder, expected) => {
  expect(matchesFilter({ folders: ['Camera', ''] }, { folder })).toBe(expected);
});

it('passes an unknown date and size when neither is limited', () => {
  expect(
    matchesFilter(
      { folders: ['Camera'] },
      { createdAt: null, sizeBytes: null },
    ),
  ).toBe(true);
});
