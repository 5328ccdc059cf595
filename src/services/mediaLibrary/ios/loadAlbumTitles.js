import { getAlbumsAsync, getAssetsAsync } from 'expo-media-library/legacy';

const PAGE_SIZE = 2000;

/**
 * Requires full access.
 *
 * @returns {Promise<Map<string, string>>} The title of each photo's first
 *   album, by asset id.
 */
export async function loadAlbumTitles({ signal, onPage }) {
  const titlesById = new Map();
  const albums = await getAlbumsAsync();
  for (const album of albums.filter(({ title }) => title)) {
    let page = { hasNextPage: true };
    while (page.hasNextPage && !signal.aborted) {
      page = await getAssetsAsync({
        album: album.id,
        mediaType: 'photo',
        first: PAGE_SIZE,
        after: page.endCursor,
      });
      // In this API, `id` is the bare identifier and `uri` is the asset id.
      for (const { uri } of page.assets) {
        if (!titlesById.has(uri)) {
          titlesById.set(uri, album.title);
        }
      }
      onPage();
    }
  }
  return titlesById;
}
