export function createFakeShare({ readFile }) {
  function openShareSheet(subject, recordContent) {
    if (share.shareError) {
      throw share.shareError;
    }
    if (!share.isCancelled) {
      recordContent();
      share.subjects.push(subject);
    }
    return { isCancelled: share.isCancelled };
  }

  const share = {
    shareError: null,
    /** While true, each share is reported as cancelled and is not recorded. */
    isCancelled: false,
    /** `{ fileName, mimeType, text }` of each shared file, oldest first. */
    sharedFiles: [],
    /** `{ message, subject }` of each shared text, oldest first. */
    sharedTexts: [],
    /** The subject of each share, oldest first. */
    subjects: [],
    shareFiles: async ({ paths, mimeType, subject }) =>
      openShareSheet(subject, () => {
        for (const path of paths) {
          const fileName = path.split('/').pop();
          share.sharedFiles.push({ fileName, mimeType, text: readFile(path) });
        }
      }),
    shareText: async ({ message, subject }) =>
      openShareSheet(subject, () =>
        share.sharedTexts.push({ message, subject }),
      ),
  };

  return share;
}
