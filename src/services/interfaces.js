/** The services that an entry point hands to `App`. */

/** @typedef {import('@/domain/model').PhotoAsset} PhotoAsset */

/**
 * @typedef {object} Services
 * @property {MediaLibrary} mediaLibrary
 * @property {BillingService} billing
 * @property {KeyValueStorage} storage
 * @property {() => string} createId Returns a UUID.
 */

/** @typedef {'undetermined' | 'denied' | 'partial' | 'full'} PermissionStatus */

/**
 * For an unchanged file, `modifiedAt` and `sizeBytes` equal the listed values.
 *
 * @typedef {object} AssetStat
 * @property {string | null} modifiedAt
 * @property {boolean} isFavorite
 * @property {number} [sizeBytes]
 * @property {string} [path]
 */

/**
 * Upright pixels of the whole picture, about 72×64. The aspect ratio is
 * arbitrary.
 *
 * @typedef {object} Thumbnail
 * @property {number} width
 * @property {number} height
 * @property {Uint8Array} data RGBA, row by row.
 */

/**
 * Every method rejects with a `MediaLibraryError`.
 *
 * @typedef {object} MediaLibrary
 * @property {() => Promise<PermissionStatus>} getPermissionStatus Never prompts.
 * @property {() => Promise<PermissionStatus>} requestPermission Call only from a tap.
 * @property {() => Promise<void>} openSystemSettings Call only from a tap.
 * @property {(options: {
 *   signal: AbortSignal,
 *   onProgress: (listedCount: number) => void,
 * }) => Promise<PhotoAsset[]>} listAssets Reads no file contents and calls
 *   `onProgress` after every page. Resolves early, with a partial list, once
 *   `signal` is aborted.
 * @property {(assets: PhotoAsset[]) => Promise<Map<string, AssetStat>>} statAssets
 *   A missing or invisible asset has no entry. Any other error rejects.
 * @property {(asset: PhotoAsset) => Promise<string>} hashAsset Lowercase hex
 *   SHA-256 of the whole file, streamed natively.
 * @property {(asset: PhotoAsset, offset: number, length: number) => Promise<Uint8Array>} readBytes
 *   Shorter than `length` only at the end of the file; empty past it.
 * @property {(asset: PhotoAsset) => Promise<Thumbnail>} readThumbnail
 * @property {() => Promise<void>} clearThumbnailCache Drops decoded images
 *   that the platform caches without regard to the modified time.
 * @property {(assets: PhotoAsset[]) => Promise<'confirmed' | 'declined'>} deleteAssets
 *   Shows one system dialog. Rejects on failure.
 * @property {{ maxBatchSize: number, supportsTrash: boolean }} deletionPolicy
 */

/**
 * @typedef {{ type: 'purchased' | 'restored', purchaseToken: string | null }
 *   | { type: 'pending' }
 *   | { type: 'failed', reason: 'cancelled' | 'unreachable' | 'refused' }
 * } PurchaseEvent
 */

/**
 * @typedef {object} BillingService
 * @property {() => Promise<{ displayPrice: string }>} getProduct Rejects when
 *   the store is unreachable or does not know the product.
 * @property {() => Promise<void>} buy Starts a purchase and never rejects. The
 *   outcome arrives as exactly one event.
 * @property {() => Promise<boolean>} restore Emits `restored` and resolves
 *   true when the account owns the product. Rejects when the store is
 *   unreachable.
 * @property {(listener: (event: PurchaseEvent) => void) => () => void} onPurchaseUpdate
 *   Subscribes, and reports in the background a purchase that completed while
 *   the app was closed. The listener runs before the transaction is finished.
 *   Returns the unsubscribe function.
 */

/**
 * The subset of MMKV that the app uses.
 *
 * @typedef {object} KeyValueStorage
 * @property {(key: string) => string | undefined} getString
 * @property {(key: string, value: string) => void} set Throws when the disk is full.
 * @property {(key: string) => void} remove
 * @property {() => string[]} getAllKeys
 */

export {};
