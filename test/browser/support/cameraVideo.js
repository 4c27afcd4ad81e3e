const fs = require('node:fs');
const bwipjs = require('bwip-js');

const WIDTH = 640;
const HEIGHT = 480;
const FRAMES_PER_SECOND = 5;
const QUIET_ZONE_MODULES = 10;
const BAR_HEIGHT_MODULES = 40;
const BLACK_LUMA = 16;
const WHITE_LUMA = 235;
const NEUTRAL_CHROMA_PLANES = Buffer.alloc((WIDTH * HEIGHT) / 2, 128);

/** Returns the symbol as rows of modules, where 1 is dark. */
function encodeModules({ symbology = 'code128', text }) {
  const [{ sbs, pixs, pixx, pixy }] = bwipjs.raw(symbology, text, {});
  if (pixs) {
    return Array.from({ length: pixy }, (_, rowIndex) =>
      pixs.slice(rowIndex * pixx, (rowIndex + 1) * pixx),
    );
  }
  // A linear symbol is a list of widths that alternate between bar and space.
  const row = sbs.flatMap((width, index) => Array(width).fill(1 - (index % 2)));
  return Array(BAR_HEIGHT_MODULES).fill(row);
}

function drawLabel(lumaPlane, label) {
  const rows = encodeModules(label);
  const columnCount = rows[0].length;
  const scale = Math.floor(
    Math.min(
      WIDTH / (columnCount + 2 * QUIET_ZONE_MODULES),
      HEIGHT / (rows.length + 2 * QUIET_ZONE_MODULES),
    ),
  );
  if (scale < 1) {
    throw new Error(
      `Label exceeds the frame: text=${label.text} columnCount=${columnCount}`,
    );
  }
  const left = Math.floor((WIDTH - columnCount * scale) / 2);
  const top = Math.floor((HEIGHT - rows.length * scale) / 2);
  for (let y = 0; y < rows.length * scale; y += 1) {
    rows[Math.floor(y / scale)].forEach((isDark, columnIndex) => {
      if (isDark) {
        const offset = (top + y) * WIDTH + left + columnIndex * scale;
        lumaPlane.fill(BLACK_LUMA, offset, offset + scale);
      }
    });
  }
}

function createFrames(durationMs, label) {
  const lumaPlane = Buffer.alloc(WIDTH * HEIGHT, WHITE_LUMA);
  if (label) {
    drawLabel(lumaPlane, label);
  }
  const frame = Buffer.concat([
    Buffer.from('FRAME\n'),
    lumaPlane,
    NEUTRAL_CHROMA_PLANES,
  ]);
  return Array(Math.ceil((durationMs * FRAMES_PER_SECOND) / 1000)).fill(frame);
}

/**
 * Writes a Y4M video of `labels`, each `{ text, symbology, visibleMs, blankMs }`:
 * the label for `visibleMs`, then blank frames for `blankMs`. `symbology` is a
 * bwip-js name such as `code128` (the default), `ean13` or `qrcode`.
 */
function writeCameraVideo(videoPath, labels) {
  const header = `YUV4MPEG2 W${WIDTH} H${HEIGHT} F${FRAMES_PER_SECOND}:1 Ip A1:1 C420jpeg\n`;
  const frames = labels.flatMap(
    ({ visibleMs = 2000, blankMs = 400, ...label }) => [
      ...createFrames(visibleMs, label),
      ...createFrames(blankMs),
    ],
  );
  fs.writeFileSync(videoPath, Buffer.concat([Buffer.from(header), ...frames]));
}

module.exports = { writeCameraVideo };
