import { expose } from 'comlink';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';

const READER_OPTIONS = {
  formats: [
    'Codabar',
    'Code128',
    'Code39',
    'Code93',
    'DataMatrix',
    'EAN13',
    'EAN8',
    'ITF',
    'QRCode',
    'UPCA',
    'UPCE',
  ],
  textMode: 'Plain',
};

// The default location is a CDN.
prepareZXingModule({ overrides: { locateFile: () => decoderUrl } });

const canvas = new OffscreenCanvas(1, 1);
const context = canvas.getContext('2d', { willReadFrequently: true });

expose({
  /** Gives each code with its center's offset from the frame's, in pixels. */
  async decodeFrame(bitmap) {
    const { width, height } = bitmap;
    Object.assign(canvas, { width, height });
    context.drawImage(bitmap, 0, 0);
    bitmap.close();
    const pixels = context.getImageData(0, 0, width, height);
    const barcodes = await readBarcodes(pixels, READER_OPTIONS);
    return barcodes.map(({ text, position: { topLeft, bottomRight } }) => ({
      code: text,
      offsetX: (topLeft.x + bottomRight.x - width) / 2,
      offsetY: (topLeft.y + bottomRight.y - height) / 2,
    }));
  },
});
