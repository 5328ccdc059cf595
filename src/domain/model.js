/**
 * The data model. Every time is an ISO 8601 string in UTC, as
 * `Date#toISOString` writes it, so times compare as strings.
 */

/**
 * @typedef {object} PhotoAsset
 * @property {string} id System media id.
 * @property {string} uri
 * @property {string} filename
 * @property {number | null} sizeBytes Null when the system reports no size.
 * @property {number} width Upright width in pixels; 0 when unknown.
 * @property {number} height Upright height in pixels; 0 when unknown.
 * @property {string | null} createdAt
 * @property {string | null} modifiedAt
 * @property {string} folder Album name; empty when the system reports none.
 * @property {string} mimeType
 * @property {boolean} isFavorite
 * @property {boolean} isLivePhoto
 * @property {boolean} isScreenshot
 */

/** @typedef {'strict' | 'normal' | 'loose'} Strictness */

/**
 * All bounds are inclusive.
 *
 * @typedef {object} ScanFilter
 * @property {number | null} minBytes
 * @property {number | null} maxBytes
 * @property {string | null} from Local day, `YYYY-MM-DD`.
 * @property {string | null} to Local day, `YYYY-MM-DD`.
 * @property {string[]} folders Empty means every folder.
 */

/**
 * @typedef {'permissionDenied' | 'noPhotos' | 'unreadable' | 'timeout'
 *   | 'interrupted' | 'unexpected'} ScanFailureReason
 */

/**
 * @typedef {object} ScanRun
 * @property {string} id
 * @property {string} startedAt
 * @property {string | null} finishedAt
 * @property {'running' | 'completed' | 'cancelled' | 'failed'} state
 * @property {ScanFailureReason | null} failureReason
 * @property {'full' | 'partial'} accessScope
 * @property {boolean} similarityEnabled
 * @property {Strictness} strictness
 * @property {ScanFilter | null} filter
 * @property {number} filesScanned Files that passed the filter.
 * @property {number} filesSkipped
 * @property {boolean} countsTowardFree
 */

/**
 * @typedef {object} SkippedFile
 * @property {string} assetId
 * @property {string} uri
 * @property {string} filename
 * @property {string} folder
 * @property {'empty' | 'unknownSize' | 'notFound' | 'cloudOnly' | 'unreadable'
 *   | 'undecodable' | 'timeout' | 'permissionDenied'} reason
 */

/**
 * Cached digests of one asset, stored under its id. Valid while `sizeBytes`
 * and `modifiedAt` equal the asset's. A digest is absent until computed.
 *
 * @typedef {object} FileFingerprint
 * @property {number} sizeBytes
 * @property {string} modifiedAt
 * @property {string} [sha256] Hex SHA-256 of the whole file.
 * @property {string} [sampleHash] CRC-32 of 4 KB from the middle of the file.
 * @property {string} [dHash] 16 hex digits.
 * @property {string} [lumaGrid] Base64 of the 16×16 luma grid.
 * @property {boolean} [hasDocumentPixels] The thumbnail looks like a document.
 * @property {boolean} [isUndecodable] No thumbnail can be made of the file.
 */

/**
 * @typedef {object} DuplicateGroup
 * @property {string} id
 * @property {string} scanId
 * @property {'identical' | 'similar'} kind
 * @property {string[]} memberIds In best-copy order. In a similar group, one
 *   member of an identical group represents all of that group's copies.
 * @property {string} bestId
 * @property {number} reclaimableBytes Total size of the non-best members.
 * @property {string | null} sha256 Shared digest; null in a similar group.
 * @property {string[]} documentImageIds Members that look like documents;
 *   empty in an identical group.
 */

/**
 * @typedef {object} Selection
 * @property {string} groupId
 * @property {string[]} selectedIds
 */

/**
 * @typedef {object} DeletionResult
 * @property {string} assetId
 * @property {'deleted' | 'declined' | 'failed' | 'missing'} status
 * @property {DeletionReason | null} reason
 */

/**
 * @typedef {'blocked' | 'changed' | 'unverified' | 'becameFavorite'
 *   | 'alreadyGone' | 'notVisible' | 'notRemoved' | 'interrupted'
 *   | 'keptCopyMissing'} DeletionReason
 */

/**
 * One system dialog of a deletion attempt.
 *
 * @typedef {object} DeletionRequest
 * @property {string[]} assetIds
 * @property {'confirmed' | 'declined' | 'error' | null} response Null until
 *   the system responds.
 */

/**
 * Settled once `results` has an entry for every id in `requestedIds`.
 *
 * @typedef {object} DeletionAttempt
 * @property {string} id
 * @property {string} at
 * @property {string} resultsRevision Revision of the results that were reviewed.
 * @property {string[]} requestedIds
 * @property {Object<string, string>} keptIdByGroupId The verified kept copies.
 * @property {DeletionRequest | null} openRequest Sent but not yet verified.
 * @property {DeletionResult[]} results
 */

/**
 * @typedef {object} Entitlement
 * @property {boolean} premium
 * @property {string | null} purchaseToken
 * @property {string | null} verifiedAt
 */

/**
 * @typedef {object} Settings
 * @property {Strictness} defaultStrictness
 * @property {string | null} partialBannerDismissedAt
 */

export {};
