import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { fileSharing } from '../../src/services/fileSharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test.each([
  ['pdf', 'application/pdf', 'com.adobe.pdf'],
  ['zip', 'application/zip', 'public.zip-archive'],
  ['csv', 'text/csv', 'public.comma-separated-values-text'],
])('shares a %s file as %s and %s', async (fileType, mimeType, UTI) => {
  await fileSharing.shareFile({ uri: 'file:///cache/export', fileType });

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/export', {
    mimeType,
    UTI,
  });
});

test('passes the subject of a text where each platform reads it', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await fileSharing.shareText({ subject: 'PR-0007', message: 'Any news?' });

  expect(Share.share).toHaveBeenCalledWith(
    { title: 'PR-0007', message: 'Any news?' },
    { subject: 'PR-0007' },
  );
});
