import { readFile, stat, unlink } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import { getParentDirectory } from './files';

const UNKNOWN_FILE_NAME = 'Selected file';
const ANDROID_EMPTY_FILE_ERROR = 'No data was copied to the destination file';

async function pickDocument() {
  try {
    // Every type is allowed, because providers mislabel CSV and JSON.
    const [document] = await pick();
    return document;
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

async function readDocument({ uri, size: reportedSize }, maxBytes) {
  if (reportedSize > maxBytes) {
    return { size: reportedSize, text: null };
  }
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'import' }],
    destination: 'cachesDirectory',
  });
  if (copy.copyError === ANDROID_EMPTY_FILE_ERROR) {
    return { size: 0, text: '' };
  }
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: copyError=${copy.copyError}`);
  }
  const path = decodeURIComponent(copy.localUri);
  try {
    // A provider may report no size, so the copy is measured.
    const { size } = await stat(path);
    return { size, text: size > maxBytes ? null : await readFile(path) };
  } finally {
    await unlink(getParentDirectory(path));
  }
}

export const filePicker = {
  async pickFile({ maxBytes }) {
    const document = await pickDocument();
    return (
      document && {
        name: document.name ?? UNKNOWN_FILE_NAME,
        ...(await readDocument(document, maxBytes)),
      }
    );
  },
};
