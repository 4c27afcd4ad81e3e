import { MAX_SIGNATURE_PIXEL_COUNT } from '../domain/signatures';

// A constant, because changing it reloads the page and erases the drawing.
export const PAGE_STYLE = `
  .m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas {
    border: none;
    box-shadow: none;
  }
  .m-signature-pad--footer, img { display: none; }
`;

/**
 * Makes the page's canvas export at most MAX_SIGNATURE_PIXEL_COUNT pixels. The
 * library exports at the screen's resolution and has no option for the size.
 */
export const PAGE_SCRIPT = `
  document.querySelector('canvas').toDataURL = function (mimeType) {
    var pixelCount = this.width * this.height;
    var scale = Math.min(1, Math.sqrt(${MAX_SIGNATURE_PIXEL_COUNT} / pixelCount));
    var copy = document.createElement('canvas');
    copy.width = this.width * scale;
    copy.height = this.height * scale;
    var context = copy.getContext('2d');
    context.imageSmoothingQuality = 'high';
    context.drawImage(this, 0, 0, copy.width, copy.height);
    return copy.toDataURL(mimeType);
  };
  true;
`;
