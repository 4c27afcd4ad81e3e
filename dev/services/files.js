/**
 * The cache directory, in memory. By path, a text file is `{ fileName, text }`
 * and a binary one is `{ fileName, blob }`.
 */
export function createFiles(clock) {
  const cache = new Map();
  let fileCount = 0;

  function getFile(path) {
    const file = cache.get(path);
    if (!file) {
      throw new Error('ENOENT: the path is not in the cache');
    }
    return file;
  }

  function addFile(file) {
    fileCount += 1;
    const path = `/cache/${fileCount}/${file.fileName}`;
    cache.set(path, { ...file, writeTime: clock.getTime() });
    return path;
  }

  return {
    getFile,
    addFile,

    writeFile: async (fileName, text) => addFile({ fileName, text }),

    async appendFile(path, text) {
      getFile(path).text += text;
    },

    async deleteFile(path) {
      getFile(path);
      cache.delete(path);
    },

    async clearCache(beforeTime = Infinity) {
      for (const [path, { writeTime }] of cache) {
        if (writeTime < beforeTime) {
          cache.delete(path);
        }
      }
    },
  };
}
