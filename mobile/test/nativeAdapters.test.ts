import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { Share } from 'react-native';
import { lockNativeOrientation } from '@/platform/native/orientation';
import { nativeSharing } from '@/platform/native/sharing';

jest.mock('expo-screen-orientation', () => ({
  ...jest.requireActual('expo-screen-orientation'),
  lockAsync: jest.fn(),
}));

test('a shared link travels in the message, because Android drops the url option', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await nativeSharing.shareLink('Alpha vs Bravo', 'https://league.example/game/1');
  expect(share).toHaveBeenCalledWith({ message: 'Alpha vs Bravo\nhttps://league.example/game/1' });
});

test('portrait is restored after a device has refused landscape', () => {
  lockAsync.mockRejectedValueOnce(new Error('Unsupported orientation')).mockResolvedValueOnce();
  lockNativeOrientation('landscape');
  lockNativeOrientation('portrait');
  expect(lockAsync.mock.calls).toEqual([[OrientationLock.LANDSCAPE], [OrientationLock.PORTRAIT_UP]]);
});
