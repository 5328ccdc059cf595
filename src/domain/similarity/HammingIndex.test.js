import * as fc from 'fast-check';
import { parseDHash } from './dHash';
import { HammingIndex } from './HammingIndex';

const toHash = bits => parseDHash(bits.toString(16).padStart(16, '0'));

function flipBits(bits, bitIndexes) {
  return bitIndexes.reduce((result, bit) => result ^ (1n << BigInt(bit)), bits);
}

it.each([4, 8, 12])(
  'finds exactly the hashes within distance %i',
  maxDistance => {
    const queries = fc.bigInt({ min: 0n, max: 0xffffffffffffffffn });
    const differences = fc.uniqueArray(fc.nat(63), {
      maxLength: maxDistance + 2,
      size: 'max',
    });

    fc.assert(
      fc.property(
        queries,
        fc.array(differences, { minLength: 20 }),
        (query, entries) => {
          const index = new HammingIndex({
            capacity: entries.length,
            maxDistance,
          });
          entries.forEach((bitIndexes, value) =>
            index.addEntry(toHash(flipBits(query, bitIndexes)), value),
          );
          const expectedMatches = entries
            .map((bitIndexes, value) => ({
              value,
              distance: bitIndexes.length,
            }))
            .filter(match => match.distance <= maxDistance);

          const matches = index.findMatches(toHash(query), Infinity);

          expect(
            matches.sort((first, second) => first.value - second.value),
          ).toEqual(expectedMatches);
        },
      ),
      { seed: 1 },
    );
  },
);

it('returns the newest entries of a bucket that exceeds maxMatchCount', () => {
  const index = new HammingIndex({ capacity: 10, maxDistance: 8 });
  for (let value = 0; value < 10; value++) index.addEntry(toHash(7n), value);

  const matches = index.findMatches(toHash(7n), 3);

  expect(matches.map(match => match.value)).toEqual([9, 8, 7]);
});
