import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { getDeviceLocale } from './deviceLocale';
import { logoPicker } from './logoPicker';

/** The services that work wherever Expo runs. */
export const commonServices = {
  logoPicker,
  getDeviceLocale,
  getCurrentDate: () => new Date(),
  createId: randomUUID,
  appVersion: Constants.expoConfig.version,
};
