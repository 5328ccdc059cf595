import { CancellationError, Scheduler } from '@/domain/Scheduler';
import { createRandom } from '../../../test/thumbnails';
import { sortInSlices } from './sortInSlices';

const ITEMS = Object.freeze(Array.from({ length: 5000 }, createRandom(1)));

it('gives the order of the native stable sort', async () => {
  const compareFirstDigit = (first, second) =>
    Math.floor(first * 10) - Math.floor(second * 10);

  const sorted = await sortInSlices(ITEMS, compareFirstDigit, new Scheduler());

  expect(sorted).toEqual([...ITEMS].sort(compareFirstDigit));
});

it('can be cancelled while it sorts', async () => {
  const controller = new AbortController();
  const compareAndAbort = (first, second) => {
    controller.abort();
    return first - second;
  };

  const promise = sortInSlices(
    ITEMS,
    compareAndAbort,
    new Scheduler(controller.signal),
  );

  await expect(promise).rejects.toThrow(CancellationError);
});
