import { addScreenshotListener } from 'expo-screen-capture';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { STORY_IMAGE_SIZE } from '@homestand/domain/storyImages/storyImage';
import { addNativeScreenshotListener, captureNativeView } from '@/platform/native/screenCapture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('expo-screen-capture', () => ({ addScreenshotListener: jest.fn() }));

const isIos = Platform.OS === 'ios';

test('a capture asks for 1080 x 1920 pixels and returns a file URI', async () => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
  captureRef.mockResolvedValue(isIos ? '/cache/image.png' : 'file:///cache/image.png');
  expect(await captureNativeView({}, STORY_IMAGE_SIZE)).toBe('file:///cache/image.png');
  const expectedSize = isIos ? { width: 360, height: 640 } : { width: 1080, height: 1920 };
  expect(captureRef).toHaveBeenCalledWith({}, { format: 'png', ...expectedSize });
});

test.each([
  [33, isIos ? 1 : 0],
  [34, 1],
])('system version %i adds and removes %i screenshot listeners', (version, expectedCount) => {
  const remove = jest.fn();
  addScreenshotListener.mockReturnValue({ remove });
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  addNativeScreenshotListener(jest.fn())();
  expect(remove).toHaveBeenCalledTimes(expectedCount);
});
