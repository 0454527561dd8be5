import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';

/** In pixels: 300 dpi for a logo printed two inches wide. */
const MAX_RESIZED_DIMENSION = 600;

/** Re-encodes every image, since it may be HEIC. PNG keeps transparency. */
async function convertToLogo(sourceUri) {
  const context = ImageManipulator.manipulate(sourceUri);
  let image;
  try {
    // The picker can report a size of 0, so the decoded image is measured.
    image = await context.renderAsync();
    const { width, height } = image;
    if (Math.max(width, height) > MAX_RESIZED_DIMENSION) {
      // Given one dimension, `resize` keeps the aspect ratio.
      context.resize(
        width >= height
          ? { width: MAX_RESIZED_DIMENSION }
          : { height: MAX_RESIZED_DIMENSION },
      );
      const originalImage = image;
      image = await context.renderAsync();
      originalImage.release();
    }
    const { uri } = await image.saveAsync({ format: SaveFormat.PNG });
    return uri;
  } finally {
    image?.release();
    context.release();
  }
}

export const logoPicker = {
  async pickLogo() {
    // `granted` is also true for iOS's limited access.
    const { granted } = await requestMediaLibraryPermissionsAsync();
    if (!granted) return { status: 'denied' };

    const { canceled, assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
    });
    if (canceled) return { status: 'cancelled' };

    return { status: 'picked', uri: await convertToLogo(assets[0].uri) };
  },
};
