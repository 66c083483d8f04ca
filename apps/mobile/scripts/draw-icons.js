// Draws the app's icons from assets/mark.svg. Run it after changing the mark.
const { join } = require('node:path');
const sharp = require('sharp');

const assets = join(__dirname, '../assets');
const SIDE = 1024;

const tile = radius =>
  Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${SIDE}" height="${SIDE}">
    <linearGradient id="blue" x2="0" y2="1"><stop stop-color="#1470C8"/><stop offset="1" stop-color="#08498A"/></linearGradient>
    <rect width="100%" height="100%" rx="${radius}" fill="url(#blue)"/></svg>`);
const clear = { create: { width: SIDE, height: SIDE, channels: 4, background: '#0000' } };

async function draw(name, ground, { scale = 1, side = SIDE, opaque = false } = {}) {
  const mark = await sharp(join(assets, 'mark.svg'))
    .resize(Math.round(SIDE * scale))
    .toBuffer();
  const whole = await sharp(ground)
    .composite([{ input: mark }])
    .png()
    .toBuffer();
  const sized = sharp(whole).resize(side);
  await (opaque ? sized.removeAlpha() : sized)
    .png({ compressionLevel: 9 })
    .toFile(join(assets, name));
}

Promise.all([
  draw('icon.png', tile(0), { opaque: true }),
  // Android masks an adaptive icon and its splash to a circle.
  draw('icon-foreground.png', clear, { scale: 0.68 }),
  draw('mark.png', tile(230), { side: 256 })
]);
