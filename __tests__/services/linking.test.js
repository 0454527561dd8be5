import { Linking } from 'react-native';
import { linking } from '../../src/services/linking';

test('opens the system settings of the app', async () => {
  await linking.openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('opens a URL unchanged', async () => {
  await linking.openUrl('mailto:a@client.example?subject=Q%26A');

  expect(Linking.openURL).toHaveBeenCalledWith(
    'mailto:a@client.example?subject=Q%26A',
  );
});

test('rejects when no app handles the URL', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No activity found'));

  await expect(linking.openUrl('mailto:a@client.example')).rejects.toThrow(
    'No activity found',
  );
});
