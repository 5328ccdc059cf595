/**
 * Returns the fast-check parameters. Set `PROPERTY_RUN_COUNT` and
 * `PROPERTY_SEED` in the environment for a longer or a different search.
 */
export function getPropertyOptions(defaultRunCount) {
  return {
    numRuns: Number(process.env.PROPERTY_RUN_COUNT ?? defaultRunCount),
    seed: Number(process.env.PROPERTY_SEED ?? 1),
  };
}

/** Counts the situations that the generated cases of a property reach. */
export class CoverageCounter {
  counts = {};

  record(name, isReached = true) {
    if (isReached) this.counts[name] = (this.counts[name] ?? 0) + 1;
  }

  /** Returns the `names` that were reached fewer than `minCount` times. */
  findUncovered(names, minCount) {
    return names.filter(name => (this.counts[name] ?? 0) < minCount);
  }
}
