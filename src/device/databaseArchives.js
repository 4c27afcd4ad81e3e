import {
  DocumentDirectoryPath,
  exists,
  LibraryDirectoryPath,
  mkdir,
  moveFile,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { DATABASE_FILE_NAME } from './database';
import { deleteIfPresent, getParentDirectory } from './files';

// The main file moves last, so a new database never meets an old journal.
const FILE_SUFFIXES = ['-journal', '-shm', '-wal', ''];

// Where sqlite-storage puts `location: 'default'`. Neither is backed up.
const DATABASE_DIRECTORY =
  Platform.OS === 'ios'
    ? `${LibraryDirectoryPath}/LocalDatabase`
    : `${getParentDirectory(DocumentDirectoryPath)}/databases`;

const ARCHIVES_DIRECTORY = `${DATABASE_DIRECTORY}/archives`;

export async function archiveDatabase() {
  const outputDirectory = `${ARCHIVES_DIRECTORY}/${Date.now()}`;
  await mkdir(outputDirectory);
  for (const suffix of FILE_SUFFIXES) {
    const fileName = DATABASE_FILE_NAME + suffix;
    const path = `${DATABASE_DIRECTORY}/${fileName}`;
    if (await exists(path)) {
      await moveFile(path, `${outputDirectory}/${fileName}`);
    }
  }
}

export function deleteDatabaseArchives() {
  return deleteIfPresent(ARCHIVES_DIRECTORY);
}
