import { addScreenshotListener } from 'expo-screen-capture';
import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { PixelSize } from '../PlatformAdapters';

/** Android 14. Earlier versions report screenshots only with the permission to read every photo. */
const MIN_ANDROID_API_LEVEL = 34;

export async function captureNativeView(view: View, { width, height }: PixelSize): Promise<string> {
  // view-shot takes points on iOS and pixels on Android.
  const scale = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  const location = await captureRef(view, { format: 'png', width: width / scale, height: height / scale });
  // iOS returns a path without a scheme.
  return location.replace(/^\//, 'file:///');
}

export function addNativeScreenshotListener(listener: () => void): () => void {
  if (Platform.OS === 'android' && Platform.Version < MIN_ANDROID_API_LEVEL) return () => undefined;
  const subscription = addScreenshotListener(listener);
  return () => subscription.remove();
}
