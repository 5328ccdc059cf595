const COMPRESSED_TYPES_BY_EXTENSION = {
  avif: 'image/avif',
  gif: 'image/gif',
  heic: 'image/heic',
  heif: 'image/heif',
  hif: 'image/heif',
  jpeg: 'image/jpeg',
  jpg: 'image/jpeg',
  jxl: 'image/jxl',
  png: 'image/png',
  webp: 'image/webp',
};

// The RAW types have the names that Android's MediaStore uses.
const TYPES_BY_EXTENSION = new Map(
  Object.entries({
    ...COMPRESSED_TYPES_BY_EXTENSION,
    bmp: 'image/bmp',
    tif: 'image/tiff',
    tiff: 'image/tiff',
    arw: 'image/x-sony-arw',
    cr2: 'image/x-canon-cr2',
    cr3: 'image/x-canon-cr3',
    dng: 'image/x-adobe-dng',
    nef: 'image/x-nikon-nef',
    nrw: 'image/x-nikon-nrw',
    orf: 'image/x-olympus-orf',
    pef: 'image/x-pentax-pef',
    raf: 'image/x-fuji-raf',
    rw2: 'image/x-panasonic-rw2',
    srw: 'image/x-samsung-srw',
  }),
);

/** Neither library reports a MIME type on iOS. */
export function getMimeType(filename) {
  const extension = filename.split('.').pop().toLowerCase();
  return TYPES_BY_EXTENSION.get(extension) ?? 'application/octet-stream';
}

/** True when the size of such a file always depends on its content. */
export function isCompressedMimeType(mimeType) {
  return Object.values(COMPRESSED_TYPES_BY_EXTENSION).includes(mimeType);
}
