import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createDeviceServices } from '../../src/services/createDeviceServices';

jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));
jest.mock('expo-sqlite', () => ({}));
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('react-native-blob-util', () => ({
  ios: { excludeFromBackupKey: jest.fn() },
}));

const listMethodNames = service =>
  Object.keys(service)
    .filter(name => typeof service[name] === 'function')
    .sort();

test('has the same services as the fakes, and the two views', () => {
  const expectedNames = [
    ...Object.keys(createFakeServices()),
    'DatePicker',
    'PdfView',
  ];

  expect(Object.keys(createDeviceServices()).sort()).toEqual(
    expectedNames.sort(),
  );
});

test.each([
  'databaseDriver',
  'filePicker',
  'fileSharing',
  'fileStorage',
  'haptics',
  'linking',
  'logoPicker',
  'logoStorage',
  'pdfPrinter',
])('%s has the same methods as its fake', serviceName => {
  expect(listMethodNames(createDeviceServices()[serviceName])).toEqual(
    listMethodNames(createFakeServices()[serviceName]),
  );
});

test('reports the version of the app config', () => {
  expect(createDeviceServices().appVersion).toBe('1.2.3');
});

test('excludes the data directory from iCloud backups on iOS only', () => {
  createDeviceServices();

  expect(ReactNativeBlobUtil.ios.excludeFromBackupKey.mock.calls).toEqual(
    Platform.select({ ios: [['/mock/document/offerleaf']], android: [] }),
  );
});
