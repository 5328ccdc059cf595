import { splitIntoChunks } from '@/domain/collections';
import { createGroup } from '@/domain/results/createGroup';
import { ScanResults } from '@/domain/results/ScanResults';
import {
  groupPageSchema,
  resultsHeaderSchema,
  skippedPageSchema,
  usageSchema,
} from './schemas';

export const RESULTS_PREFIX = 'results/';
const HEADER_KEY = 'resultsHeader';
export const PAGE_SIZE = 500;

/**
 * @typedef {object} PagePointer
 * @property {string} revision Prefix of the page keys.
 * @property {number} groupPageCount
 * @property {number} skippedPageCount
 */

/**
 * @typedef {PagePointer & {
 *   scan: import('@/domain/model').ScanRun,
 *   summary: import('@/domain/results/summarizeResults').ResultsSummary,
 *   foundGroupCount: number,
 *   deletedBytes: number,
 *   isIntact: boolean,
 * }} ResultsHeader `isIntact` is false once a page has been lost.
 */

function getPageKeys({ revision, groupPageCount, skippedPageCount }) {
  const prefix = `${RESULTS_PREFIX}${revision}`;
  const listKeys = (name, length) =>
    Array.from({ length }, (_, index) => `${prefix}/${name}/${index}`);
  return {
    usageKey: `${prefix}/usage`,
    groupKeys: listKeys('groups', groupPageCount),
    skippedKeys: listKeys('skipped', skippedPageCount),
  };
}

/**
 * Results are pages under a revision, and a header that points to them. The
 * pages are written first, so a killed process leaves the old results whole.
 */
export class ResultsRepository {
  constructor(records) {
    this.records = records;
  }

  /** @returns {ResultsHeader | null} */
  readHeader() {
    return this.records.read(HEADER_KEY, resultsHeaderSchema);
  }

  /**
   * Moves the pointer, then removes the pages that it pointed to.
   *
   * @returns {boolean} False when the header could not be written.
   */
  writeHeader(header) {
    const previousHeader = this.readHeader();
    const isWritten = this.records.write(HEADER_KEY, header);
    if (
      isWritten &&
      previousHeader &&
      previousHeader.revision !== header.revision
    ) {
      this.removePages(previousHeader);
    }
    return isWritten;
  }

  /** @returns {Promise<{ pointer: PagePointer, isWritten: boolean }>} */
  async writePages(revision, results, scheduler) {
    const groupPages = splitIntoChunks(results.getGroups(), PAGE_SIZE);
    const skippedPages = splitIntoChunks(results.skippedFiles, PAGE_SIZE);
    const pointer = {
      revision,
      groupPageCount: groupPages.length,
      skippedPageCount: skippedPages.length,
    };
    const { usageKey, groupKeys, skippedKeys } = getPageKeys(pointer);
    const toStoredGroup = ({
      id,
      scanId,
      kind,
      sha256,
      documentImageIds,
      memberIds,
    }) => {
      const members = results.getAssets(memberIds);
      return { id, scanId, kind, sha256, documentImageIds, members };
    };

    let isWritten = this.records.write(usageKey, results.usage);
    for (const [index, key] of groupKeys.entries()) {
      isWritten &&= this.records.write(
        key,
        groupPages[index].map(toStoredGroup),
      );
      await scheduler.checkpoint();
    }
    for (const [index, key] of skippedKeys.entries()) {
      isWritten &&= this.records.write(key, skippedPages[index]);
      await scheduler.checkpoint();
    }
    if (!isWritten) this.removePages(pointer);
    return { pointer, isWritten };
  }

  /**
   * Reads every page that is still readable.
   *
   * @returns {Promise<{ results: ScanResults, isIntact: boolean }>}
   */
  async readPages(pointer, scheduler) {
    const { usageKey, groupKeys, skippedKeys } = getPageKeys(pointer);
    const results = new ScanResults();
    let isIntact = true;
    const readPage = async (key, schema, emptyValue) => {
      await scheduler.checkpoint();
      const page = this.records.read(key, schema);
      isIntact &&= page !== null;
      return page ?? emptyValue;
    };

    results.usage = await readPage(usageKey, usageSchema, results.usage);
    for (const key of groupKeys) {
      for (const stored of await readPage(key, groupPageSchema, [])) {
        results.addGroup(createGroup(stored, stored.members), stored.members);
      }
    }
    for (const key of skippedKeys) {
      for (const file of await readPage(key, skippedPageSchema, [])) {
        results.skippedFiles.push(file);
      }
    }
    return { results, isIntact };
  }

  /** @private */
  removePages(pointer) {
    Object.values(getPageKeys(pointer))
      .flat()
      .forEach(key => this.records.remove(key));
  }
}
