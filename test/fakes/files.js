import { Buffer } from 'buffer';
import { decodeFileContent } from '../../src/utils/utf8';

/** The `files`, `filePicker` and `pdf` services over one cache. */
export function createFakeFileServices(clock) {
  const contents = new Map();
  const writeTimes = new Map();

  function readFile(path) {
    if (!contents.has(path)) {
      throw new Error(`ENOENT: path=${path}`);
    }
    return contents.get(path);
  }

  const files = {
    contents,
    readFile,
    writeError: null,
    appendError: null,
    async writeFile(fileName, text) {
      if (files.writeError) {
        throw files.writeError;
      }
      if (!/^[\w-]+\.\w+$/.test(fileName)) {
        throw new Error(`Invalid file name: fileName=${fileName}`);
      }
      const path = `/cache/${fileName}`;
      contents.set(path, text);
      writeTimes.set(path, clock.getTime());
      return path;
    },
    async appendFile(path, text) {
      if (files.appendError) {
        throw files.appendError;
      }
      contents.set(path, readFile(path) + text);
    },
    async deleteFile(path) {
      readFile(path);
      contents.delete(path);
    },
    async clearCache(beforeTime = Infinity) {
      for (const [path, writeTime] of writeTimes) {
        if (writeTime < beforeTime) {
          contents.delete(path);
        }
      }
    },
  };

  function pickDocument(onPick) {
    onPick?.();
    const { nextFile } = filePicker;
    return nextFile && { ...nextFile, bytes: Buffer.from(nextFile.content) };
  }

  const filePicker = {
    /** `{ name, content }` with a string or bytes; null cancels. */
    nextFile: null,
    /** `{ name, content }` of each saved file, oldest first. */
    savedFiles: [],
    isSaveCancelled: false,
    saveError: null,

    async pickFile({ maxBytes, onPick }) {
      const document = pickDocument(onPick);
      if (!document) {
        return null;
      }
      const { name, bytes, size = bytes.length } = document;
      return size > maxBytes
        ? { name, size, header: '', text: null }
        : { name, size, ...decodeFileContent(bytes.toString('latin1')) };
    },

    async pickFileCopy({ maxBytes, onPick }) {
      const document = pickDocument(onPick);
      if (!document) {
        return null;
      }
      const { name, bytes, size = bytes.length } = document;
      const isCopied = size > 0 && size <= maxBytes;
      const path = isCopied ? await files.writeFile('copy.bin', bytes) : null;
      return { name, size, path };
    },

    async saveFile({ path }) {
      const content = readFile(path);
      if (filePicker.saveError) {
        throw filePicker.saveError;
      }
      if (!filePicker.isSaveCancelled) {
        filePicker.savedFiles.push({ name: path.split('/').pop(), content });
      }
      return !filePicker.isSaveCancelled;
    },
  };

  // The file holds the HTML; the browser tests render it to a real PDF.
  const pdf = {
    createPdf: ({ html, fileName }) => files.writeFile(fileName, html),
  };

  return { files, filePicker, pdf };
}
