import { unlink } from '@dr.pogodin/react-native-fs';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { THUMBNAIL_JPEG_QUALITY, THUMBNAIL_SIZE } from '../decodeThumbnail';
import { callNative } from '../nativeErrors';
import { runAndRelease } from '../sharedObjects';

// The manipulator scales bilinearly, which aliases beyond a factor of two.
const MAX_SOURCE_EDGE = THUMBNAIL_SIZE.width * 2;

async function loadResizedImage(uri) {
  // Given a URI, the manipulator would decode the photo at full size.
  const source = await Image.loadAsync(
    { uri },
    { maxWidth: MAX_SOURCE_EDGE, maxHeight: MAX_SOURCE_EDGE },
  );
  return runAndRelease(source, () =>
    runAndRelease(ImageManipulator.manipulate(source), context =>
      context.resize(THUMBNAIL_SIZE).renderAsync(),
    ),
  );
}

/** @returns {Promise<string>} A JPEG in base64. */
export async function renderAndroidThumbnail(uri) {
  const image = await callNative(
    `Decoding ${uri}`,
    () => loadResizedImage(uri),
    'undecodable',
  );
  // saveAsync always writes a file, so it fails on a full disk. That error must
  // not be `undecodable`, which the scan caches.
  const savedFile = await runAndRelease(image, () =>
    image.saveAsync({
      base64: true,
      compress: THUMBNAIL_JPEG_QUALITY,
      format: SaveFormat.JPEG,
    }),
  );
  await unlink(savedFile.uri);
  return savedFile.base64;
}
