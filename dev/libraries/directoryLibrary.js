import pMap from 'p-map';
import { createImageFile } from './createImageFile';

// Browsers report no MIME type for these on some systems.
const UNTYPED_IMAGE_EXTENSION =
  /\.(heic|heif|dng|arw|cr2|cr3|nef|orf|raf|rw2)$/i;

function isImage(browserFile) {
  return (
    browserFile.type.startsWith('image/') ||
    UNTYPED_IMAGE_EXTENSION.test(browserFile.name)
  );
}

function loadFile(browserFile) {
  const path = browserFile.webkitRelativePath;
  return createImageFile(path, browserFile, {
    uri: URL.createObjectURL(browserFile),
    filename: browserFile.name,
    folder: path.split('/').at(-2),
    createdAt: new Date(browserFile.lastModified).toISOString(),
  });
}

/** @param {File[]} browserFiles From a directory input. */
export function loadDirectoryFiles(browserFiles) {
  return pMap(browserFiles.filter(isImage), loadFile, { concurrency: 4 });
}
