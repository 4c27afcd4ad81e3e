import fs from 'fs';
import path from 'path';

const ROOT_DIRECTORY = path.resolve(__dirname, '../../..');

// Metro loads these from src/, through a package field that Jest ignores.
const SOURCE_ENTRY_PACKAGES = [
  'react-native-camera-kit',
  'react-native-webview',
];

const PLATFORM_SOURCE_DIRECTORIES = [
  'src/device',
  'node_modules/react-native/Libraries',
  'node_modules/react-native-permissions/dist',
  'node_modules/@react-native-community/datetimepicker/src',
  ...SOURCE_ENTRY_PACKAGES.map(name => `node_modules/${name}/src`),
];

const ANDROID_EXTENSION = /\.android\.(js|tsx?)$/;

// Jest resolves as iOS: to `iosPath`, or to nothing for an Android-only file.
const PLATFORM_FILES = PLATFORM_SOURCE_DIRECTORIES.flatMap(directory =>
  fs
    .readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true })
    .filter(file => ANDROID_EXTENSION.test(file))
    .map(file => path.join(ROOT_DIRECTORY, directory, file)),
).map(androidPath => ({
  androidPath,
  iosPath: ['.ios.$1', '.native.$1', '.$1']
    .map(extension => androidPath.replace(ANDROID_EXTENSION, extension))
    .find(fs.existsSync),
}));

/** Resets the module registry and selects platform files as Metro does. */
export function selectPlatform(platform) {
  jest.resetModules();
  for (const name of SOURCE_ENTRY_PACKAGES) {
    jest.doMock(name, () => require(`${name}/src`));
  }
  for (const { androidPath, iosPath } of PLATFORM_FILES) {
    if (platform === 'android') {
      jest.doMock(
        iosPath ?? androidPath.replace(ANDROID_EXTENSION, ''),
        () => jest.requireActual(androidPath),
        { virtual: !iosPath },
      );
    } else if (iosPath) {
      jest.dontMock(iosPath);
    }
  }
}
