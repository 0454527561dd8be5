import 'react-native-gesture-handler/jestSetup';
import '@testing-library/react-native/dont-cleanup-after-each';
import { cleanupAsync, configure } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { setUpTests } from 'react-native-reanimated';
import { listAccessibilityViolations } from './accessibilityAudit';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

// jest-expo's own `randomUUID` returns undefined.
jest.mock('expo-crypto', () => ({
  randomUUID: require('node:crypto').randomUUID,
}));

// FlashList's own jestSetup refers to an export that version 2.0 does not have.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const listLayout = { x: 0, y: 0, width: 390, height: 900 };
  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
    ),
    measureParentSize: () => listLayout,
    measureFirstChildLayout: () => listLayout,
    measureItemLayout: () => ({ ...listLayout, height: 100 }),
  };
});

// On a slow machine, a toast could otherwise expire before its assertion.
jest.mock('react-native-toast-message', () => {
  const toastModule = jest.requireActual('react-native-toast-message');
  const { show } = toastModule.default;
  toastModule.default.show = options => show({ ...options, autoHide: false });
  return toastModule;
});

// React Native's mock of TextInput omits this method.
TextInput.prototype.setSelection = jest.fn();

setUpTests();

// The automatic cleanup yields first, which lets a list's timer fire outside `act`.
afterEach(async () => {
  // Every test also checks the role and the name of each control that it leaves rendered.
  const violations = listAccessibilityViolations();
  await cleanupAsync();
  expect(violations).toEqual([]);
});

// React Native loads components on first render, which a cold cache makes slow.
configure({ asyncUtilTimeout: 20_000 });
