import fs from 'fs';
import path from 'path';

const DIRECTORY_NAMES = {
  android: {
    CachesDirectoryPath: 'cache',
    TemporaryDirectoryPath: 'cache',
    DocumentDirectoryPath: 'files',
  },
  ios: {
    CachesDirectoryPath: 'Library/Caches',
    TemporaryDirectoryPath: 'tmp/',
    DocumentDirectoryPath: 'Documents',
    LibraryDirectoryPath: 'Library',
  },
};

/** The ReactNativeFs module, on real files under `rootDirectory`. */
export function createFileSystemStub({ platform, rootDirectory }) {
  const constants = {};
  for (const [key, name] of Object.entries(DIRECTORY_NAMES[platform])) {
    constants[key] = path.join(rootDirectory, name);
    fs.mkdirSync(constants[key], { recursive: true });
  }

  return {
    getConstants: () => constants,
    exists: async filePath => fs.existsSync(filePath),
    stat: async filePath => ({ size: fs.statSync(filePath).size }),
    mkdir: async directory => fs.mkdirSync(directory, { recursive: true }),
    unlink: async filePath => fs.rmSync(filePath, { recursive: true }),
    readFile: async filePath => fs.readFileSync(filePath, 'base64'),
    writeFile: async (filePath, content) =>
      fs.writeFileSync(filePath, content, 'base64'),
    appendFile: async (filePath, content) =>
      fs.appendFileSync(filePath, content, 'base64'),
    readDir: async directory =>
      fs.readdirSync(directory).map(name => ({
        name,
        path: path.join(directory, name),
        mtime: fs.statSync(path.join(directory, name)).mtimeMs / 1000,
      })),
    copyFile: async (sourcePath, targetPath) =>
      fs.copyFileSync(
        sourcePath,
        targetPath,
        platform === 'ios' ? fs.constants.COPYFILE_EXCL : 0,
      ),
    async moveFile(sourcePath, targetPath) {
      if (platform === 'ios' && fs.existsSync(targetPath)) {
        throw new Error(`EEXIST: targetPath=${targetPath}`);
      }
      fs.renameSync(sourcePath, targetPath);
    },
  };
}
