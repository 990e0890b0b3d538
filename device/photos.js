import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';

const MAX_SIDE_PIXELS = 800;
const JPEG_QUALITY = 0.8;
const PICKER_OPTIONS = { mediaTypes: ['images'], allowsEditing: true, aspect: [1, 1] };

async function saveResizedJpeg({ uri, width, height }) {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_SIDE_PIXELS) {
    context.resize(width >= height ? { width: MAX_SIDE_PIXELS } : { height: MAX_SIDE_PIXELS });
  }
  const image = await context.renderAsync();
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
}

export const photos = {
  /**
   * Resolves to `{ uri, formPart }` of a resized JPEG, or to null when the user cancels. formPart is a value for
   * FormData. source is 'camera', which needs the camera permission, or 'library', which needs none.
   */
  async pickPhoto(source) {
    const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    const { assets } = await launchPicker(PICKER_OPTIONS);
    if (!assets) {
      return null;
    }
    const uri = await saveResizedJpeg(assets[0]);
    return { uri, formPart: { uri, name: 'photo.jpg', type: 'image/jpeg' } };
  },
};
