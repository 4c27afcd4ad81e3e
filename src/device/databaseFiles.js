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

async function deleteJournals(fileName) {
  for (const suffix of JOURNAL_SUFFIXES) {
    await deleteIfPresent(getPath(fileName + suffix));
  }
}

// The journals go last: a database without its journal can be inconsistent.
async function deleteFile(fileName) {
  await deleteIfPresent(getPath(fileName));
  await deleteJournals(fileName);
}

/** Journals can outlive a connection, and hold copies of the file's pages. */
async function moveCheckpointedFile(fileName, targetPath) {
  await deleteJournals(fileName);
  await moveFile(getPath(fileName), targetPath);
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
    await moveCheckpointedFile(sourceName, await prepareTargetPath(targetName));
  },

  async moveFromCache(path, fileName) {
    await moveFile(path, await prepareTargetPath(fileName));
  },

  async moveToCache(fileName, cacheFileName) {
    const path = await prepareExportPath(cacheFileName);
    await moveCheckpointedFile(fileName, path);
    return path;
  },

  // Journals are copied, so an interruption never leaves the file without them.
  async archiveFile(fileName) {
    const outputDirectory = `${ARCHIVES_DIRECTORY}/${Date.now()}`;
    await mkdir(outputDirectory);
    for (const suffix of JOURNAL_SUFFIXES) {
      const path = getPath(fileName + suffix);
      if (await exists(path)) {
        await copyFile(path, `${outputDirectory}/${fileName}${suffix}`);
      }
    }
    await moveFile(getPath(fileName), `${outputDirectory}/${fileName}`);
    await deleteFile(fileName);
  },

  deleteArchives: () => deleteIfPresent(ARCHIVES_DIRECTORY),
};
