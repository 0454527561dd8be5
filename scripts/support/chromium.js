// CommonJS, because tool configuration loads this file without Babel.
const { existsSync } = require('node:fs');
const path = require('node:path');

const EXECUTABLE_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'chrome.exe',
];

/** Returns CHROMIUM_PATH, or else the first Chromium executable on the PATH. */
function findChromiumPath() {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  if (CHROMIUM_PATH) {
    if (existsSync(CHROMIUM_PATH)) return CHROMIUM_PATH;
    throw new Error(`No file exists at CHROMIUM_PATH=${CHROMIUM_PATH}`);
  }

  const directories = PATH.split(path.delimiter);
  const executablePath = EXECUTABLE_NAMES.flatMap(name =>
    directories.map(directory => path.join(directory, name)),
  ).find(existsSync);
  if (executablePath) return executablePath;
  throw new Error(
    `None of ${EXECUTABLE_NAMES.join(', ')} is on the PATH. Install Chromium, or set CHROMIUM_PATH to its executable.`,
  );
}

module.exports = { findChromiumPath };
