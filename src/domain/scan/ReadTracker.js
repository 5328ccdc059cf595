import { MediaLibraryError } from '@/domain/MediaLibraryError';
import { requireAccessScope } from '@/domain/permission';
import { ScanError } from './ScanError';

// Native reads share a queue, so one call that never returns times out every
// later call too. This many timeouts in a row fail the scan.
const MAX_CONSECUTIVE_TIMEOUTS = 12;

/** Records the files that a scan skips, and decides when errors fail it. */
export class ReadTracker {
  /** @type {Map<string, import('@/domain/model').SkippedFile>} */
  skippedFilesById = new Map();
  successCount = 0;
  failureCount = 0;
  consecutiveTimeoutCount = 0;

  /**
   * @param {import('@/services/interfaces').MediaLibrary} mediaLibrary
   * @param {'full' | 'partial'} [accessScope] The scope that the scan needs.
   */
  constructor(mediaLibrary, accessScope = 'partial') {
    this.mediaLibrary = mediaLibrary;
    this.accessScope = accessScope;
  }

  /** Keeps the first reason when several phases skip one file. */
  skipFile({ id, uri, filename, folder }, reason) {
    if (!this.skippedFilesById.has(id)) {
      this.skippedFilesById.set(id, {
        assetId: id,
        uri,
        filename,
        folder,
        reason,
      });
    }
  }

  /** Counts a read, or a fingerprint cache hit, that produced a value. */
  recordSuccess() {
    this.successCount += 1;
  }

  /**
   * Runs `read`. A `MediaLibraryError` skips the asset and resolves null.
   *
   * @template T
   * @param {import('@/domain/model').PhotoAsset} asset
   * @param {() => Promise<T>} read
   * @returns {Promise<T | null>}
   */
  async readOrSkip(asset, read) {
    try {
      const value = await read();
      this.recordSuccess();
      this.consecutiveTimeoutCount = 0;
      return value;
    } catch (error) {
      if (!(error instanceof MediaLibraryError)) throw error;
      // Revoked access surfaces as an ordinary read error.
      await requireAccessScope(this.mediaLibrary, this.accessScope);
      this.recordFailure(asset, error.code);
      return null;
    }
  }

  /** @throws {ScanError} When reads were tried and all of them failed. */
  assertAnyReadSucceeded() {
    if (this.failureCount > 0 && this.successCount === 0) {
      throw new ScanError(
        'unreadable',
        `All ${this.failureCount} reads failed`,
      );
    }
  }

  /** @private */
  recordFailure(asset, code) {
    this.skipFile(asset, code);
    this.failureCount += 1;
    this.consecutiveTimeoutCount =
      code === 'timeout' ? this.consecutiveTimeoutCount + 1 : 0;
    if (this.consecutiveTimeoutCount >= MAX_CONSECUTIVE_TIMEOUTS) {
      throw new ScanError(
        'timeout',
        `${this.consecutiveTimeoutCount} consecutive reads timed out`,
      );
    }
  }
}
