import { toByteArray } from 'base64-js';
import { computeTexture } from './lumaGrid';

// Phone screens are 18:9 or taller, and narrower than any camera's output.
const MIN_SCREEN_ASPECT_RATIO = 1.9;
const MAX_SCREEN_WIDTH_PX = 1440;

/** An asset with what its visual fingerprint says about the picture. */
export class FingerprintedPhoto {
  /**
   * @param {import('@/domain/model').PhotoAsset} asset
   * @param {import('./visualFingerprint').VisualFingerprint} fingerprint
   */
  constructor(asset, { dHash, lumaGrid, hasDocumentPixels }) {
    this.asset = asset;
    this.dHash = dHash;
    this.lumaGrid = lumaGrid;
    this.hasDocumentPixels = hasDocumentPixels;
    this.cachedTexture = null;
  }

  /** Computed on first use, because most photos never reach verification. */
  get texture() {
    this.cachedTexture ??= computeTexture(toByteArray(this.lumaGrid));
    return this.cachedTexture;
  }

  /** A forwarded screenshot loses the system's flag but keeps its shape. */
  get isScreenshot() {
    const { isScreenshot, width, height } = this.asset;
    return (
      isScreenshot ||
      (width > 0 &&
        width <= MAX_SCREEN_WIDTH_PX &&
        height >= width * MIN_SCREEN_ASPECT_RATIO)
    );
  }

  /** Two such pictures can differ in text that a thumbnail does not resolve. */
  get isDocumentImage() {
    return this.isScreenshot || this.hasDocumentPixels;
  }
}
