import { randomUUID } from 'crypto';
import fs from 'fs';
import path from 'path';
import { fileURLToPath, pathToFileURL } from 'url';

function writeNestedFile(pathSegments, content) {
  const filePath = path.join(...pathSegments);
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  fs.writeFileSync(filePath, content);
  return pathToFileURL(filePath).href;
}

function createCancelError() {
  return Object.assign(new Error('user canceled the document picker'), {
    code: 'OPERATION_CANCELED',
  });
}

/**
 * RNDocumentPicker. `nextFile` is `{ name, content, size }`; null cancels.
 * `savedFiles` holds `{ name, content }`, oldest first.
 */
export function createDocumentPickerStub({ platform, directories }) {
  const { CachesDirectoryPath, TemporaryDirectoryPath } = directories;
  let sourcePath;

  function showSaveDialog({ sourceUris: [sourceUri] }) {
    if (stub.isSaveCancelled) {
      throw createCancelError();
    }
    if (sourceUri.includes(' ')) {
      throw new Error(`URL is not percent-encoded: sourceUri=${sourceUri}`);
    }
    sourcePath = fileURLToPath(sourceUri);
  }

  const stub = {
    nextFile: null,
    savedFiles: [],
    isSaveCancelled: false,

    // Android's dialog creates the target; writeDocuments then fills it.
    async saveDocument(options) {
      showSaveDialog(options);
      if (!options.mimeType) {
        throw new Error('MIME type could not be determined from the URI');
      }
      return { uri: `content://downloads/document/${options.fileName}` };
    },

    async writeDocuments(options) {
      if (platform === 'ios') {
        showSaveDialog(options);
      }
      const name = path.basename(options.uri ?? sourcePath);
      stub.savedFiles.push({ name, content: fs.readFileSync(sourcePath) });
      if (platform === 'ios' && !options.copy) {
        fs.rmSync(sourcePath);
      }
      return [{ uri: options.uri ?? `file:///${name}`, name, error: null }];
    },

    async pick() {
      if (!stub.nextFile) {
        throw createCancelError();
      }
      const {
        name,
        content,
        size = Buffer.byteLength(content),
      } = stub.nextFile;
      const uri =
        platform === 'android'
          ? `content://downloads/document/${encodeURIComponent(name)}`
          : writeNestedFile(
              [TemporaryDirectoryPath, 'com.lendtag-Inbox', name],
              content,
            );
      return [{ uri, name, size, type: 'application/octet-stream' }];
    },

    async keepLocalCopy({ files: [{ uri, fileName }] }) {
      const { content } = stub.nextFile;
      const localUri = writeNestedFile(
        [CachesDirectoryPath, randomUUID(), fileName],
        content,
      );
      if (platform === 'ios') {
        fs.rmSync(fileURLToPath(uri));
      } else if (content.length === 0) {
        const copyError = 'No data was copied to the destination file';
        return [{ status: 'error', sourceUri: uri, copyError }];
      }
      return [{ status: 'success', sourceUri: uri, localUri }];
    },
  };
  return stub;
}

/** RNShare. `sharedFiles` holds `{ fileName, mimeType, text }`, oldest first. */
export function createShareStub({ platform, directories }) {
  const stub = {
    result: { success: true, message: '' },
    sharedFiles: [],
    getConstants: () => ({}),
    isBase64File: async url => url.startsWith('data:'),

    async open({ url, urls = [url], type }) {
      for (const filePath of urls.map(fileUrl => fileURLToPath(fileUrl))) {
        if (
          platform === 'android' &&
          !filePath.startsWith(directories.CachesDirectoryPath)
        ) {
          throw new Error(`Outside the FileProvider: filePath=${filePath}`);
        }
        stub.sharedFiles.push({
          fileName: path.basename(filePath),
          mimeType: type,
          text: fs.readFileSync(filePath, 'utf8'),
        });
      }
      return stub.result;
    },
  };
  return stub;
}

/** HtmlToPdf. The output file holds the HTML. */
export function createPdfStub({ platform, directories }) {
  let isConverting = false;
  const stub = {
    isDiskFull: false,

    async convert({ html, fileName }) {
      if (isConverting) {
        throw new Error('Another PDF conversion is currently in progress');
      }
      isConverting = true;
      await Promise.resolve();
      isConverting = false;

      const suffix = platform === 'android' ? randomUUID() : '';
      const filePath = path.join(
        directories.TemporaryDirectoryPath,
        `${fileName}${suffix}.pdf`,
      );
      if (!stub.isDiskFull) {
        fs.writeFileSync(filePath, html);
      } else if (platform === 'android') {
        throw new Error('Please retry, Error occurred generating the pdf');
      }
      return { filePath, numberOfPages: '1', base64: '' };
    },
  };
  return stub;
}
