const CANVAS_SIZE = 1024;
const OUTLINE_WIDTH = 22;

/** Draws a photo print that is centered on the origin. */
function drawPrint({ outline, shadow, paper, sky, sun, nearPeak, farPeak }) {
  return `
    <rect x="-235" y="-255" width="542" height="582" fill="${shadow}"/>
    <g stroke="${outline}" stroke-width="${OUTLINE_WIDTH}">
      <rect x="-260" y="-280" width="520" height="560" fill="${paper}"/>
      <svg x="-205" y="-225" width="410" height="400">
        <rect width="410" height="400" fill="${sky}" stroke="none"/>
        <circle cx="298" cy="105" r="50" fill="${sun}"/>
        <path d="M160 420 292 222 470 420Z" fill="${farPeak}"/>
        <path d="M-60 420 128 138 330 420Z" fill="${nearPeak}"/>
      </svg>
      <rect x="-205" y="-225" width="410" height="400" fill="none" stroke-width="16"/>
    </g>`;
}

function drawStamp({ outline, stamp, checkMark }) {
  return `
    <rect x="-105" y="-105" width="210" height="210" fill="${stamp}"
      stroke="${outline}" stroke-width="${OUTLINE_WIDTH}"/>
    <path d="M-58 0 -16 42 60 -44" fill="none" stroke="${checkMark}" stroke-width="38"/>`;
}

/**
 * Draws a stamped photo print in front of its uncolored copy.
 *
 * @param {{ palette: object, scale: number, background?: string }} options
 * @returns {string} A square SVG document.
 */
function drawIllustration({ palette, scale, background = 'none' }) {
  const { paper } = palette;
  const copyPalette = {
    ...palette,
    sun: paper,
    nearPeak: paper,
    farPeak: paper,
  };
  const center = CANVAS_SIZE / 2;
  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="${CANVAS_SIZE}" height="${CANVAS_SIZE}">
      <rect width="100%" height="100%" fill="${background}"/>
      <g transform="translate(${center} ${center}) scale(${scale})">
        <g transform="translate(-120 14) rotate(-13) scale(0.84)">${drawPrint(copyPalette)}</g>
        <g transform="translate(50 -20) rotate(4)">${drawPrint(palette)}</g>
        <g transform="translate(255 215) rotate(-8)">${drawStamp(palette)}</g>
      </g>
    </svg>`;
}

module.exports = { CANVAS_SIZE, drawIllustration };
