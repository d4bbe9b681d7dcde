import { fireEvent, screen } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { usePendingPick } from '@/store/pendingPick';
import { DEMO, getPathname, renderApp } from './renderApp';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => {
  const image = { width: 800, height: 600, release() {}, saveAsync: async () => ({ uri: 'file:///saved.jpeg' }) };
  return {
    ImageManipulator: { manipulate: () => ({ release() {}, renderAsync: async () => image }) },
    SaveFormat: { JPEG: 'jpeg' },
  };
});

const [{ params }] = DEMO.leagues;
const sheetPath = `/game/${params.gameId[1]}/sheet`;
const appOptions = { leagueId: params.leagueId[0], session: DEMO.staff };

test('a denied camera offers the library', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  await renderApp(sheetPath, appOptions);
  fireEvent.press(screen.getByRole('button', { name: /Camera/ }));
  expect(await screen.findByText(/Tap Library to choose a picture/)).toBeTruthy();
});

test('a photo taken while Android had ended the app opens in the preview after the restart', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  await renderApp(sheetPath, appOptions);
  let resolveLaunch;
  const launchResult = new Promise((resolve) => (resolveLaunch = resolve));
  await new Promise((resolve) => {
    ImagePicker.launchCameraAsync.mockImplementation(() => {
      resolve();
      return launchResult;
    });
    fireEvent.press(screen.getByRole('button', { name: /Camera/ }));
  });
  screen.unmount();

  ImagePicker.getPendingResultAsync.mockResolvedValue({ assets: [{ uri: 'file:///camera.jpeg' }] });
  await renderApp('/', appOptions);
  expect(await screen.findByRole('button', { name: /Rotate/ })).toBeTruthy();
  expect(getPathname()).toBe(sheetPath);
  expect(usePendingPick.getState().origin).toBeNull();
  resolveLaunch({ assets: null });
});
