// Leaves headroom under the 50 ms limit for one block of the JavaScript thread.
const TIME_SLICE_MS = 16;

// Reading the clock costs as much as a cheap loop body.
const ITEMS_PER_CLOCK_READ = 64;

export class CancellationError extends Error {
  constructor() {
    super('The operation was cancelled: signal.aborted is true');
    this.name = 'CancellationError';
  }
}

/** Splits long work into time slices and stops it once `signal` is aborted. */
export class Scheduler {
  /** @param {AbortSignal} [signal] Omit for work that cannot be cancelled. */
  constructor(signal) {
    this.signal = signal;
    this.sliceEndMs = Date.now() + TIME_SLICE_MS;
    this.pendingYield = null;
  }

  /** True when a synchronous loop must `await checkpoint()`. */
  isYieldDue() {
    return Date.now() >= this.sliceEndMs;
  }

  /**
   * Yields to the event loop when the time slice has expired.
   *
   * @throws {CancellationError}
   */
  async checkpoint() {
    if (this.isYieldDue()) {
      // Concurrent tasks share one yield, and therefore one time slice.
      this.pendingYield ??= this.yieldToEventLoop();
      await this.pendingYield;
    }
    if (this.signal?.aborted) {
      throw new CancellationError();
    }
  }

  /**
   * Calls the synchronous `visit` for each item, with checkpoints in between.
   *
   * @template T
   * @param {Iterable<T>} items
   * @param {(item: T) => void} visit
   */
  async forEach(items, visit) {
    let visitCount = 0;
    for (const item of items) {
      visit(item);
      visitCount += 1;
      if (visitCount % ITEMS_PER_CLOCK_READ === 0 && this.isYieldDue()) {
        await this.checkpoint();
      }
    }
    await this.checkpoint();
  }

  /** @private */
  async yieldToEventLoop() {
    await new Promise(resolve => setTimeout(resolve, 0));
    this.sliceEndMs = Date.now() + TIME_SLICE_MS;
    this.pendingYield = null;
  }
}
