import { Buffer } from 'buffer';

/** The `files`, `filePicker` and `pdf` services over one cache. */
export function createFakeFileServices() {
  const contents = new Map();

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
    async clearCache() {
      contents.clear();
    },
  };

  const filePicker = {
    /** `{ name, content }` with a string or a Buffer; null cancels. */
    nextFile: null,
    async pickFile({ maxBytes }) {
      if (!filePicker.nextFile) {
        return null;
      }
      const bytes = Buffer.from(filePicker.nextFile.content);
      return {
        name: filePicker.nextFile.name,
        size: bytes.length,
        text: bytes.length > maxBytes ? null : bytes.toString('utf8'),
      };
    },
  };

  // The file holds the HTML; the browser tests render it to a real PDF.
  const pdf = {
    createPdf: ({ html, fileName }) => files.writeFile(fileName, html),
  };

  return { files, filePicker, pdf };
}
