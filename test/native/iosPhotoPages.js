import { sortPhotos } from './SimulatedDevice';

const CRASHING_FIELDS = ['albums', 'sourceType', 'fileExtension'];

export function getLocalIdentifier(photo) {
  return photo.id.replace('ph://', '');
}

function filterByTime(photos, { fromTime = 0, toTime = 0 }) {
  if (fromTime === 0 && toTime === 0) {
    return photos;
  }
  const truncateToSecond = timeMs => Math.floor(timeMs / 1000) * 1000;
  const fromMs = fromTime > 0 ? truncateToSecond(fromTime) : -Infinity;
  const toMs = toTime > 0 ? truncateToSecond(toTime) : Infinity;
  return photos.filter(
    ({ createdMs }) =>
      createdMs !== null && createdMs > fromMs && createdMs <= toMs,
  );
}

function buildEdge(photo, include) {
  const {
    originalSizeBytes = photo.bytes.length,
    originalFilename = photo.filename,
  } = photo;
  return {
    node: {
      id: getLocalIdentifier(photo),
      type: photo.mediaType,
      subTypes: [
        photo.isScreenshot && 'PhotoScreenshot',
        photo.isLivePhoto && 'PhotoLive',
      ].filter(Boolean),
      group_name: [],
      timestamp: photo.createdMs / 1000,
      modificationTimestamp: photo.modifiedMs / 1000,
      image: {
        uri: photo.id,
        filename: include.includes('filename') ? originalFilename : null,
        fileSize: include.includes('fileSize') ? originalSizeBytes : null,
      },
    },
  };
}

/** `getPhotos` of RNCCameraRoll.mm. */
export function buildCameraRollPage(photos, parameters) {
  const { first, after, assetType, include, fromTime, toTime } = parameters;
  if (include.some(field => CRASHING_FIELDS.includes(field))) {
    throw new Error(`include ${include} can insert nil into a collection`);
  }
  if (fromTime < 0 || toTime < 0) {
    throw new Error(`fromTime ${fromTime} and toTime ${toTime} are unsigned`);
  }
  let matches = filterByTime(photos, parameters).filter(
    photo => assetType !== 'Photos' || photo.mediaType === 'image',
  );
  sortPhotos(matches, 'createdMs').reverse();
  if (after) {
    const cursorIndex = matches.findIndex(photo => photo.id === after);
    matches = cursorIndex === -1 ? [] : matches.slice(cursorIndex + 1);
  }
  const pagePhotos = matches.slice(0, first);
  return {
    edges: pagePhotos.map(photo => buildEdge(photo, include)),
    page_info: {
      has_next_page: matches.length > first,
      end_cursor: pagePhotos.at(-1)?.id,
    },
  };
}

/** `getAssetsWithAfter` of MediaLibraryUtilities.swift. */
export function buildAlbumPage(photos, { album, first, after }) {
  const albumAssets = photos
    .filter(photo => photo.albums.includes(album))
    .map(photo => ({ id: getLocalIdentifier(photo), uri: photo.id }));
  const startIndex = albumAssets.findIndex(({ id }) => id === after) + 1;
  const assets = albumAssets.slice(startIndex, startIndex + first);
  return {
    assets,
    endCursor: assets.at(-1)?.id ?? after,
    hasNextPage: startIndex + first < albumAssets.length,
  };
}
