const assert = require('node:assert/strict');
const { execSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { AndroidConfig } = require('expo/config-plugins');
const { packages } = require('../../package-lock.json');

const ROOT_DIRECTORY = path.join(__dirname, '../..');

const EXPECTED_REQUESTED_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'INTERNET',
  'READ_EXTERNAL_STORAGE',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
];
const EXPECTED_BLOCKED_PERMISSIONS = [
  'ACCESS_WIFI_STATE',
  'CAMERA',
  'DOWNLOAD_WITHOUT_NOTIFICATION',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'WAKE_LOCK',
];
const EXPECTED_USAGE_DESCRIPTIONS = [
  // Never shown. The App Store requires it because the image picker links the camera API.
  'NSCameraUsageDescription',
  // Added by expo-dev-client, whose build phase removes it from a release.
  'NSLocalNetworkUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

/** Prebuild edits package.json and overwrites ios/ and android/, so it runs on a copy. */
function generateNativeProjects(outputDirectory) {
  for (const name of ['app.json', 'package.json', 'modules', 'src']) {
    fs.cpSync(
      path.join(ROOT_DIRECTORY, name),
      path.join(outputDirectory, name),
      { recursive: true },
    );
  }
  fs.symlinkSync(
    path.join(ROOT_DIRECTORY, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
    'junction',
  );
  execSync('npx expo prebuild --no-install', {
    cwd: outputDirectory,
    stdio: 'inherit',
  });
}

async function readManifest(manifestPath) {
  const { manifest } =
    await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  return manifest;
}

/** Gradle merges these into the app's manifest. */
function readPackageManifests() {
  return Promise.all(
    Object.keys(packages)
      .map(packagePath =>
        path.join(
          ROOT_DIRECTORY,
          packagePath,
          'android/src/main/AndroidManifest.xml',
        ),
      )
      .filter(manifestPath => fs.existsSync(manifestPath))
      .map(readManifest),
  );
}

function listPermissions(manifests, { isBlocked }) {
  const names = manifests
    .flatMap(manifest => manifest['uses-permission'] ?? [])
    .map(element => element.$)
    .filter(attributes => (attributes['tools:node'] === 'remove') === isBlocked)
    .map(attributes => attributes['android:name'].split('.').at(-1));
  return [...new Set(names)].sort();
}

async function checkAndroidProject(outputDirectory) {
  const appManifest = await readManifest(
    path.join(outputDirectory, 'android/app/src/main/AndroidManifest.xml'),
  );
  const manifests = [appManifest, ...(await readPackageManifests())];
  const blockedPermissions = listPermissions([appManifest], {
    isBlocked: true,
  });
  const requestedPermissions = listPermissions(manifests, {
    isBlocked: false,
  }).filter(name => !blockedPermissions.includes(name));

  assert.deepEqual(requestedPermissions, EXPECTED_REQUESTED_PERMISSIONS);
  assert.deepEqual(blockedPermissions, EXPECTED_BLOCKED_PERMISSIONS);

  const [{ $: application }] = appManifest.application;
  assert.equal(application['android:allowBackup'], 'false');
  assert.equal(application['android:enableOnBackInvokedCallback'], 'false');
  console.log('android: permissions and backup setting are as expected');
}

function checkIosProject(outputDirectory) {
  const readAppFile = fileName =>
    fs.readFileSync(
      path.join(outputDirectory, 'ios/Offerleaf', fileName),
      'utf8',
    );

  assert.deepEqual(
    readAppFile('Info.plist')
      .match(/NS\w+UsageDescription/g)
      .sort(),
    EXPECTED_USAGE_DESCRIPTIONS,
  );

  const privacyManifest = readAppFile('PrivacyInfo.xcprivacy');
  assert.match(privacyManifest, /NSPrivacyTracking<\/key>\s*<false\/>/);
  assert.match(
    privacyManifest,
    /NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/,
  );
  console.log('ios: usage descriptions and privacy manifest are as expected');
}

async function checkPrebuild() {
  const outputDirectory = fs.mkdtempSync(
    path.join(os.tmpdir(), 'offerleaf-prebuild-'),
  );
  try {
    generateNativeProjects(outputDirectory);
    await checkAndroidProject(outputDirectory);
    checkIosProject(outputDirectory);
  } finally {
    fs.rmSync(outputDirectory, { recursive: true });
  }
}

checkPrebuild();
