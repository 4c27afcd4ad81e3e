/* global btoa */
import {
  appendFile,
  CachesDirectoryPath,
  exists,
  mkdir,
  readDir,
  stat,
  TemporaryDirectoryPath,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { createId } from '../utils/ids';
import { encodeUtf8 } from '../utils/utf8';

// The system and the WebView keep their own entries in the same directories.
const APP_CACHE_ENTRY_PATTERNS = [
  /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i, // an export or a picked copy
  /^exports$/, // the exports of version 1.0
  /\.pdf$/, // an interrupted PDF conversion
  /-Inbox$/, // the iOS picker's copy of a file that was not read
];

export function getParentDirectory(path) {
  return path.slice(0, path.lastIndexOf('/'));
}

export async function deleteIfPresent(path) {
  if (await exists(path)) {
    await unlink(path);
    // Android ignores the result of File.delete().
    if (await exists(path)) {
      throw new Error('unlink resolved, but the path still exists');
    }
  }
}

/**
 * Returns a new path for the export `fileName`, so that it never replaces one
 * that another app is reading. Android shares only from the internal cache.
 */
export async function prepareExportPath(fileName) {
  const outputDirectory = `${CachesDirectoryPath}/${createId()}`;
  await mkdir(outputDirectory);
  return `${outputDirectory}/${fileName}`;
}

// The library's `utf8` encoding runs in JavaScript; `base64` passes through.
function encodeText(text) {
  return btoa(encodeUtf8(text));
}

export const files = {
  async writeFile(fileName, text) {
    const path = await prepareExportPath(fileName);
    await writeFile(path, encodeText(text), 'base64').catch(cause => {
      // The directory exists; iOS reports every failed write as ENOENT.
      throw cause.code === 'ENOENT'
        ? new Error('disk I/O error: call=writeFile', { cause })
        : cause;
    });
    return path;
  },

  async appendFile(path, text) {
    // Rejects if the system has evicted the file, which the library would recreate.
    await stat(path);
    await appendFile(path, encodeText(text), 'base64');
  },

  // Each export and each picked copy has a directory to itself.
  deleteFile: path => unlink(getParentDirectory(path)),

  async clearCache(beforeTime = Infinity) {
    for (const directory of [CachesDirectoryPath, TemporaryDirectoryPath]) {
      for (const { name, path, mtime } of await readDir(directory)) {
        if (
          mtime < beforeTime &&
          APP_CACHE_ENTRY_PATTERNS.some(pattern => pattern.test(name))
        ) {
          await unlink(path);
        }
      }
    }
  },
};
