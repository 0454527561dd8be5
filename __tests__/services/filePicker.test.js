import { File } from 'expo-file-system';
import { filePicker } from '../../src/services/filePicker';

const pickFileAsync = jest.spyOn(File, 'pickFileAsync');

test('returns the URI of a file of any type', async () => {
  pickFileAsync.mockResolvedValue({
    canceled: false,
    result: new File('file:///inbox/my%20backup'),
  });

  const pickedFile = await filePicker.pickFile();

  expect(pickFileAsync).toHaveBeenCalledWith();
  expect(pickedFile).toEqual({ uri: 'file:///inbox/my%20backup' });
});

test('returns null when the pick is cancelled', async () => {
  pickFileAsync.mockResolvedValue({ canceled: true, result: null });

  expect(await filePicker.pickFile()).toBeNull();
});
