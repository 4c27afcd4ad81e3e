import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';
import { serveWorkerMethods } from '../utils/workerRpc';

const READER_OPTIONS = {
  formats: ['EAN13', 'EAN8', 'UPCA', 'UPCE', 'Code128', 'Code39', 'QRCode'],
  textMode: 'Plain',
};

// The default location is a CDN.
prepareZXingModule({ overrides: { locateFile: () => decoderUrl } });

const canvas = new OffscreenCanvas(1, 1);
const context = canvas.getContext('2d', { willReadFrequently: true });

serveWorkerMethods({
  async decodeFrame(bitmap) {
    const { width, height } = bitmap;
    Object.assign(canvas, { width, height });
    context.drawImage(bitmap, 0, 0);
    bitmap.close();
    const pixels = context.getImageData(0, 0, width, height);
    const barcodes = await readBarcodes(pixels, READER_OPTIONS);
    return barcodes.map(barcode => barcode.text);
  },
});
