// Checks the output of `npm run export:native`.
const assert = require('node:assert/strict');
const { readFileSync, statSync } = require('node:fs');
const path = require('node:path');

const EXPORT_DIRECTORY = path.join(__dirname, '../../build/native');
const MAX_BYTECODE_BYTES = 7_500_000;

function readJson(relativePath) {
  return JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, relativePath)));
}

const { fileMetadata } = readJson('metadata.json');

for (const platform of ['ios', 'android']) {
  const { bundle: bundlePath } = fileMetadata[platform];

  // Source paths are relative to the project root.
  const { sources } = readJson(`${bundlePath}.map`);
  assert.ok(
    sources.includes('/App.jsx'),
    `${bundlePath}.map does not list /App.jsx`,
  );
  const devSources = sources.filter(source => source.startsWith('/dev/'));
  assert.deepEqual(
    devSources,
    [],
    `${bundlePath} contains ${devSources.join(', ')}`,
  );

  assert.equal(
    path.extname(bundlePath),
    '.hbc',
    `${bundlePath} is not Hermes bytecode`,
  );
  const { size } = statSync(path.join(EXPORT_DIRECTORY, bundlePath));
  assert.ok(
    size <= MAX_BYTECODE_BYTES,
    `${bundlePath}: size=${size} exceeds MAX_BYTECODE_BYTES=${MAX_BYTECODE_BYTES}`,
  );

  console.log(`${platform}: ${size} bytes of Hermes bytecode, none from dev/`);
}
