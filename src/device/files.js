import {
  appendFile,
  CachesDirectoryPath,
  exists,
  mkdir,
  readDir,
  TemporaryDirectoryPath,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';

// Android shares files only from the internal cache.
const EXPORTS_DIRECTORY = `${CachesDirectoryPath}/exports`;

// The system and the WebView keep their own entries in the same directories.
const APP_CACHE_ENTRY_PATTERNS = [
  /^exports$/,
  /\.pdf$/, // an interrupted PDF conversion
  /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i, // an interrupted import copy
  /-Inbox$/, // the iOS picker's copy of a file that was not read
];

export function getParentDirectory(path) {
  return path.slice(0, path.lastIndexOf('/'));
}

export async function deleteIfPresent(path) {
  if (await exists(path)) {
    await unlink(path);
  }
}

/** Returns the path of the export `fileName`, with no file at it. */
export async function prepareExportPath(fileName) {
  const path = `${EXPORTS_DIRECTORY}/${fileName}`;
  await mkdir(EXPORTS_DIRECTORY);
  await deleteIfPresent(path);
  return path;
}

export const files = {
  async writeFile(fileName, text) {
    const path = await prepareExportPath(fileName);
    await writeFile(path, text);
    return path;
  },

  appendFile: (path, text) => appendFile(path, text),

  deleteFile: path => unlink(path),

  async clearCache() {
    for (const directory of [CachesDirectoryPath, TemporaryDirectoryPath]) {
      for (const { name, path } of await readDir(directory)) {
        if (APP_CACHE_ENTRY_PATTERNS.some(pattern => pattern.test(name))) {
          await unlink(path);
        }
      }
    }
  },
};
