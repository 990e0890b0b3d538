import { chooseFile } from './chooseFile';

const WIDTH_PIXELS = 800;

/** The camera and the library are both the browser's file dialog. */
export const photos = {
  async pickPhoto() {
    const file = await chooseFile('image/*');
    if (!file) {
      return null;
    }
    const bitmap = await createImageBitmap(file, { resizeWidth: WIDTH_PIXELS });
    const canvas = new OffscreenCanvas(bitmap.width, bitmap.height);
    canvas.getContext('2d').drawImage(bitmap, 0, 0);
    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg' });
    return { uri: URL.createObjectURL(jpeg), formPart: new File([jpeg], 'photo.jpg', { type: jpeg.type }) };
  },
};
