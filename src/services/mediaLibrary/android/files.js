/**
 * Compares MediaStore rows with their files. A row can outlive its file, and
 * lags behind it when another app writes without notifying MediaStore.
 */
import { stat } from '@dr.pogodin/react-native-fs';
import pMap from 'p-map';
import { MediaLibraryError } from '@/domain/MediaLibraryError';
import { formatIsoTime, queryImageRows } from '../imageRows';

const STAT_CONCURRENCY = 16;

// FAT file systems on memory cards store times in steps of two seconds.
const MODIFIED_TIME_TOLERANCE_MS = 2000;

/** Resolves null when the file is missing or not visible. */
async function statFile(uri) {
  try {
    const { originalFilepath, size, mtime } = await stat(uri);
    return {
      path: originalFilepath,
      sizeBytes: size,
      modifiedAt: mtime.toISOString(),
    };
  } catch (error) {
    if (error.code === 'ENOENT') {
      return null;
    }
    throw error;
  }
}

/** Rejects unless the file exists with the size that `asset` states. */
export async function statListedFile(asset) {
  const file = await statFile(asset.uri);
  if (!file) {
    throw new MediaLibraryError(
      'notFound',
      `Asset ${asset.id} is missing or not visible`,
    );
  }
  if (file.sizeBytes !== asset.sizeBytes) {
    throw new Error(
      `sizeBytes is ${file.sizeBytes} on disk but was listed as ${asset.sizeBytes}`,
    );
  }
  return file;
}

/**
 * True when the file was written after MediaStore indexed it. An older file
 * time is no change: copy tools restore the original time after they write.
 *
 * @param {string | null} rowModifiedAt
 */
export function isNewerThanRow(file, rowModifiedAt) {
  return (
    rowModifiedAt !== null &&
    Date.parse(file.modifiedAt) - Date.parse(rowModifiedAt) >
      MODIFIED_TIME_TOLERANCE_MS
  );
}

function buildStat(row, file) {
  const rowModifiedAt = formatIsoTime(row.modificationTime);
  return {
    modifiedAt: isNewerThanRow(file, rowModifiedAt)
      ? file.modifiedAt
      : rowModifiedAt,
    isFavorite: row.isFavorite,
    sizeBytes: file.sizeBytes,
    // Two rows can name one file in different Unicode compositions.
    path: file.path.normalize(),
  };
}

/**
 * An asset exists when both its row and its file do. `stat` alone also finds
 * a trashed file, which the system deletes later without asking.
 */
export async function statAndroidAssets(assets) {
  const rowsById = await queryImageRows();
  const stats = new Map();
  await pMap(
    assets.filter(asset => rowsById.has(asset.id)),
    async ({ id, uri }) => {
      const file = await statFile(uri);
      if (file) {
        stats.set(id, buildStat(rowsById.get(id), file));
      }
    },
    { concurrency: STAT_CONCURRENCY },
  );
  return stats;
}
