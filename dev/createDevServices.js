import { isRunningInExpoGo } from 'expo';
import { Platform } from 'react-native';
import { createBrowserServices } from './browser/createBrowserServices';
import { seedDemoData } from './demo/seedDemoData';
import { createFakeBilling } from './fakeBilling';

function isDemoRequested() {
  return (
    process.env.EXPO_PUBLIC_DEMO === 'true' ||
    new URLSearchParams(globalThis.location?.search).has('demo')
  );
}

// A native module throws on import where its native code is absent, hence `import()`.
// The bundler drops the `else` branches from the browser's bundle.
async function createPlatformServices(storageName) {
  if (Platform.OS === 'web') {
    return createBrowserServices(storageName);
  } else if (isRunningInExpoGo()) {
    const { createExpoGoServices } =
      await import('./expoGo/createExpoGoServices');
    return createExpoGoServices(storageName);
  } else {
    const { createDeviceServices } =
      await import('../src/services/createDeviceServices');
    return createDeviceServices(storageName);
  }
}

export async function createDevServices() {
  const isDemo = isDemoRequested();
  const services = {
    ...(await createPlatformServices(isDemo ? 'offerleaf-demo' : 'offerleaf')),
    billing: createFakeBilling({ isPremium: isDemo }),
  };
  if (isDemo) await seedDemoData(services);
  // Browser tests define this function to reach the stand-ins.
  await globalThis.configureServices?.(services);
  return services;
}
