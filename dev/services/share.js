// Chromium drops downloads beyond 10 a second.
const DOWNLOAD_INTERVAL_MS = 125;

async function downloadFile({ fileName, text, mimeType }) {
  const url = URL.createObjectURL(new Blob([text], { type: mimeType }));
  const link = document.createElement('a');
  link.href = url;
  link.download = fileName;
  link.click();
  await new Promise(resolve => setTimeout(resolve, DOWNLOAD_INTERVAL_MS));
  URL.revokeObjectURL(url);
}

export function createShare(files, pdf) {
  return {
    async shareFiles({ paths, mimeType }) {
      for (const { fileName, text } of paths.map(files.getFile)) {
        if (mimeType === 'application/pdf') {
          await pdf.printDocument({ fileName, html: text });
        } else {
          await downloadFile({ fileName, text, mimeType });
        }
      }
      return { isCancelled: false };
    },
    async shareText({ message, subject }) {
      await downloadFile({
        fileName: `${subject}.txt`,
        text: message,
        mimeType: 'text/plain',
      });
      return { isCancelled: false };
    },
  };
}
