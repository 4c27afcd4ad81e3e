// A binary string has one character per byte, as `atob` and `btoa` use. The URI
// functions are the only native UTF-8 codec for such strings on Hermes.

const HEADER_BYTE_COUNT = 16;

/** Returns the UTF-8 bytes of `text` as a binary string. */
export function encodeUtf8(text) {
  return unescape(encodeURI(text));
}

/**
 * Returns the `header` bytes of `binaryString`, which identify a binary format,
 * and its `text`, which is null unless all of it is valid UTF-8.
 */
export function decodeFileContent(binaryString) {
  const header = binaryString.slice(0, HEADER_BYTE_COUNT);
  try {
    return { header, text: decodeURIComponent(escape(binaryString)) };
  } catch (error) {
    if (error.name !== 'URIError') {
      throw error;
    }
    return { header, text: null };
  }
}
