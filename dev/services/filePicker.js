import { decodeFileContent } from '../../src/utils/utf8';
import { downloadFile } from '../utils/download';

function showFileChooser(onPick) {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    hidden: true,
  });
  document.body.append(input);
  return new Promise(resolve => {
    input.addEventListener('change', () => resolve(input.files[0]));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  }).finally(() => {
    input.remove();
    onPick?.();
  });
}

function readBinaryString(file) {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsBinaryString(file);
  });
}

export function createFilePicker(files) {
  return {
    async pickFile({ maxBytes, onPick }) {
      const file = await showFileChooser(onPick);
      if (!file) {
        return null;
      }
      const { name, size } = file;
      return size > maxBytes
        ? { name, size, header: '', text: null }
        : { name, size, ...decodeFileContent(await readBinaryString(file)) };
    },

    async pickFileCopy({ maxBytes, onPick }) {
      const blob = await showFileChooser(onPick);
      if (!blob) {
        return null;
      }
      const { name, size } = blob;
      const isCopied = size > 0 && size <= maxBytes;
      const path = isCopied
        ? files.addFile({ fileName: 'import', blob })
        : null;
      return { name, size, path };
    },

    // A download stands in for the save dialog, and cannot report a cancel.
    async saveFile({ path, mimeType }) {
      const { fileName, blob } = files.getFile(path);
      await downloadFile(fileName, new Blob([blob], { type: mimeType }));
      return true;
    },
  };
}
