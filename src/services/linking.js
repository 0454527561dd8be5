import { openSettings, openURL } from 'expo-linking';

export const linking = {
  openSettings,
  openUrl: openURL,
};
