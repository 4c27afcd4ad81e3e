/** The cache directory, in memory: `{ fileName, text }` by path. */
export function createFiles() {
  const cache = new Map();

  function getFile(path) {
    const file = cache.get(path);
    if (!file) {
      throw new Error(`File not found: path=${path}`);
    }
    return file;
  }

  return {
    getFile,

    async writeFile(fileName, text) {
      const path = `/cache/${fileName}`;
      cache.set(path, { fileName, text });
      return path;
    },

    async appendFile(path, text) {
      getFile(path).text += text;
    },

    async deleteFile(path) {
      getFile(path);
      cache.delete(path);
    },

    clearCache: async () => cache.clear(),
  };
}
