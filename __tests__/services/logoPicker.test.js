import { ImageManipulator } from 'expo-image-manipulator';
import {
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';
import { logoPicker } from '../../src/services/logoPicker';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ...jest.requireActual('expo-image-manipulator'),
  ImageManipulator: { manipulate: jest.fn() },
}));

function mockPickedImage(width, height) {
  const image = {
    width,
    height,
    saveAsync: jest.fn(async () => ({ uri: 'file:///cache/logo.png' })),
    release: jest.fn(),
  };
  const context = {
    resize: jest.fn(),
    renderAsync: jest.fn(async () => image),
    release: jest.fn(),
  };
  launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///cache/photo.heic' }],
  });
  ImageManipulator.manipulate.mockReturnValue(context);
  return { image, context };
}

beforeEach(() => {
  requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
});

test('does not open the library when permission is denied', async () => {
  requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await logoPicker.pickLogo()).toEqual({ status: 'denied' });
  expect(launchImageLibraryAsync).not.toHaveBeenCalled();
});

test('reports a cancelled pick', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await logoPicker.pickLogo()).toEqual({ status: 'cancelled' });
});

test('offers images only, without cropping', async () => {
  mockPickedImage(50, 50);

  await logoPicker.pickLogo();

  expect(launchImageLibraryAsync).toHaveBeenCalledWith({
    mediaTypes: ['images'],
  });
});

test('returns the picked image re-encoded as PNG', async () => {
  const { image } = mockPickedImage(6000, 4000);

  const result = await logoPicker.pickLogo();

  expect(ImageManipulator.manipulate).toHaveBeenCalledWith(
    'file:///cache/photo.heic',
  );
  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'png' });
  expect(result).toEqual({ status: 'picked', uri: 'file:///cache/logo.png' });
});

test.each([
  [6000, 4000, { width: 600 }],
  [3000, 200, { width: 600 }],
  [200, 3000, { height: 600 }],
])(
  'resizes %i x %i by its longer side only',
  async (width, height, expectedSize) => {
    const { context } = mockPickedImage(width, height);

    await logoPicker.pickLogo();

    expect(context.resize).toHaveBeenCalledWith(expectedSize);
  },
);

test('does not upscale a small image', async () => {
  const { context } = mockPickedImage(50, 50);

  await logoPicker.pickLogo();

  expect(context.resize).not.toHaveBeenCalled();
});

test('rejects an image that cannot be decoded', async () => {
  const { context } = mockPickedImage(50, 50);
  context.renderAsync.mockRejectedValue(new Error('Decoding failed'));

  await expect(logoPicker.pickLogo()).rejects.toThrow('Decoding failed');
});
