import { AssetField } from 'expo-media-library';
import { Scheduler } from '@/domain/Scheduler';
import { formatIsoTime, queryImageRows } from '../imageRows';
import { loadAlbumTitles } from './loadAlbumTitles';
import { loadAssetDetails } from './loadAssetDetails';
import { getMimeType } from './mimeTypes';

const UNKNOWN_DETAILS = {
  filename: null,
  sizeBytes: null,
  isLivePhoto: false,
  isScreenshot: false,
};

/** @returns {import('@/domain/model').PhotoAsset} */
function buildAsset(row, details, albumTitle) {
  // The row has PhotoKit's internal name, not the one that Photos displays.
  const filename = details.filename ?? row.filename ?? '';
  return {
    id: row.id,
    uri: row.id,
    filename,
    sizeBytes: details.sizeBytes,
    width: row.width,
    height: row.height,
    createdAt: formatIsoTime(row.creationTime),
    modifiedAt: formatIsoTime(row.modificationTime),
    folder: albumTitle ?? (details.isScreenshot ? 'Screenshots' : 'Camera'),
    mimeType: getMimeType(filename),
    isFavorite: row.isFavorite,
    isLivePhoto: details.isLivePhoto,
    isScreenshot: details.isScreenshot,
  };
}

/** @param {import('./AssetDetailsCache').AssetDetailsCache} cache */
export async function listIosAssets(
  cache,
  { signal, onProgress, hasFullAccess },
) {
  const scheduler = new Scheduler();
  // Progress counts the photos with details, because those dominate the time.
  const rowsById = await queryImageRows({
    timeField: AssetField.CREATION_TIME,
    signal,
    onPage: () => onProgress(0),
  });
  const detailsById = await loadAssetDetails(rowsById, cache, {
    signal,
    onProgress,
    scheduler,
  });

  let albumTitlesById = new Map();
  if (hasFullAccess && !signal.aborted) {
    // Only here does `rowsById` hold the whole library.
    await cache.removeStaleEntries(rowsById, scheduler);
    albumTitlesById = await loadAlbumTitles({
      signal,
      onPage: () => onProgress(detailsById.size),
    });
  }
  if (signal.aborted) {
    return [];
  }

  const assets = [];
  await scheduler.forEach(rowsById.values(), row => {
    const details = detailsById.get(row.id) ?? UNKNOWN_DETAILS;
    assets.push(buildAsset(row, details, albumTitlesById.get(row.id)));
  });
  onProgress(assets.length);
  return assets;
}
