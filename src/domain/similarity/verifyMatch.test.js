import { fromByteArray } from 'base64-js';
import { buildAsset } from '../../../test/builders';
import { FingerprintedPhoto } from './FingerprintedPhoto';
import { verifyMatch } from './verifyMatch';

// A spot is an isolated bright cell, which gives four strong coefficients.
const SPOT_COUNT = { textured: 20, lowTexture: 10, nearlyBlank: 2 };
const SPOTS_PER_ROW = 7;

const getTime = seconds => new Date(seconds * 1000).toISOString();

function buildPhoto(
  { firstSpot, spotCount, spotLuma },
  { hasDocumentPixels = false, ...assetFields },
) {
  const cells = new Uint8Array(256);
  for (let spot = firstSpot; spot < firstSpot + spotCount; spot++) {
    const row = 1 + 2 * Math.floor(spot / SPOTS_PER_ROW);
    const column = 1 + 2 * (spot % SPOTS_PER_ROW);
    cells[row * 16 + column] = spotLuma;
  }
  return new FingerprintedPhoto(buildAsset('photo', assetFields), {
    lumaGrid: fromByteArray(cells),
    hasDocumentPixels,
  });
}

/**
 * Verifies two photos, taken a minute apart, that share the fraction
 * `correlation` of their spots. `fields` apply to the second photo.
 */
function verifyPair(
  spotCount,
  correlation,
  { spotLuma = 100, ...fields } = {},
) {
  const firstSpot = Math.round(spotCount * (1 - correlation));
  return verifyMatch(
    buildPhoto(
      { firstSpot: 0, spotCount, spotLuma },
      { createdAt: getTime(0) },
    ),
    buildPhoto(
      { firstSpot, spotCount, spotLuma },
      { createdAt: getTime(60), ...fields },
    ),
  );
}

describe('textured photos', () => {
  it.each([
    [0.35, true],
    [0.25, false],
  ])('with correlation %f match: %s', (correlation, expected) => {
    expect(verifyPair(SPOT_COUNT.textured, correlation)).toBe(expected);
  });

  it('match when one is a camera photo with the shape of a screen', () => {
    expect(
      verifyPair(SPOT_COUNT.textured, 0.5, { width: 1800, height: 4000 }),
    ).toBe(true);
  });
});

describe('screenshots', () => {
  it('match an equal picture', () => {
    expect(verifyPair(SPOT_COUNT.textured, 1, { isScreenshot: true })).toBe(
      true,
    );
  });

  it.each([{ isScreenshot: true }, { width: 738, height: 1600 }])(
    'with %o do not match a picture that differs slightly',
    fields => {
      expect(verifyPair(SPOT_COUNT.textured, 0.95, fields)).toBe(false);
    },
  );
});

describe('low-texture photos', () => {
  it.each([
    [0.9, true],
    [0.8, false],
  ])('with correlation %f match: %s', (correlation, expected) => {
    expect(verifyPair(SPOT_COUNT.lowTexture, correlation)).toBe(expected);
  });

  it('match with a low correlation in a burst', () => {
    expect(
      verifyPair(SPOT_COUNT.lowTexture, 0.4, { createdAt: getTime(3) }),
    ).toBe(true);
  });

  it.each([getTime(4), null])(
    'are no burst when createdAt is %s',
    createdAt => {
      expect(verifyPair(SPOT_COUNT.lowTexture, 0.4, { createdAt })).toBe(false);
    },
  );

  it.each([{ hasDocumentPixels: true }, { mimeType: 'image/png' }])(
    'with %o must be almost equal, even in a burst',
    fields => {
      expect(
        verifyPair(SPOT_COUNT.lowTexture, 0.9, {
          ...fields,
          createdAt: getTime(0),
        }),
      ).toBe(false);
    },
  );
});

describe('blank photos', () => {
  it('do not match because of one shared spot in a burst', () => {
    expect(
      verifyPair(SPOT_COUNT.nearlyBlank, 0.5, { createdAt: getTime(0) }),
    ).toBe(false);
  });

  it('do not match because of equal noise', () => {
    expect(verifyPair(SPOT_COUNT.textured, 1, { spotLuma: 2 })).toBe(false);
  });
});
