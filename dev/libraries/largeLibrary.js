import { buildAsset, buildBytes } from '../../test/builders';
import { buildThumbnail } from '../../test/thumbnails';
import { PHOTO_URIS } from './photoUris';

const PICTURE_COUNT = 700;
const LARGEST_COPY_COUNT = 200;
const DAY_MS = 86_400_000;
const LAST_DAY_MS = Date.UTC(2026, 11, 20, 12);

const URIS = Object.values(PHOTO_URIS);
const FOLDERS = [
  'Camera',
  'Download',
  'Restored from the old phone (do not delete) 2019–2024',
  'WhatsApp Images',
  'Отпуск #2 <100%>',
  'Telegram',
  'Edited',
  'Instagram',
  'Bluetooth',
  'Scans',
  'Wallpapers',
  '',
];

function buildPictureCopies(pictureIndex) {
  const copyCount =
    pictureIndex === 0 ? LARGEST_COPY_COUNT : 1 + (pictureIndex % 7);
  const thumbnail = buildThumbnail(pictureIndex);
  const name =
    pictureIndex % 5 === 0
      ? `Family reunion at the lake, final edit for printing ${pictureIndex}`
      : `IMG_${pictureIndex}`;
  return Array.from({ length: copyCount }, (_, copyIndex) => ({
    asset: buildAsset(`${pictureIndex}-${copyIndex}`, {
      uri: URIS[(pictureIndex * 3) % URIS.length],
      filename: copyIndex === 0 ? `${name}.jpg` : `${name} (${copyIndex}).jpg`,
      folder: FOLDERS[copyIndex % FOLDERS.length],
      sizeBytes: 2_000_000 + ((pictureIndex * 7919) % 5000) * 1001,
      createdAt: new Date(
        LAST_DAY_MS - pictureIndex * 5.2 * DAY_MS + copyIndex * 60_000,
      ).toISOString(),
    }),
    bytes: buildBytes(`picture ${pictureIndex}`, 32),
    thumbnail,
  }));
}

/**
 * Ten years of generated entries, for layouts at scale: long names, many
 * folders, a 200-file group and more than 2,000 copies. The listed sizes are
 * invented.
 */
export function loadLargeLibrary() {
  return Array.from({ length: PICTURE_COUNT }, (_, pictureIndex) =>
    buildPictureCopies(pictureIndex),
  ).flat();
}
