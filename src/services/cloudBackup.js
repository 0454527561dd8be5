import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import { ensureDirectory } from './directories';

/** Excludes `directory` and its contents from iCloud. On Android, `allowBackup` is false. */
export async function excludeFromCloudBackup(directory) {
  if (Platform.OS !== 'ios') return;

  // The library prepends file:// and parses the result, so the path stays percent-encoded.
  const encodedPath = ensureDirectory(directory).uri.replace('file://', '');
  await ReactNativeBlobUtil.ios.excludeFromBackupKey(encodedPath);
}
