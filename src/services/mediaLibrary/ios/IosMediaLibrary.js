import { deleteAssetsAsync } from 'expo-media-library/legacy';
import { Scheduler } from '@/domain/Scheduler';
import { DeviceMediaLibrary } from '../DeviceMediaLibrary';
import { formatIsoTime, queryImageRows } from '../imageRows';
import { AssetDetailsCache } from './AssetDetailsCache';
import { renderIosThumbnail, resolveIosFile } from './content';
import { listIosAssets } from './listIosAssets';

const URI_PREFIX = 'ph://';

// PHPhotosError.userCancelled. Only the localized message carries it.
const DECLINE_MESSAGE_PARTS = ['PHPhotosErrorDomain', '3072'];

/** The `MediaLibrary` of PhotoKit. An asset's id is its `ph://` URI. */
export class IosMediaLibrary extends DeviceMediaLibrary {
  deletionPolicy = {
    maxBatchSize: Number.MAX_SAFE_INTEGER,
    supportsTrash: true,
  };

  /** @param {import('../../interfaces').KeyValueStorage} cacheStorage Not shared. */
  constructor(cacheStorage) {
    super();
    this.detailsCache = new AssetDetailsCache(cacheStorage);
  }

  /** PhotoKit invalidates its own thumbnails when a photo changes. */
  async clearThumbnailCache() {}

  fetchAssets(options) {
    return listIosAssets(this.detailsCache, options);
  }

  async fetchStats(assets) {
    const rowsById = await queryImageRows();
    const stats = new Map();
    await new Scheduler().forEach(assets, ({ id }) => {
      const row = rowsById.get(id);
      if (row) {
        stats.set(id, {
          modifiedAt: formatIsoTime(row.modificationTime),
          isFavorite: row.isFavorite,
        });
      }
    });
    return stats;
  }

  resolveFile(asset) {
    return resolveIosFile(asset);
  }

  renderThumbnail(asset) {
    return renderIosThumbnail(asset);
  }

  requestDeletion(assets) {
    // The legacy API takes bare identifiers and silently ignores URIs.
    return deleteAssetsAsync(
      assets.map(asset => asset.uri.slice(URI_PREFIX.length)),
    );
  }

  isDeclineError(error) {
    return (
      error.code === 'ERR_REMOVE_ASSETS' &&
      DECLINE_MESSAGE_PARTS.every(part => error.message.includes(part))
    );
  }
}
