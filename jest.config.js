const NODE_DIRECTORIES = [
  'backup',
  'database',
  'document',
  'domain',
  'i18n',
  'store',
];
const PLATFORM_DIRECTORIES = [
  'acceptance',
  'components',
  'features',
  'services',
];

// Name prefixes of the packages that ship ES modules, Flow or TypeScript.
const TRANSFORMED_PACKAGES = [
  '@?expo',
  '@?react-native',
  '@react-navigation',
  '@reduxjs',
  '@shopify/flash-list',
  'immer',
  'lucide-react-native',
  'react-redux',
  'standard-navigation',
];

const FAIL_ON_CONSOLE = '<rootDir>/__tests__/support/failOnConsole.js';
const GESTURE_HANDLER_SOURCE =
  '<rootDir>/node_modules/react-native-gesture-handler/src';

function createProject(displayName, directories) {
  return {
    displayName,
    roots: ['<rootDir>/__tests__', '<rootDir>/src'],
    testMatch: directories.map(
      directory => `<rootDir>/__tests__/${directory}/**/*.test.{js,jsx}`,
    ),
    setupFilesAfterEnv: [FAIL_ON_CONSOLE],
    clearMocks: true,
  };
}

function createPlatformProject(platform, directories) {
  return {
    ...createProject(platform, directories),
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: [
      '<rootDir>/__tests__/support/setUpReactNative.js',
      FAIL_ON_CONSOLE,
    ],
    // StatusBar keeps an immediate between tests, and Node hangs on clearing a fake one.
    fakeTimers: { doNotFake: ['setImmediate', 'clearImmediate'] },
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    ],
    // Metro bundles these sources too. The compiled files lose their worklets.
    moduleNameMapper: {
      '^react-native-gesture-handler$': GESTURE_HANDLER_SOURCE,
      '^react-native-gesture-handler/jest-utils$': `${GESTURE_HANDLER_SOURCE}/jestUtils`,
      '^react-native-gesture-handler/ReanimatedSwipeable$': `${GESTURE_HANDLER_SOURCE}/components/ReanimatedSwipeable`,
    },
  };
}

module.exports = {
  testTimeout: 180_000,
  projects: [
    createProject('node', NODE_DIRECTORIES),
    createPlatformProject('ios', [...PLATFORM_DIRECTORIES, 'theme']),
    createPlatformProject('android', PLATFORM_DIRECTORIES),
  ],
};
