import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { getImageFile, pickImage } from '@/services/imagePicker';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

test('a denied camera is reported and never launched', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await pickImage('camera', 'portrait')).toEqual({ status: 'cameraDenied' });
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

test.each([
  ['logo', 512, 'png'],
  ['portrait', 1024, 'jpeg'],
  ['banner', 1200, 'png'],
  ['photo', 1920, 'jpeg'],
])('a HEIC %s is resized to %i pixels and uploaded as %s', async (kind, height, format) => {
  const image = {
    width: 3024,
    height: 4032,
    release: jest.fn(),
    saveAsync: async (options) => ({ uri: `file:///saved.${options.format}` }),
  };
  const context = { resize: jest.fn(), release: jest.fn(), renderAsync: async () => image };
  ImageManipulator.manipulate.mockReturnValue(context);
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///original.heic' }] });

  const { uri } = await pickImage('library', kind);
  expect(getImageFile(uri, kind)).toMatchObject({ uri: `file:///saved.${format}`, type: `image/${format}` });
  expect(context.resize).toHaveBeenCalledWith({ height });
  expect(context.release).toHaveBeenCalled();
});
