const assert = require('node:assert/strict');
const { execSync } = require('node:child_process');

const EXPECTED_CLASS_BY_PLATFORM = {
  apple: 'StoreBillingModule',
  android: 'expo.modules.storebilling.StoreBillingModule',
};

function listLinkedClasses(platform) {
  const { modules: linkedPackages } = JSON.parse(
    execSync(
      `npx expo-modules-autolinking resolve --platform ${platform} --json`,
    ),
  );
  return linkedPackages
    .flatMap(linkedPackage => linkedPackage.projects ?? linkedPackage)
    .flatMap(project => project.modules ?? [])
    .map(nativeModule => nativeModule.class ?? nativeModule.classifier);
}

for (const [platform, expectedClass] of Object.entries(
  EXPECTED_CLASS_BY_PLATFORM,
)) {
  assert.ok(
    listLinkedClasses(platform).includes(expectedClass),
    `Autolinking did not resolve class=${expectedClass} for platform=${platform}`,
  );
  console.log(`${platform}: autolinking resolves ${expectedClass}`);
}
