import sharp from 'sharp';
import { decodeThumbnail } from './decodeThumbnail';

/** A 24×16 gradient that differs under every flip and rotation. */
function buildGradientJpeg(orientation) {
  const raw = { width: 24, height: 16, channels: 1 };
  const pixels = Uint8Array.from(
    { length: raw.width * raw.height },
    (_, index) => (index % raw.width) * 3 + Math.floor(index / raw.width) * 11,
  );
  return sharp(pixels, { raw })
    .withMetadata({ orientation })
    .jpeg({ quality: 100 })
    .toBuffer();
}

describe('decodeThumbnail', () => {
  it.each([1, 2, 3, 4, 5, 6, 7, 8])(
    'applies EXIF orientation %d as libvips does',
    async orientation => {
      const jpeg = await buildGradientJpeg(orientation);
      const expected = await sharp(jpeg)
        .autoOrient()
        .ensureAlpha()
        .raw()
        .toBuffer({ resolveWithObject: true });

      const { width, height, data } = decodeThumbnail(jpeg.toString('base64'));

      const differences = data.map((value, index) =>
        Math.abs(value - expected.data[index]),
      );
      expect(expected.info).toMatchObject({ width, height });
      expect(Math.max(...differences)).toBeLessThanOrEqual(3);
    },
  );

  it('refuses an image that would block the thread', async () => {
    const jpeg = await sharp({
      create: { width: 1200, height: 1000, channels: 3, background: 'gray' },
    })
      .jpeg()
      .toBuffer();

    expect(() => decodeThumbnail(jpeg.toString('base64'))).toThrow(
      'maxResolutionInMP',
    );
  });
});
