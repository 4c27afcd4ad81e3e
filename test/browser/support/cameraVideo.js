const fs = require('node:fs');
const bwipjs = require('bwip-js');

const FRAME_SIZES = {
  portrait: { width: 720, height: 960 },
  landscape: { width: 960, height: 720 },
};
const FRAMES_PER_SECOND = 5;
const SCENE_DURATION_SECONDS = 2;
const BAR_HEIGHT_MODULES = 20;
const BLACK_LUMA = 16;
const WHITE_LUMA = 235;
const NEUTRAL_CHROMA = 128;

/** Returns the symbol as rows of modules, where 1 is dark. */
function encodeModules({ symbology = 'code128', text }) {
  const [{ sbs, pixs, pixx, pixy }] = bwipjs.raw(symbology, text, {
    // Code 93 requires its check characters, which bwip-js omits by default.
    includecheck: symbology === 'code93',
  });
  if (pixs) {
    return Array.from({ length: pixy }, (_, rowIndex) =>
      pixs.slice(rowIndex * pixx, (rowIndex + 1) * pixx),
    );
  }
  // A linear symbol is a list of widths that alternate between bar and space.
  const row = sbs.flatMap((width, index) => Array(width).fill(1 - (index % 2)));
  return Array(BAR_HEIGHT_MODULES).fill(row);
}

function drawLabel(lumaPlane, { width, height }, label) {
  const { offsetX = 0, offsetY = 0, moduleSize = 3 } = label;
  const rows = encodeModules(label);
  const labelWidth = rows[0].length * moduleSize;
  const labelHeight = rows.length * moduleSize;
  if (
    labelWidth + 2 * Math.abs(offsetX) > width ||
    labelHeight + 2 * Math.abs(offsetY) > height
  ) {
    throw new Error(
      `Label exceeds the frame: text=${label.text} labelWidth=${labelWidth} labelHeight=${labelHeight}`,
    );
  }
  const left = Math.floor((width - labelWidth) / 2) + offsetX;
  const top = Math.floor((height - labelHeight) / 2) + offsetY;
  for (let y = 0; y < labelHeight; y += 1) {
    rows[Math.floor(y / moduleSize)].forEach((isDark, columnIndex) => {
      if (isDark) {
        const offset = (top + y) * width + left + columnIndex * moduleSize;
        lumaPlane.fill(BLACK_LUMA, offset, offset + moduleSize);
      }
    });
  }
}

function createFrames(frameSize, labels) {
  const pixelCount = frameSize.width * frameSize.height;
  const lumaPlane = Buffer.alloc(pixelCount, WHITE_LUMA);
  labels.forEach(label => drawLabel(lumaPlane, frameSize, label));
  const frame = Buffer.concat([
    Buffer.from('FRAME\n'),
    lumaPlane,
    Buffer.alloc(pixelCount / 2, NEUTRAL_CHROMA),
  ]);
  return Array(SCENE_DURATION_SECONDS * FRAMES_PER_SECOND).fill(frame);
}

/**
 * Writes a Y4M video of `scenes`, each an array of the labels in view. A label
 * is `{ text, symbology, offsetX, offsetY, moduleSize }`: `symbology` is a
 * bwip-js name, and the offsets are pixels from the center of the frame.
 */
function writeCameraVideo(videoPath, scenes, orientation = 'portrait') {
  const frameSize = FRAME_SIZES[orientation];
  const header = `YUV4MPEG2 W${frameSize.width} H${frameSize.height} F${FRAMES_PER_SECOND}:1 Ip A1:1 C420jpeg\n`;
  const frames = scenes.flatMap(labels => createFrames(frameSize, labels));
  fs.writeFileSync(videoPath, Buffer.concat([Buffer.from(header), ...frames]));
}

module.exports = { writeCameraVideo };
