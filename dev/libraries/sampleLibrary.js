import { buildFile } from '../../test/builders';
import { createImageFile } from './createImageFile';
import { PHOTO_URIS } from './photoUris';

// Path, photo, local time, and further asset fields.
// prettier-ignore
const CAMERA_ROLL = [
  ['Camera/IMG_3318.jpg', 'forest-stream', '2026-04-14T10:12'],
  ['Download/IMG_3318 (1).jpg', 'forest-stream', '2026-04-20T21:40'],
  ['Restored/IMG_3318 (2).jpg', 'forest-stream', '2026-09-02T11:30'],
  ['Camera/IMG_1207.jpg', 'espresso-cup', '2026-01-18T08:05'],
  ['Camera/IMG_1544.jpg', 'wine-cellar-table', '2026-02-07T19:48'],
  ['Camera/IMG_5530.jpg', 'autumn-hillside', '2026-10-21T16:04'],
  ['Download/IMG_5530 (1).jpg', 'autumn-hillside', '2026-11-02T11:30'],
  ['Camera/IMG_4102.jpg', 'paint-brushes', '2026-06-02T14:26'],
  ['Download/IMG_4102 (1).jpg', 'paint-brushes', '2026-06-03T09:10'],
  ['Download/IMG_4102 (2).jpg', 'paint-brushes', '2026-06-03T09:11'],
  ['Restored/IMG_4102 (3).jpg', 'paint-brushes', '2026-09-02T11:31'],
  ['WhatsApp Images/IMG-20260911-WA0002.jpg', 'paint-brushes', '2026-09-11T18:22'],
  ['Camera/IMG_3705.jpg', 'dandelions-at-sunset', '2026-05-09T20:31'],
  ['Wallpapers/dandelions.jpg', 'dandelions-at-sunset', '2026-05-10T07:55', { isFavorite: true }],
  ['Camera/IMG_2260.jpg', 'tabby-cat-face', '2026-03-22T12:14'],
  ['Restored/IMG_2260 (1).jpg', 'tabby-cat-face', '2026-09-02T11:32'],
  ['Camera/IMG_2041.jpg', 'two-dogs-at-door', '2026-03-03T17:42:01'],
  ['Camera/IMG_2042.jpg', 'two-dogs-at-door-burst-1', '2026-03-03T17:42:02'],
  ['Camera/IMG_2043.jpg', 'two-dogs-at-door-burst-2', '2026-03-03T17:42:03', { isFavorite: true }],
  ['WhatsApp Images/IMG-20260304-WA0007.jpg', 'two-dogs-at-door-small', '2026-03-04T08:15'],
  ['Camera/IMG_4871.jpg', 'hilltop-sunset', '2026-08-21T20:04'],
  ['Edited/IMG_4871-edit.jpg', 'hilltop-sunset-brightened', '2026-08-21T22:37'],
  ['Camera/IMG_4533.jpg', 'mountain-trail', '2026-07-16T11:20'],
  ['WhatsApp Images/IMG-20260716-WA0011.jpg', 'mountain-trail-small', '2026-07-16T19:02'],
  ['Download/trail.jpg', 'mountain-trail-small', '2026-07-19T10:44'],
  ['Camera/IMG_5102.jpg', 'fig-in-red-bowl', '2026-09-19T13:09'],
  ['WhatsApp Images/IMG-20260919-WA0004.jpg', 'fig-in-red-bowl-small', '2026-09-19T13:30'],
];

async function loadPhoto([path, photoName, localTime, assetFields]) {
  const [folder, filename] = path.split('/');
  const uri = PHOTO_URIS[photoName];
  const blob = await (await fetch(uri)).blob();
  const createdAt = new Date(localTime).toISOString();
  return createImageFile(path, blob, {
    uri,
    folder,
    filename,
    createdAt,
    ...assetFields,
  });
}

async function loadPhotos(entries) {
  const emptyFile = buildFile('Download/IMG_0001.jpg', {
    filename: 'IMG_0001.jpg',
    folder: 'Download',
    uri: 'data:,',
    sizeBytes: 0,
  });
  return [...(await Promise.all(entries.map(loadPhoto))), emptyFile];
}

/** Real photos: exact copies, a burst, edits, downscaled copies and an empty file. */
export function loadSampleLibrary() {
  return loadPhotos(CAMERA_ROLL);
}

/** The photos of one month, among which there is no exact copy. */
export function loadUniqueLibrary() {
  return loadPhotos(
    CAMERA_ROLL.filter(([, , localTime]) => localTime.startsWith('2026-03')),
  );
}
