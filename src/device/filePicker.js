/* global atob */
import {
  CachesDirectoryPath,
  readDir,
  readFile,
  stat,
} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import { decodeFileContent } from '../utils/utf8';
import { deleteIfPresent, files } from './files';

const UNKNOWN_FILE_NAME = 'Selected file';
const COPY_FILE_NAME = 'picked-document';
const ANDROID_EMPTY_FILE_ERROR = 'No data was copied to the destination file';

// The system's text can name the custodian's file, so only an errno is kept.
function createPickerError(callName, nativeMessage, code = 'none') {
  const errno = /\bE(?:NOSPC|NOENT|ACCES|PERM|IO|ROFS)\b/.exec(nativeMessage);
  return new Error(`${callName} failed: code=${code} errno=${errno ?? 'none'}`);
}

/** Resolves to the first document of a system dialog, or null on cancel. */
async function readDialogResult(callName, dialog) {
  try {
    const [document] = await dialog;
    return document;
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw createPickerError(callName, error.message, error.code);
  }
}

/** A copy that filled the storage stays, in a directory that is not reported. */
async function deletePartialCopy() {
  for (const { path } of await readDir(CachesDirectoryPath)) {
    await deleteIfPresent(`${path}/${COPY_FILE_NAME}`);
  }
}

async function copyDocument({ uri, size: reportedSize }, maxBytes) {
  if (reportedSize > maxBytes) {
    return { size: reportedSize, path: null };
  }
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: COPY_FILE_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.copyError === ANDROID_EMPTY_FILE_ERROR) {
    return { size: 0, path: null };
  }
  if (copy.status === 'error') {
    await deletePartialCopy();
    throw createPickerError('keepLocalCopy', copy.copyError);
  }
  const path = decodeURIComponent(copy.localUri);
  // A provider may report no size, so the copy is measured.
  const { size } = await stat(path);
  if (size === 0 || size > maxBytes) {
    await files.deleteFile(path);
    return { size, path: null };
  }
  return { size, path };
}

async function pickFileCopy({ maxBytes, onPick }) {
  // Every type is allowed, because providers mislabel CSV and JSON.
  const document = await readDialogResult('pick', pick());
  onPick?.();
  return (
    document && {
      name: document.name ?? UNKNOWN_FILE_NAME,
      ...(await copyDocument(document, maxBytes)),
    }
  );
}

async function readCopy({ path, ...file }) {
  if (!path) {
    return { ...file, header: '', text: file.size === 0 ? '' : null };
  }
  try {
    const binaryString = atob(await readFile(path, 'base64'));
    return { ...file, ...decodeFileContent(binaryString) };
  } finally {
    await files.deleteFile(path);
  }
}

export const filePicker = {
  pickFileCopy,

  async pickFile(options) {
    const file = await pickFileCopy(options);
    return file && readCopy(file);
  },

  async saveFile({ path, mimeType }) {
    const document = await readDialogResult(
      'saveDocuments',
      saveDocuments({
        sourceUris: [encodeURI(`file://${path}`)],
        fileName: path.split('/').pop(),
        mimeType,
        copy: true,
      }),
    );
    if (document?.error) {
      throw createPickerError('saveDocuments', document.error);
    }
    return document !== null;
  },
};
