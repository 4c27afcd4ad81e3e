export function createFakeShare({ readFile }) {
  const share = {
    shareError: null,
    /** `{ fileName, mimeType, text }` of each shared file, oldest first. */
    sharedFiles: [],
    async shareFiles({ paths, mimeType }) {
      if (share.shareError) {
        throw share.shareError;
      }
      for (const path of paths) {
        const fileName = path.split('/').pop();
        share.sharedFiles.push({ fileName, mimeType, text: readFile(path) });
      }
    },
  };

  return share;
}
