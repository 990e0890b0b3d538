import { ImageManipulator } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { photos } from '../../device/photos';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({ launchCameraAsync: jest.fn(), launchImageLibraryAsync: jest.fn() }));

function preparePhoto(width, height) {
  const image = { saveAsync: async ({ format }) => ({ uri: `file:///resized.${format}` }) };
  const context = { resize: jest.fn(), renderAsync: async () => image };
  ImageManipulator.manipulate.mockReturnValue(context);
  launchCameraAsync.mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///original.heic', width, height }] });
  return context;
}

test.each([
  [4000, 3000, [[{ width: 800 }]]],
  [3000, 4000, [[{ height: 800 }]]],
  [600, 400, []],
])('a photo of %i x %i is limited to 800 pixels a side', async (width, height, expectedCalls) => {
  const context = preparePhoto(width, height);

  await photos.pickPhoto('camera');

  expect(context.resize.mock.calls).toEqual(expectedCalls);
});

test('a photo is uploaded as a named JPEG', async () => {
  preparePhoto(600, 400);

  const { formPart } = await photos.pickPhoto('camera');

  expect(formPart).toEqual({ uri: 'file:///resized.jpeg', name: 'photo.jpg', type: 'image/jpeg' });
});

test('cancelling the library resolves to null', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photos.pickPhoto('library')).toBeNull();
});
