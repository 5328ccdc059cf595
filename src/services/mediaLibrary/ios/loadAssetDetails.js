import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { findMissingRanges } from './detailRanges';

// Only a range with many photos in one second has a second page. If the photo
// at its cursor is deleted, the range ends early and its other sizes stay
// unknown until the next scan.
const PAGE_SIZE = 1000;

/** @returns {import('./AssetDetailsCache').AssetDetails} */
function buildDetails({ image, subTypes }) {
  return {
    filename: image.filename,
    sizeBytes: image.fileSize,
    isLivePhoto: subTypes.includes('PhotoLive'),
    isScreenshot: subTypes.includes('PhotoScreenshot'),
  };
}

async function forEachPage(range, signal, visitEdges) {
  let pageInfo = { has_next_page: true, end_cursor: range.after };
  while (pageInfo.has_next_page && !signal.aborted) {
    const page = await CameraRoll.getPhotos({
      ...range,
      assetType: 'Photos',
      first: PAGE_SIZE,
      after: pageInfo.end_cursor,
      // A nil value in `albums`, `sourceType` or `fileExtension` crashes the app.
      include: ['filename', 'fileSize'],
    });
    await visitEdges(page.edges);
    pageInfo = page.page_info;
  }
}

/**
 * Reads the details of `rowsById` from `cache`, and fetches only the rest.
 *
 * @returns {Promise<Map<string, import('./AssetDetailsCache').AssetDetails>>}
 */
export async function loadAssetDetails(
  rowsById,
  cache,
  { signal, onProgress, scheduler },
) {
  const detailsById = new Map();
  await scheduler.forEach(rowsById.values(), row => {
    const details = cache.getDetails(row);
    if (details) {
      detailsById.set(row.id, details);
    }
  });
  onProgress(detailsById.size);

  function addEdge({ node }) {
    const row = rowsById.get(node.image.uri);
    if (row && !detailsById.has(row.id)) {
      const details = buildDetails(node);
      detailsById.set(row.id, details);
      cache.saveDetails(row, details);
    }
  }

  const ranges = await findMissingRanges(
    rowsById.values(),
    detailsById,
    scheduler,
  );
  for (const range of ranges) {
    await forEachPage(range, signal, async edges => {
      await scheduler.forEach(edges, addEdge);
      onProgress(detailsById.size);
    });
  }
  return detailsById;
}
