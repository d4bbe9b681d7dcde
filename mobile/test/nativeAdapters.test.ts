import { File } from 'expo-file-system';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { Share } from 'react-native';
import { lockNativeOrientation } from '@/platform/native/orientation';
import { nativeSharing } from '@/platform/native/sharing';
import { nativeTemporaryFiles } from '@/platform/native/temporaryFiles';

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

test('temporary files are deleted together, and can be written again', () => {
  const { createTemporaryFile, deleteTemporaryFiles } = nativeTemporaryFiles;
  const metadata = { name: 'Rosters.csv', type: 'text/csv' };
  deleteTemporaryFiles();
  const { uri } = createTemporaryFile('Ana', metadata);
  expect(new File(uri).textSync()).toBe('Ana');
  deleteTemporaryFiles();
  expect(new File(uri).exists).toBe(false);
  expect(new File(createTemporaryFile('Sam', metadata).uri).textSync()).toBe('Sam');
});
