import {
  copyFile,
  DocumentDirectoryPath,
  exists,
  LibraryDirectoryPath,
  mkdir,
  moveFile,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import {
  deleteIfPresent,
  getParentDirectory,
  prepareExportPath,
} from './files';

const JOURNAL_SUFFIXES = ['-journal', '-shm', '-wal'];

// Where sqlite-storage puts `location: 'default'`. Neither is backed up.
const DATABASE_DIRECTORY =
  Platform.OS === 'ios'
    ? `${LibraryDirectoryPath}/LocalDatabase`
    : `${getParentDirectory(DocumentDirectoryPath)}/databases`;

const ARCHIVES_DIRECTORY = `${DATABASE_DIRECTORY}/archives`;

function getPath(fileName) {
  return `${DATABASE_DIRECTORY}/${fileName}`;
}

// The journals go last: a database without its journal can be inconsistent.
async function deleteFile(fileName) {
  for (const suffix of ['', ...JOURNAL_SUFFIXES]) {
    await deleteIfPresent(getPath(fileName + suffix));
  }
}

/** iOS refuses an existing target, and SQLite would apply its old journals. */
async function prepareTargetPath(fileName) {
  await deleteFile(fileName);
  return getPath(fileName);
}

export const databaseFiles = {
  hasFile: fileName => exists(getPath(fileName)),

  deleteFile,

  async copyFile(sourceName, targetName) {
    await copyFile(getPath(sourceName), await prepareTargetPath(targetName));
  },

  async renameFile(sourceName, targetName) {
    await moveFile(getPath(sourceName), await prepareTargetPath(targetName));
  },

  async moveFromCache(path, fileName) {
    await moveFile(path, await prepareTargetPath(fileName));
  },

  async moveToCache(fileName, cacheFileName) {
    const path = await prepareExportPath(cacheFileName);
    await moveFile(getPath(fileName), path);
    return path;
  },

  // The main file moves last, so a new database never meets an old journal.
  async archiveFile(fileName) {
    const outputDirectory = `${ARCHIVES_DIRECTORY}/${Date.now()}`;
    await mkdir(outputDirectory);
    for (const suffix of [...JOURNAL_SUFFIXES, '']) {
      const path = getPath(fileName + suffix);
      if (await exists(path)) {
        await moveFile(path, `${outputDirectory}/${fileName}${suffix}`);
      }
    }
  },

  deleteArchives: () => deleteIfPresent(ARCHIVES_DIRECTORY),
};
