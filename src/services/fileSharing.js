import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

// Android reads `mimeType`, and iOS reads `UTI`.
const SHARE_OPTIONS_BY_FILE_TYPE = {
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  zip: { mimeType: 'application/zip', UTI: 'public.zip-archive' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
};

export const fileSharing = {
  async shareFile({ uri, fileType }) {
    await shareAsync(uri, SHARE_OPTIONS_BY_FILE_TYPE[fileType]);
  },
  async shareText({ subject, message }) {
    // Android takes the subject from `title`, and iOS from the options.
    await Share.share({ title: subject, message }, { subject });
  },
};
