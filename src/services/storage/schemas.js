/** The shape of each stored record. `src/domain/model.js` explains the fields. */
import * as v from 'valibot';

const ids = v.array(v.string());
const nullableString = v.nullable(v.string());
const nullableNumber = v.nullable(v.number());
const sha256 = v.pipe(v.string(), v.length(64));
const strictness = v.picklist(['strict', 'normal', 'loose']);
const groupKind = v.picklist(['identical', 'similar']);

const asset = v.object({
  id: v.string(),
  uri: v.string(),
  filename: v.string(),
  sizeBytes: v.number(),
  width: v.number(),
  height: v.number(),
  createdAt: nullableString,
  modifiedAt: nullableString,
  folder: v.string(),
  mimeType: v.string(),
  isFavorite: v.boolean(),
  isLivePhoto: v.boolean(),
  isScreenshot: v.boolean(),
});

const scanRun = v.object({
  id: v.string(),
  startedAt: v.string(),
  finishedAt: nullableString,
  state: v.picklist(['running', 'completed', 'cancelled', 'failed']),
  failureReason: nullableString,
  accessScope: v.picklist(['full', 'partial']),
  similarityEnabled: v.boolean(),
  strictness,
  filter: v.nullable(
    v.object({
      minBytes: nullableNumber,
      maxBytes: nullableNumber,
      from: nullableString,
      to: nullableString,
      folders: v.array(v.string()),
    }),
  ),
  filesScanned: v.number(),
  filesSkipped: v.number(),
  countsTowardFree: v.boolean(),
});

export const settingsSchema = v.object({
  defaultStrictness: strictness,
  partialBannerDismissedAt: nullableString,
});

export const entitlementSchema = v.object({
  premium: v.boolean(),
  purchaseToken: nullableString,
  verifiedAt: nullableString,
});

export const scanHistorySchema = v.object({
  completedCount: v.number(),
  runs: v.array(scanRun),
});

// The similarity phase validates its own fields as it decodes them.
export const fingerprintSchema = v.object({
  sizeBytes: v.number(),
  modifiedAt: v.string(),
  sha256: v.optional(sha256),
  sampleHash: v.optional(v.string()),
});

export const resultsHeaderSchema = v.object({
  scan: scanRun,
  revision: v.string(),
  groupPageCount: v.number(),
  skippedPageCount: v.number(),
  foundGroupCount: v.number(),
  deletedBytes: v.number(),
  isIntact: v.boolean(),
  summary: v.object({
    groupCount: v.number(),
    hiddenGroupCount: v.number(),
    extraFileCount: v.number(),
    reclaimableBytes: v.number(),
    totalBytes: v.number(),
    previewUris: v.array(v.string()),
  }),
});

export const groupPageSchema = v.array(
  v.object({
    id: v.string(),
    scanId: v.string(),
    kind: groupKind,
    sha256: v.nullable(sha256),
    documentImageIds: ids,
    members: v.pipe(v.array(asset), v.minLength(2)),
  }),
);

export const skippedPageSchema = v.array(
  v.object({
    assetId: v.string(),
    uri: v.string(),
    filename: v.string(),
    folder: v.string(),
    reason: v.string(),
  }),
);

export const usageSchema = v.object({
  totalBytes: v.number(),
  byFolder: v.array(v.tuple([v.string(), v.number()])),
  byMonth: v.array(v.tuple([nullableNumber, v.number()])),
});

export const selectedIdsSchema = ids;

export const isClearedSchema = v.boolean();

export const hiddenGroupsSchema = v.array(
  v.object({ kind: groupKind, assetIds: ids }),
);

export const deletionAttemptSchema = v.object({
  id: v.string(),
  at: v.string(),
  resultsRevision: v.string(),
  requestedIds: ids,
  keptIdByGroupId: v.record(v.string(), v.string()),
  openRequest: v.nullable(
    v.object({
      assetIds: ids,
      response: v.nullable(v.picklist(['confirmed', 'declined', 'error'])),
    }),
  ),
  results: v.array(
    v.object({
      assetId: v.string(),
      status: v.picklist(['deleted', 'declined', 'failed', 'missing']),
      reason: nullableString,
    }),
  ),
});
