import { notificationAsync, selectionAsync } from 'expo-haptics';
import { haptics } from '../../src/services/haptics';

jest.mock('expo-haptics');

test('plays the success pattern', async () => {
  notificationAsync.mockResolvedValue();

  await haptics.notifySuccess();

  expect(notificationAsync).toHaveBeenCalledWith('success');
});

test.each([
  ['notifySelection', selectionAsync],
  ['notifySuccess', notificationAsync],
])('%s resolves when its native call fails', async (methodName, nativeCall) => {
  nativeCall.mockRejectedValue(new Error('No vibrator'));

  await expect(haptics[methodName]()).resolves.toBeUndefined();
  expect(nativeCall).toHaveBeenCalledTimes(1);
});
