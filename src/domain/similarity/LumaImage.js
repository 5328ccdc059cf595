const MAX_CHANNEL_VALUE = 255;

/** Returns a channel value as it appears on a white background. */
export function blendWithWhite(value, alpha) {
  if (alpha === MAX_CHANNEL_VALUE) return value;
  return Math.round(
    MAX_CHANNEL_VALUE -
      ((MAX_CHANNEL_VALUE - value) * alpha) / MAX_CHANNEL_VALUE,
  );
}

/** Entry (x, y) is the total luma of the pixels left of x and above y. */
function buildSummedAreaTable({ width, height, data }) {
  const stride = width + 1;
  const sums = new Uint32Array(stride * (height + 1));
  let offset = 0;
  for (let y = 1; y <= height; y++) {
    let rowSum = 0;
    for (let x = 1; x <= width; x++, offset += 4) {
      // The BT.601 weights, in 256ths.
      const luma =
        (77 * data[offset] + 150 * data[offset + 1] + 29 * data[offset + 2]) >>
        8;
      rowSum += blendWithWhite(luma, data[offset + 3]);
      sums[y * stride + x] = sums[(y - 1) * stride + x] + rowSum;
    }
  }
  return sums;
}

function interpolate(start, end, fraction) {
  return start + (end - start) * fraction;
}

/** The luma of a thumbnail, which can be resampled to any size. */
export class LumaImage {
  /** @param {import('@/services/interfaces').Thumbnail} thumbnail */
  constructor(thumbnail) {
    this.width = thumbnail.width;
    this.height = thumbnail.height;
    this.sums = buildSummedAreaTable(thumbnail);
  }

  /**
   * A pixel on a cell boundary counts toward each cell by its covered area, so
   * the grid does not depend on the thumbnail's dimensions.
   *
   * @returns {Uint8Array} The mean luma of each cell, row by row.
   */
  resampleToGrid(columnCount, rowCount) {
    const cellWidth = this.width / columnCount;
    const cellHeight = this.height / rowCount;
    const grid = new Uint8Array(columnCount * rowCount);
    let top = this.getCornerSums(0, columnCount);
    for (let row = 0; row < rowCount; row++) {
      const bottom = this.getCornerSums((row + 1) * cellHeight, columnCount);
      for (let column = 0; column < columnCount; column++) {
        const sum =
          bottom[column + 1] - bottom[column] - top[column + 1] + top[column];
        grid[row * columnCount + column] = Math.round(
          sum / (cellWidth * cellHeight),
        );
      }
      top = bottom;
    }
    return grid;
  }

  /**
   * Interpolates the summed-area table at each column boundary on the line `y`.
   *
   * @private
   */
  getCornerSums(y, columnCount) {
    const { width, height, sums } = this;
    const top = Math.min(Math.floor(y), height - 1);
    const cornerSums = [];
    for (let column = 0; column <= columnCount; column++) {
      const x = (column * width) / columnCount;
      const left = Math.min(Math.floor(x), width - 1);
      const topIndex = top * (width + 1) + left;
      const bottomIndex = topIndex + width + 1;
      cornerSums.push(
        interpolate(
          interpolate(sums[topIndex], sums[topIndex + 1], x - left),
          interpolate(sums[bottomIndex], sums[bottomIndex + 1], x - left),
          y - top,
        ),
      );
    }
    return cornerSums;
  }
}
