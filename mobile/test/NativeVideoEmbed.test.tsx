import { render, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { NativeVideoEmbed } from '@/platform/native/NativeVideoEmbed';

jest.mock('expo-constants', () => ({
  expoConfig: { ios: { bundleIdentifier: 'org.Example.ios' }, android: { package: 'org.example.android' } },
}));
jest.mock('@/services/toasts', () => ({ showToast: jest.fn() }));

const ORIGIN = `https://org.example.${Platform.OS}`;
const WATCH_URL = 'https://www.youtube.com/watch?v=aqz-KE-bpKQ';
const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);

function renderEmbed() {
  const callbacks = { onLoad: jest.fn(), onError: jest.fn() };
  openUrl.mockClear();
  render(<NativeVideoEmbed videoId="aqz-KE-bpKQ" startSeconds={90} {...callbacks} />);
  return { ...callbacks, props: screen.root.props };
}

test("the player is in a local page whose origin is the application's id", () => {
  const { source } = renderEmbed().props;
  expect(source).toEqual({
    baseUrl: ORIGIN,
    html: expect.stringContaining('referrerpolicy="strict-origin-when-cross-origin"'),
  });
  const embedUrl = new URL(/src="([^"]+)"/.exec(source.html)[1].replaceAll('&amp;', '&'));
  expect(embedUrl.origin + embedUrl.pathname).toBe('https://www.youtube.com/embed/aqz-KE-bpKQ');
  expect(Object.fromEntries(embedUrl.searchParams)).toMatchObject({
    origin: ORIGIN,
    start: '90',
    playsinline: '1',
    autoplay: '1',
  });
});

test('it plays inline without a second tap, and can go full screen', () => {
  const { props } = renderEmbed();
  expect(props).toMatchObject({
    allowsInlineMediaPlayback: true,
    allowsFullscreenVideo: true,
    mediaPlaybackRequiresUserAction: false,
  });
  expect(props.source.html).toContain('allowfullscreen');
});

test.each([
  ['about:blank', true, true, []],
  [`${ORIGIN}/`, true, true, []],
  ['https://www.youtube.com/embed/aqz-KE-bpKQ?start=90', true, true, []],
  ['https://ads.example.test/frame', false, true, []],
  [WATCH_URL, true, false, [[WATCH_URL]]],
  [`${ORIGIN}.example.test/`, true, false, [[`${ORIGIN}.example.test/`]]],
  ['intent://watch', true, false, []],
])('navigation to %s (top frame: %s) loads in the WebView: %s', (url, isTopFrame, expectedIsLoaded, expectedCalls) => {
  const { props } = renderEmbed();
  expect(props.originWhitelist).toEqual(['*']);
  expect(props.onShouldStartLoadWithRequest({ url, isTopFrame })).toBe(expectedIsLoaded);
  expect(openUrl.mock.calls).toEqual(expectedCalls);
});

test('a new window opens outside the app', () => {
  renderEmbed().props.onOpenWindow({ nativeEvent: { targetUrl: WATCH_URL } });
  expect(openUrl.mock.calls).toEqual([[WATCH_URL]]);
});

test('it reports a load and each kind of failure', () => {
  const { props, onLoad, onError } = renderEmbed();
  props.onMessage({ nativeEvent: { data: 'load' } });
  expect(onLoad).toHaveBeenCalledTimes(1);
  expect(onError).not.toHaveBeenCalled();
  props.onMessage({ nativeEvent: { data: 'error' } });
  for (const name of ['onError', 'onRenderProcessGone', 'onContentProcessDidTerminate']) props[name]();
  expect(onError).toHaveBeenCalledTimes(4);
});
