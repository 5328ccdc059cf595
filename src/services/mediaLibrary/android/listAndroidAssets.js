import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { Scheduler } from '@/domain/Scheduler';
import { formatIsoTime, queryImageRows } from '../imageRows';

const PAGE_SIZE = 2000;

// MediaStore has no screenshot column.
const SCREENSHOT_NAME_PATTERN = /screen[ _-]?(shot|capture)/i;

/** camera-roll reports times in seconds, and a null column as 0. */
function formatTimestamp(seconds) {
  return seconds === 0 ? null : formatIsoTime(Math.round(seconds * 1000));
}

/** @returns {import('@/domain/model').PhotoAsset} */
function buildAsset(node, isFavorite) {
  const { uri, filename, fileSize, width, height } = node.image;
  const folder = node.group_name[0] ?? '';
  return {
    id: uri,
    uri,
    filename,
    sizeBytes: fileSize,
    width: Math.max(width, 0),
    height: Math.max(height, 0),
    createdAt: formatTimestamp(node.timestamp),
    modifiedAt: formatTimestamp(node.modificationTimestamp),
    folder,
    mimeType: node.type ?? 'application/octet-stream',
    isFavorite,
    // A motion photo holds its clip in the same file, so its checksum covers it.
    isLivePhoto: false,
    isScreenshot: SCREENSHOT_NAME_PATTERN.test(`${folder}/${filename}`),
  };
}

async function fetchPage(after) {
  const page = await CameraRoll.getPhotos({
    assetType: 'Photos',
    first: PAGE_SIZE,
    after,
    include: ['filename', 'fileSize', 'imageSize', 'albums'],
  });
  // After an exception in the middle of a page, camera-roll resolves `{}`.
  if (!page.edges) {
    throw new Error(`getPhotos returned no edges at offset ${after}`);
  }
  return page;
}

export async function listAndroidAssets({ signal, onProgress }) {
  const favoritesById = await queryImageRows({
    onlyFavorites: true,
    signal,
    onPage: () => onProgress(0),
  });
  const scheduler = new Scheduler();
  // Offset paging repeats an asset after an insertion or a skipped row.
  const assetsById = new Map();
  let pageInfo = { has_next_page: true, end_cursor: '0' };
  while (pageInfo.has_next_page && !signal.aborted) {
    const page = await fetchPage(pageInfo.end_cursor);
    await scheduler.forEach(page.edges, ({ node }) => {
      const { uri } = node.image;
      assetsById.set(uri, buildAsset(node, favoritesById.has(uri)));
    });
    onProgress(assetsById.size);
    pageInfo = page.page_info;
  }
  return [...assetsById.values()];
}
