const fs = require('node:fs');
const path = require('node:path');

const EXECUTABLE_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'chrome.exe',
];

const OFFLINE_FLAGS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-quic',
  '--disable-sync',
  '--no-first-run',
];

function findChromium({ CHROMIUM_PATH, PATH = '' } = process.env) {
  const candidatePaths = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : EXECUTABLE_NAMES.flatMap(name =>
        PATH.split(path.delimiter).map(directory => path.join(directory, name)),
      );
  const executablePath = candidatePaths.find(fs.existsSync);
  if (!executablePath) {
    const cause = CHROMIUM_PATH
      ? `CHROMIUM_PATH=${CHROMIUM_PATH} does not exist`
      : `PATH has none of ${EXECUTABLE_NAMES.join(', ')}`;
    throw new Error(
      `Chromium not found: ${cause}. Install Chromium or set CHROMIUM_PATH to its executable.`,
    );
  }
  return executablePath;
}

function getCameraFlags(videoPath) {
  return videoPath
    ? [
        '--use-fake-device-for-media-stream',
        '--use-fake-ui-for-media-stream',
        `--use-file-for-fake-video-capture=${videoPath}`,
      ]
    : ['--use-fake-device-for-media-stream=device-count=0'];
}

/**
 * Options for Playwright's `chromium.launch`. The camera loops the Y4M file at
 * `videoPath`; without one there is no camera, even if the host has a webcam.
 */
function getLaunchOptions({ videoPath } = {}) {
  return {
    executablePath: findChromium(),
    args: [...OFFLINE_FLAGS, ...getCameraFlags(videoPath)],
  };
}

module.exports = { findChromium, getLaunchOptions };
