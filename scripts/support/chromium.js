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
  const configuredPath = process.env.CHROMIUM_PATH;
  if (configuredPath) {
    if (existsSync(configuredPath)) return configuredPath;
    throw new Error(`No file exists at CHROMIUM_PATH=${configuredPath}`);
  }

  const directories = process.env.PATH.split(path.delimiter);
  const executablePath = EXECUTABLE_NAMES.flatMap(name =>
    directories.map(directory => path.join(directory, name)),
  ).find(existsSync);
  if (executablePath) return executablePath;
  throw new Error(
    `None of ${EXECUTABLE_NAMES.join(', ')} is on the PATH. Install Chromium, or set CHROMIUM_PATH to its executable.`,
  );
}

module.exports = { findChromiumPath };
