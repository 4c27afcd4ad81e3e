import { downloadFile } from '../utils/download';

function downloadText({ fileName, text, mimeType }) {
  return downloadFile(fileName, new Blob([text], { type: mimeType }));
}

export function createShare(files, pdf) {
  return {
    async shareFiles({ paths, mimeType }) {
      for (const { fileName, text } of paths.map(files.getFile)) {
        if (mimeType === 'application/pdf') {
          await pdf.printDocument({ fileName, html: text });
        } else {
          await downloadText({ fileName, text, mimeType });
        }
      }
      return { isCancelled: false };
    },
    async shareText({ message, subject }) {
      await downloadText({
        fileName: `${subject}.txt`,
        text: message,
        mimeType: 'text/plain',
      });
      return { isCancelled: false };
    },
  };
}
