import { File } from 'expo-file-system';

export const filePicker = {
  async pickFile() {
    // No type filter: a backup that was renamed must still be selectable.
    const { canceled, result } = await File.pickFileAsync();
    return canceled ? null : { uri: result.uri };
  },
};
