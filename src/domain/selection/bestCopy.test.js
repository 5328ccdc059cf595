import { buildAsset } from '../../../test/builders';
import { compareBestFirst, getBestCopyReason } from './bestCopy';

const EARLIER_TIME = '2020-01-01T00:00:00.000Z';

describe.each([
  [
    'more pixels over an earlier date',
    buildAsset('b'),
    buildAsset('a', { width: 100, createdAt: EARLIER_TIME }),
    'mostPixels',
  ],
  [
    'an earlier date over a smaller id',
    buildAsset('b', { createdAt: EARLIER_TIME }),
    buildAsset('a'),
    'oldest',
  ],
  [
    'a known date over an unknown one',
    buildAsset('b'),
    buildAsset('a', { createdAt: null }),
    null,
  ],
  ['the numerically smaller id', buildAsset('9'), buildAsset('10'), null],
  [
    'the alphabetically smaller id',
    buildAsset('A/L0'),
    buildAsset('B/L0'),
    null,
  ],
])('preferring %s', (_, best, other, expectedReason) => {
  it('sorts the best copy first', () => {
    expect(compareBestFirst(best, other)).toBeLessThan(0);
    expect(compareBestFirst(other, best)).toBeGreaterThan(0);
  });

  it(`gives the reason ${expectedReason}`, () => {
    expect(getBestCopyReason(best, other)).toBe(expectedReason);
  });
});
