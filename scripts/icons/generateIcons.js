/** Renders the icon and splash images that app.json names. */
const path = require('node:path');
const sharp = require('sharp');
const { CANVAS_SIZE, drawIllustration } = require('./illustration');

const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets/images');

const INK = '#1A1A1A';
const CREAM = '#F4EDE2';
const GREEN = '#2EF24A';

const LIGHT_PALETTE = {
  outline: INK,
  shadow: INK,
  paper: 'white',
  sky: CREAM,
  sun: '#FFB224',
  nearPeak: GREEN,
  farPeak: '#B44A35',
  stamp: GREEN,
  checkMark: INK,
};
const DARK_PALETTE = { ...LIGHT_PALETTE, shadow: 'none' };
const MASK_PALETTE = {
  outline: 'black',
  shadow: 'none',
  paper: 'white',
  sky: 'black',
  sun: 'white',
  nearPeak: 'white',
  farPeak: 'white',
  stamp: 'white',
  checkMark: 'black',
};

// Android guarantees only a central circle: 66 of 108 dp in an adaptive icon,
// and 192 dp on the splash screen.
const ADAPTIVE_ICON_SCALE = 0.57;
const SPLASH_SCALE = 0.95;

function renderImage(options) {
  return sharp(Buffer.from(drawIllustration(options)));
}

/** Android tints a monochrome icon by its alpha channel alone. */
async function renderAlphaMask(scale) {
  const alpha = await renderImage({
    palette: MASK_PALETTE,
    scale,
    background: 'black',
  })
    .extractChannel('red')
    .toBuffer();
  return sharp({
    create: {
      width: CANVAS_SIZE,
      height: CANVAS_SIZE,
      channels: 3,
      background: 'black',
    },
  }).joinChannel(alpha);
}

async function generateIcons() {
  const imagesByFilename = {
    'icon.png': renderImage({
      palette: LIGHT_PALETTE,
      scale: 1,
      background: GREEN,
    }).removeAlpha(),
    'icon-dark.png': renderImage({ palette: DARK_PALETTE, scale: 1 }),
    'icon-tinted.png': renderImage({
      palette: MASK_PALETTE,
      scale: 1,
      background: 'black',
    }),
    'icon-foreground.png': renderImage({
      palette: LIGHT_PALETTE,
      scale: ADAPTIVE_ICON_SCALE,
    }),
    'icon-monochrome.png': await renderAlphaMask(ADAPTIVE_ICON_SCALE),
    'splash.png': renderImage({ palette: LIGHT_PALETTE, scale: SPLASH_SCALE }),
    'splash-dark.png': renderImage({
      palette: DARK_PALETTE,
      scale: SPLASH_SCALE,
    }),
  };
  for (const [filename, image] of Object.entries(imagesByFilename)) {
    await image.toFile(path.join(OUTPUT_DIRECTORY, filename));
  }
}

generateIcons();
